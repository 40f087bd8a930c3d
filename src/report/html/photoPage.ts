import type { Photo } from '../../models/photo';
import {
  BODY_TOP,
  getContentWidth,
  getFrameBottom,
  getFrameTop,
  PAGE_MARGIN,
} from '../layout/pageGeometry';
import { getLineHeight } from '../layout/textFit';
import { getFontStyle, markup } from './markup';
import {
  createDescription,
  formatCaptureTime,
  formatTip,
  renderBadges,
  renderSha256,
} from './photoText';
import type { PageBody, ReportContent } from './reportContent';

const TIMESTAMP_FONT_SIZE = 25;
const DESCRIPTION_FONT_SIZE = 15;

/** One photo under its timestamp. The frame starts where the text ends. */
export function createPhotoPage(
  content: ReportContent,
  photo: Photo,
): PageBody {
  const { paper, showOffset } = content;
  const width = getContentWidth(paper);
  const description = createDescription(content, photo, {
    tipText: formatTip(photo),
    fontSize: DESCRIPTION_FONT_SIZE,
    width,
    maxHeight: Infinity,
  });
  const top = getFrameTop(
    BODY_TOP + getLineHeight(TIMESTAMP_FONT_SIZE) + description.height,
  );
  const height = getFrameBottom(paper, 1) - top;

  return {
    body: markup`
      <div class="body">
        <div class="spread">
          <p class="time" style="${getFontStyle(TIMESTAMP_FONT_SIZE)}">${formatCaptureTime(photo, showOffset)}</p>
          <div class="badges">${renderBadges(photo)}</div>
        </div>
        ${description.content}
      </div>
      <div class="sha256">${renderSha256(photo)}</div>`,
    frames: [{ photo, frame: { left: PAGE_MARGIN, top, width, height } }],
  };
}
