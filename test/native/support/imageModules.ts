import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { createUppercaseUuid, isIos, sandbox } from './sandbox';

/** Writes a JPEG whose stored pixels are 2000 x 1500. */
export async function writeCameraJpeg(filePath: string, orientation: number) {
  await sharp({
    create: { width: 2000, height: 1500, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation })
    .jpeg()
    .toFile(filePath);
}

/** The native half of react-native-image-picker. It has no gallery method. */
export const ImagePicker = {
  launchCamera: jest.fn(
    async (_options: object, callback: (response: object) => void) => {
      const fileName = isIos
        ? `${createUppercaseUuid()}.jpg`
        : `rn_image_picker_lib_temp_${randomUUID()}.jpg`;
      const filePath = path.join(sandbox.temporary, fileName);
      await writeCameraJpeg(filePath, 6);
      callback({
        assets: [
          { uri: pathToFileURL(filePath).href, width: 1500, height: 2000 },
        ],
      });
    },
  ),
};

/** iOS rotates the pixels first, so both sizes describe the upright image. */
async function cropOnIos(sourcePath: string, { size, displaySize }) {
  const directory = `${sandbox.cache}/ReactNative_cropped_image_`;
  const outputPath = `${directory}/${createUppercaseUuid()}.jpg`;
  mkdirSync(directory, { recursive: true });
  await sharp(sourcePath)
    .autoOrient()
    .extract({ left: 0, top: 0, ...size })
    .resize({ ...displaySize, fit: 'fill' })
    .toFile(outputPath);
  return outputPath;
}

/** Android keeps the stored pixels, and swaps the sizes for 6 and 8 only. */
async function cropOnAndroid(sourcePath: string, { size, displaySize }) {
  const outputPath = `${sandbox.cache}/ReactNative_cropped_image_${randomUUID()}.jpg`;
  const { orientation } = await sharp(sourcePath).metadata();
  const toStoredSize = ({ width, height }) =>
    [6, 8].includes(orientation)
      ? { width: height, height: width }
      : { width, height };
  await sharp(sourcePath)
    .extract({ left: 0, top: 0, ...toStoredSize(size) })
    .resize({ ...toStoredSize(displaySize), fit: 'cover' })
    .keepExif()
    .toFile(outputPath);
  return outputPath;
}

/** The native half of image-editor. Rejects a rectangle outside the image. */
export const RNCImageEditor = {
  cropImage: jest.fn(async (uri: string, cropData: any) => {
    const crop = isIos ? cropOnIos : cropOnAndroid;
    const outputPath = await crop(fileURLToPath(uri), cropData);
    return { path: outputPath, uri: pathToFileURL(outputPath).href };
  }),
};
