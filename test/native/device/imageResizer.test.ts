import sharp from 'sharp';
import { nativeImageResizer } from '../../../src/services/native/nativeImageResizer';
import { RNCImageEditor, writeCameraJpeg } from '../support/imageModules';
import { sandbox } from '../support/sandbox';

async function resizeCameraJpeg({ orientation = 1, scale = 0.2 }) {
  const sourcePath = `${sandbox.documents}/orientation #${orientation}.jpg`;
  await writeCameraJpeg(sourcePath, orientation);
  const outputPath = await nativeImageResizer.resizeImage({
    sourcePath,
    storedWidth: 2000,
    storedHeight: 1500,
    orientation,
    scale,
    quality: 0.7,
  });
  const { autoOrient: displayedSize } = await sharp(outputPath).metadata();
  return displayedSize;
}

test.each([1, 2, 3, 4])(
  'orientation %i gives a whole landscape copy',
  async (orientation) => {
    expect(await resizeCameraJpeg({ orientation })).toEqual({
      width: 400,
      height: 300,
    });
  },
);

test.each([5, 6, 7, 8])(
  'orientation %i gives a whole portrait copy',
  async (orientation) => {
    expect(await resizeCameraJpeg({ orientation })).toEqual({
      width: 300,
      height: 400,
    });
  },
);

test('no edge is scaled to 0 pixels', async () => {
  expect(await resizeCameraJpeg({ scale: 0.0003 })).toEqual({
    width: 1,
    height: 1,
  });
});

test('the copy is an uncropped JPEG of the requested quality', async () => {
  await resizeCameraJpeg({});

  expect(RNCImageEditor.cropImage.mock.lastCall[1]).toMatchObject({
    offset: { x: 0, y: 0 },
    size: { width: 2000, height: 1500 },
    resizeMode: 'stretch',
    format: 'jpeg',
    quality: 0.7,
  });
});
