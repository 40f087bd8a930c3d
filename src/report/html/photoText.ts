import { findTip } from '../../data/tipCatalog';
import { getCaptureTimestamp, type Photo } from '../../models/photo';
import { formatReportTimestamp } from '../../utils/timestampFormat';
import { fitText } from '../layout/textFit';
import {
  createGap,
  createParagraph,
  type Markup,
  markup,
  stackBlocks,
  type TextBlock,
} from './markup';
import type { ReportContent } from './reportContent';

const PARAGRAPH_GAP = 3;

export function formatCaptureTime(photo: Photo, showOffset: boolean): string {
  return formatReportTimestamp(getCaptureTimestamp(photo), showOffset);
}

export function formatTip(photo: Photo): string | null {
  const tip = findTip(photo.tipId);
  return tip ? `${tip.area} · ${tip.text}` : null;
}

export function renderBadges(photo: Photo): Markup[] {
  return [
    photo.isClockChanged && markup`<span class="badge">clock changed</span> `,
    photo.isDamage && markup`<span class="badge alert">Damage</span> `,
  ].filter((badge) => badge !== false);
}

export function renderSha256(
  photo: Photo,
  label: string | null = null,
): Markup {
  return markup`<p>${label !== null && markup`<span>${label}:</span>`}SHA-256 of the original ${photo.sha256}</p>`;
}

/** The tip, the changed-file notice and the caption, where each applies. */
export function createDescription(
  { options, changedPhotos }: ReportContent,
  photo: Photo,
  box: {
    readonly tipText: string | null;
    readonly fontSize: number;
    readonly width: number;
    readonly maxHeight: number;
  },
): TextBlock {
  let description = stackBlocks([]);
  const addParagraph = (
    text: string,
    isBold: boolean,
    className = '',
  ): void => {
    const style = { fontSize: box.fontSize, isBold };
    const maxHeight = box.maxHeight - description.height - PARAGRAPH_GAP;
    description = stackBlocks([
      description,
      createGap(PARAGRAPH_GAP),
      createParagraph(fitText(text, style, box.width, maxHeight), className),
    ]);
  };

  if (changedPhotos.has(photo)) {
    addParagraph('File changed since capture', true, 'alert');
  }
  if (box.tipText !== null) {
    addParagraph(box.tipText, true);
  }
  if (options.includeCaptions && photo.caption !== null) {
    addParagraph(photo.caption, false);
  }
  return description;
}
