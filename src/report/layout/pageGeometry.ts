import type { PixelSize } from '../../images/exif';
import type { Paper } from './paper';

/** In CSS pixels from the page's top left corner. */
export interface Rectangle {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

/**
 * WebKit can print the text layer this much larger, from the page's top left
 * corner, while photos stay where the app draws them. Every clearance allows
 * for it.
 */
const MAX_TEXT_SCALE = 1.07;

export const PAGE_MARGIN = 56;
/** Below the running head. */
export const BODY_TOP = 84;
export const FOOTER_HEIGHT = 28;
export const SHA256_LINE_HEIGHT = 14;
export const SHA256_GAP = 8;
const PHOTO_GAP = 12;

export function getContentWidth(paper: Paper): number {
  return paper.width - 2 * PAGE_MARGIN;
}

/** The height of a page's block. A taller one could add a blank page. */
export function getBlockHeight(paper: Paper): number {
  return Math.floor((paper.height - 4) / MAX_TEXT_SCALE);
}

export function getFooterTop(paper: Paper): number {
  return getBlockHeight(paper) - FOOTER_HEIGHT;
}

/** The top of a photo frame under text that ends at `textBottom`. */
export function getFrameTop(textBottom: number): number {
  return Math.ceil(textBottom * MAX_TEXT_SCALE) + PHOTO_GAP;
}

/** The bottom of the frames, above one SHA-256 line for each photo. */
export function getFrameBottom(paper: Paper, photoCount: number): number {
  const sha256Height = photoCount * SHA256_LINE_HEIGHT + SHA256_GAP;
  return getFooterTop(paper) - sha256Height - PHOTO_GAP;
}

/** The largest undistorted `image` in `frame`, centered at its top edge. */
export function fitInFrame(image: PixelSize, frame: Rectangle): Rectangle {
  const scale = Math.min(
    frame.width / image.width,
    frame.height / image.height,
  );
  const width = image.width * scale;
  return {
    left: frame.left + (frame.width - width) / 2,
    top: frame.top,
    width,
    height: image.height * scale,
  };
}
