import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { FakeDevice } from './FakeDevice';
import { createJpeg } from './fakeJpeg';

const RENDER_REQUEST = {
  html: '<section>1</section><section>2</section>',
  widthPoints: 612,
  heightPoints: 792,
};
const EIGHT_BYTES = Buffer.from('12345678').toString('base64');

let device, services, fileSystem, path;

beforeEach(() => {
  device = new FakeDevice();
  services = device.launch();
  fileSystem = services.fileSystem;
  path = `${fileSystem.documentsDirectory}/file`;
});

test.each(['copyFile', 'moveFile'])(
  '%s rejects an existing destination',
  async (methodName) => {
    await fileSystem.writeBase64(path, EIGHT_BYTES);
    await fileSystem.writeBase64(`${path}2`, EIGHT_BYTES);

    await expect(fileSystem[methodName](path, `${path}2`)).rejects.toThrow(
      'EEXIST',
    );
  },
);

test('unlink rejects a missing file', async () => {
  await expect(fileSystem.unlink(path)).rejects.toThrow('ENOENT');
});

test('a write rejects a missing parent directory', async () => {
  await expect(
    fileSystem.writeBase64(`${path}/child`, EIGHT_BYTES),
  ).rejects.toThrow('ENOENT');
});

test('a write that fills the disk leaves a partial file', async () => {
  device.disk.freeByteCount = 3;

  await expect(fileSystem.writeBase64(path, EIGHT_BYTES)).rejects.toThrow(
    'ENOSPC',
  );

  expect(device.disk.readFile(path).toString()).toBe('123');
});

test('a kill during a write leaves a partial file and never settles', async () => {
  const onSettled = jest.fn();
  device.faults.killAtCall('fileSystem.writeBase64');

  fileSystem.writeBase64(path, EIGHT_BYTES).then(onSettled, onSettled);
  await device.waitUntilIdle();

  expect(device.disk.readFile(path).toString()).toBe('1234');
  expect(onSettled).not.toHaveBeenCalled();
});

test('a pending call of an earlier launch has no effect', async () => {
  services.storage.multiSet({ key: 'value' });

  device.launch();
  await device.waitUntilIdle();

  expect(device.storedValues.size).toBe(0);
});

test('storage rejects a value over 2 MB', async () => {
  await expect(
    services.storage.multiSet({ key: '損'.repeat(700_000) }),
  ).rejects.toThrow(RangeError);
});

test('a render that overlaps another rejects', async () => {
  device.faults.holdCall('pdfRenderer.renderPdf');
  services.pdfRenderer.renderPdf(RENDER_REQUEST);

  await expect(services.pdfRenderer.renderPdf(RENDER_REQUEST)).rejects.toThrow(
    'another call was pending',
  );
});

test('a rendered PDF has one page for each section', async () => {
  const pdfPath = await services.pdfRenderer.renderPdf(RENDER_REQUEST);

  const pdf = await PDFDocument.load(
    device.disk.readFile(pdfPath).toString('base64'),
  );

  expect(pdf.getPageCount()).toBe(2);
});

test('a real decoder accepts a generated JPEG', async () => {
  const jpeg = createJpeg(1, { orientation: 6, hasGps: true });

  const { info } = await sharp(jpeg)
    .autoOrient()
    .raw()
    .toBuffer({ resolveWithObject: true });

  expect(info).toMatchObject({ width: 48, height: 64 });
});
