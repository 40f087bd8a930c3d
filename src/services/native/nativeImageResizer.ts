import ImageEditor from '@react-native-community/image-editor';
import { Platform } from 'react-native';
import type { ImageResizer } from '../DeviceServices';
import { convertPathToUri } from './fileUri';

/**
 * The EXIF orientations for which `cropImage` expects width and height
 * swapped. Android treats the mirrored ones, 5 and 7, as unrotated.
 */
const TRANSPOSED_ORIENTATIONS = Platform.OS === 'ios' ? [5, 6, 7, 8] : [6, 8];

export const nativeImageResizer: ImageResizer = {
  async resizeImage(request) {
    const { storedWidth, storedHeight, scale } = request;
    const size = TRANSPOSED_ORIENTATIONS.includes(request.orientation)
      ? { width: storedHeight, height: storedWidth }
      : { width: storedWidth, height: storedHeight };
    const { path } = await ImageEditor.cropImage(
      convertPathToUri(request.sourcePath),
      {
        offset: { x: 0, y: 0 },
        size,
        displaySize: {
          width: scalePixelCount(size.width, scale),
          height: scalePixelCount(size.height, scale),
        },
        // The default, 'cover', crops the rounding difference on iOS.
        resizeMode: 'stretch',
        format: 'jpeg',
        quality: request.quality,
      },
    );
    return path;
  },
};

/** At least 1, because `cropImage` ignores a `displaySize` that contains 0. */
function scalePixelCount(pixelCount: number, scale: number): number {
  return Math.max(1, Math.round(pixelCount * scale));
}
