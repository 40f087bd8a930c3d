import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createNativeServices } from '../../../src/services/native/createNativeServices';
import { sandbox } from '../support/sandbox';

const { camera, fileSystem, imageResizer, pdfRenderer } =
  createNativeServices();

async function createCameraOutput(): Promise<string> {
  const { filePath } = (await camera.takePhoto()) as any;
  return filePath;
}

async function createResizerOutput() {
  return imageResizer.resizeImage({
    sourcePath: await createCameraOutput(),
    storedWidth: 2000,
    storedHeight: 1500,
    orientation: 6,
    scale: 0.2,
    quality: 0.7,
  });
}

function createRendererOutput() {
  return pdfRenderer.renderPdf({
    html: '<section></section>',
    widthPoints: 612,
    heightPoints: 792,
  });
}

test.each([
  ['camera', createCameraOutput],
  ['resizer', createResizerOutput],
  ['renderer', createRendererOutput],
])(
  "deleteTemporaryFiles deletes the %s's output",
  async (_name, createOutput) => {
    const filePath = await createOutput();
    expect(existsSync(filePath)).toBe(true);

    await fileSystem.deleteTemporaryFiles();

    expect(existsSync(filePath)).toBe(false);
  },
);

test.each([
  ['documents', 'photos/inspection/0A1B2C3D-0000-4000-8000-000000000000.jpg'],
  ['cache', 'copies/inspection/photo-400.jpg'],
  ['cache', 'WebView/Default/index'],
  ['temporary', 'CFNetworkDownload_a1b2c3.tmp'],
])('deleteTemporaryFiles keeps %s/%s', async (root, relativePath) => {
  const filePath = path.join(sandbox[root], relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, 'data');

  await fileSystem.deleteTemporaryFiles();

  expect(existsSync(filePath)).toBe(true);
});
