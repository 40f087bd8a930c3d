import type { CopySize } from '../models/resizedCopy';
import type { PixelSize } from './exif';

/** At most 1: a copy is never larger than its original. */
export function getCopyScale(original: PixelSize, size: CopySize): number {
  const longEdgePixels = Math.max(original.width, original.height);
  return Math.min(1, size.longEdgePixels / longEdgePixels);
}
