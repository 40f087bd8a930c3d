import { getCaptureTimestamp, type Photo } from '../../models/photo';
import { formatElapsedTime } from '../../utils/elapsedTimeFormat';
import {
  BODY_TOP,
  fitInFrame,
  getContentWidth,
  getFrameBottom,
  getFrameTop,
  PAGE_MARGIN,
  type Rectangle,
} from '../layout/pageGeometry';
import { getLineHeight } from '../layout/textFit';
import { getFontStyle, type Markup, markup, type TextBlock } from './markup';
import {
  createDescription,
  formatCaptureTime,
  formatTip,
  renderBadges,
  renderSha256,
} from './photoText';
import type { PageBody, PhotoFrame, ReportContent } from './reportContent';
import { BADGE_ROW_HEIGHT } from './reportStyles';

const HEADING_FONT_SIZE = 16;
const LABEL_FONT_SIZE = 20;
const TIMESTAMP_FONT_SIZES = { row: 13, column: 18 };
const DESCRIPTION_FONT_SIZE = 13;
const PAIR_TOP = getFrameTop(BODY_TOP + getLineHeight(HEADING_FONT_SIZE));
const PAIR_GAP = 14;
/** Just wide enough for a timestamp with its offset. */
const SIDE_TEXT_WIDTH = 208;
/** Leaves a 3:4 photo its full width. */
const MAX_COLUMN_TEXT_HEIGHT = 280;

interface PairHalf {
  readonly label: 'Before' | 'After';
  readonly photo: Photo;
  /** Null if the page's heading already names the tip. */
  readonly tipText: string | null;
}

interface PositionedHalf extends PhotoFrame {
  readonly text: Markup;
}

/** Before and After, in whichever arrangement shows the photos larger. */
export function createPairPage(
  content: ReportContent,
  before: Photo,
  after: Photo,
): PageBody {
  const sharedTip = before.tipId === after.tipId ? formatTip(after) : null;
  const createHalf = (label: PairHalf['label'], photo: Photo): PairHalf => ({
    label,
    photo,
    tipText: sharedTip === null ? formatTip(photo) : null,
  });
  const halves = [createHalf('Before', before), createHalf('After', after)];
  const rows = arrangeInRows(content, halves);
  const columns = arrangeInColumns(content, halves);
  const frames = getPhotoArea(rows) >= getPhotoArea(columns) ? rows : columns;
  const elapsedTime = formatElapsedTime(
    getCaptureTimestamp(before),
    getCaptureTimestamp(after),
  );

  return {
    body: markup`
      <div class="body spread">
        <h2 style="${getFontStyle(HEADING_FONT_SIZE)}">${sharedTip ?? 'Before and after'}</h2>
        <p class="secondary unbroken">${elapsedTime}</p>
      </div>
      ${frames.map(({ text }) => text)}
      <div class="sha256">${halves.map(({ label, photo }) => renderSha256(photo, label))}</div>`,
    frames,
  };
}

/**
 * One photo above the other, each with its text on the right. Text between the
 * photos would need a clearance that grows with its distance from the top.
 */
function arrangeInRows(
  content: ReportContent,
  halves: readonly PairHalf[],
): PositionedHalf[] {
  const { paper } = content;
  const width = getContentWidth(paper) - SIDE_TEXT_WIDTH - PAIR_GAP;
  const height = Math.floor(
    (getFrameBottom(paper, halves.length) - PAIR_TOP - PAIR_GAP) / 2,
  );
  return halves.map((half, index) => {
    const top = PAIR_TOP + index * (height + PAIR_GAP);
    const textBox = {
      left: PAGE_MARGIN + width + PAIR_GAP,
      top,
      width: SIDE_TEXT_WIDTH,
      height,
    };
    return {
      photo: half.photo,
      frame: { left: PAGE_MARGIN, top, width, height },
      text: createHalfText(content, half, textBox, TIMESTAMP_FONT_SIZES.row)
        .content,
    };
  });
}

/** The photos side by side and level, each under its text. */
function arrangeInColumns(
  content: ReportContent,
  halves: readonly PairHalf[],
): PositionedHalf[] {
  const { paper } = content;
  const width = (getContentWidth(paper) - PAIR_GAP) / 2;
  const bottom = getFrameBottom(paper, halves.length);
  const columns = halves.map((half, index) => {
    const left = PAGE_MARGIN + index * (width + PAIR_GAP);
    const textBox = {
      left,
      top: PAIR_TOP,
      width,
      height: MAX_COLUMN_TEXT_HEIGHT,
    };
    return {
      ...half,
      left,
      text: createHalfText(content, half, textBox, TIMESTAMP_FONT_SIZES.column),
    };
  });
  const top = getFrameTop(
    PAIR_TOP + Math.max(...columns.map(({ text }) => text.height)),
  );
  return columns.map(({ photo, left, text }) => ({
    photo,
    frame: { left, top, width, height: bottom - top },
    text: text.content,
  }));
}

function createHalfText(
  content: ReportContent,
  { label, photo, tipText }: PairHalf,
  { left, top, width, height }: Rectangle,
  timestampFontSize: number,
): TextBlock {
  const badges = renderBadges(photo);
  const headerHeight =
    getLineHeight(LABEL_FONT_SIZE) +
    getLineHeight(timestampFontSize) +
    (badges.length > 0 ? BADGE_ROW_HEIGHT : 0);
  const description = createDescription(content, photo, {
    tipText,
    fontSize: DESCRIPTION_FONT_SIZE,
    width,
    maxHeight: height - headerHeight,
  });
  return {
    content: markup`
      <div style="position:absolute;left:${left}px;top:${top}px;width:${width}px">
        <h3 class="serif" style="${getFontStyle(LABEL_FONT_SIZE)}">${label}</h3>
        <p class="time" style="${getFontStyle(timestampFontSize)}">${formatCaptureTime(photo, content.showOffset)}</p>
        ${badges.length > 0 && markup`<div class="badges">${badges}</div>`}
        ${description.content}
      </div>`,
    height: headerHeight + description.height,
  };
}

function getPhotoArea(frames: readonly PhotoFrame[]): number {
  return frames
    .map(({ photo, frame }) => fitInFrame(photo, frame))
    .reduce((sum, { width, height }) => sum + width * height, 0);
}
