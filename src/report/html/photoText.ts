import { findTip } from '../../data/tipCatalog';
import { getCaptureTimestamp, type Photo } from '../../models/photo';
import { formatReportTimestamp } from '../../utils/timestampFormat';
import { fitText } from '../layout/textFit';
import { type Markup, markup, renderParagraph, type TextBlock } from './markup';
import type { ReportContent } from './reportContent';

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

export function renderSha256(photo: Photo, prefix = ''): Markup {
  return markup`<p>${prefix}SHA-256 of the original ${photo.sha256}</p>`;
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
  const paragraphs: Markup[] = [];
  let height = 0;
  const addParagraph = (
    text: string,
    isBold: boolean,
    className = '',
  ): void => {
    const style = { fontSize: box.fontSize, isBold };
    const fitted = fitText(text, style, box.width, box.maxHeight - height);
    paragraphs.push(renderParagraph(fitted, className));
    height += fitted.height;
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
  return { content: markup`${paragraphs}`, height };
}
