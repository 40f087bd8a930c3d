import { join } from 'node:path';
import sharp from 'sharp';
import { createSharpImageResizer } from '../../dev/node/sharpImageResizer';
import { createCameraSources } from '../../dev/preview/server/cameraSources';
import { setUpTemporaryDirectory } from './temporaryDirectory';

const directory = setUpTemporaryDirectory();
const CAMERA_MAKE = 'Test camera';

beforeEach(() =>
  sharp({ create: { width: 80, height: 40, channels: 3, background: 'red' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: CAMERA_MAKE } })
    .toFile(join(directory.path, 'rotated.jpg')),
);

function encodeSource(name: string) {
  const cacheDirectory = join(directory.path, 'cache');
  const sources = createCameraSources(directory.path, cacheDirectory);
  return sources.encodeJpeg(name, 40);
}

test('the camera limits the long edge and keeps the pixels unrotated', async () => {
  const metadata = await sharp(await encodeSource('rotated.jpg')).metadata();

  expect(metadata).toMatchObject({ width: 40, height: 20, orientation: 6 });
});

test('the camera drops the other EXIF tags', async () => {
  const jpeg = await encodeSource('rotated.jpg');

  expect(jpeg.includes(CAMERA_MAKE)).toBe(false);
});

test('the camera rejects a name that is not in its directory', async () => {
  await expect(encodeSource('../rotated.jpg')).rejects.toThrow(
    'No camera source',
  );
});

test('the resizer keeps the pixels unrotated and copies the EXIF data', async () => {
  const outputPath = await createSharpImageResizer(directory.path).resizeImage({
    sourcePath: join(directory.path, 'rotated.jpg'),
    storedWidth: 80,
    storedHeight: 40,
    orientation: 6,
    scale: 0.5,
    quality: 0.7,
  });

  const metadata = await sharp(outputPath).metadata();
  expect(metadata).toMatchObject({ width: 40, height: 20, orientation: 6 });
  expect(metadata.exif?.includes(CAMERA_MAKE)).toBe(true);
});
