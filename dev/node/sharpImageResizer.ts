import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import sharp from 'sharp';
import type { ImageResizer } from '../../src/services/DeviceServices';

/**
 * Creates a resizer that behaves like Android's: the pixels stay unrotated,
 * and the EXIF data, GPS included, is copied to the output.
 */
export function createSharpImageResizer(
  temporaryDirectory: string,
): ImageResizer {
  // The cache is keyed by path and would hide a source file that has changed.
  sharp.cache(false);

  return {
    async resizeImage({
      sourcePath,
      storedWidth,
      storedHeight,
      scale,
      quality,
    }) {
      if (!(scale > 0 && scale <= 1)) {
        throw new RangeError(`scale must be in (0, 1], got ${scale}`);
      }
      const outputPath = join(temporaryDirectory, `${randomUUID()}.jpg`);
      // Phone decoders tolerate the libjpeg warnings that camera files cause.
      await sharp(sourcePath, { failOn: 'error' })
        .resize({
          width: Math.max(1, Math.round(storedWidth * scale)),
          height: Math.max(1, Math.round(storedHeight * scale)),
          fit: 'fill',
        })
        .keepExif()
        .jpeg({ quality: Math.round(quality * 100) })
        .toFile(outputPath);
      return outputPath;
    },
  };
}
