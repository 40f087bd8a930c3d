import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { PDFDocument } from '@cantoo/pdf-lib';
import { waitFor } from '@testing-library/react-native';
import {
  getLastShare,
  HtmlToPdf,
  RNPrint,
  RNShare,
} from '../support/documentModules';
import { ImagePicker } from '../support/imageModules';
import {
  appName,
  createInspection,
  generateReport,
  pressButton,
  renderPhoneApp,
  WAIT_OPTIONS,
  waitForPhoto,
} from '../support/phoneApp';
import { sandbox } from '../support/sandbox';
import { storedValues } from '../support/storageModule';
import {
  RNBootSplash,
  RNLocalize,
  RNPermissions,
} from '../support/systemModules';

const SHOT_INSTANT = '2027-03-14T09:42:07.000Z';

/** Returns the shared file's path, MIME type and content. */
async function waitForShare(shareCount: number) {
  await waitFor(
    () => expect(RNShare.open).toHaveBeenCalledTimes(shareCount),
    WAIT_OPTIONS,
  );
  const { uri, type } = getLastShare();
  return {
    uri,
    type,
    path: fileURLToPath(uri),
    bytes: readFileSync(fileURLToPath(uri)),
  };
}

/** Uses the app from first launch to print, and records the native side. */
async function runMainPath() {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(SHOT_INSTANT));
  RNLocalize.getTimeZone.mockReturnValue('Asia/Kathmandu');
  await renderPhoneApp();
  await createInspection('Büro 日本');
  const earlyRequestCount = RNPermissions.request.mock.calls.length;

  await pressButton('Capture');
  await waitForPhoto();
  await generateReport();
  const sharedReport = await waitForShare(1);

  await pressButton('View reports');
  await pressButton(/^Report of/);
  await pressButton('Print');
  await waitFor(() => expect(RNPrint.print).toHaveBeenCalled(), WAIT_OPTIONS);

  await pressButton('Inspections');
  await pressButton(/^Büro 日本/);
  await pressButton(/^Photo taken/);
  await pressButton('Share original');
  const sharedOriginal = await waitForShare(2);

  const [, photoList] = [...storedValues].find(([key]) =>
    key.startsWith('photos/'),
  );
  return {
    earlyRequestCount,
    splashHideCount: RNBootSplash.hide.mock.calls.length,
    permissionCallOrder: RNPermissions.request.mock.invocationCallOrder[0],
    cameraCallOrder: ImagePicker.launchCamera.mock.invocationCallOrder[0],
    photo: JSON.parse(photoList)[0],
    renderOptions: HtmlToPdf.convert.mock.lastCall[0],
    printOptions: RNPrint.print.mock.lastCall[0],
    sharedReport,
    sharedOriginal,
  };
}

let recording: Awaited<ReturnType<typeof runMainPath>>;

beforeAll(async () => {
  recording = await runMainPath();
});

test('index.js registers the component that the native projects start', () => {
  expect(appName).toBe('Asfound');
});

test('the splash screen is hidden once', () => {
  expect(recording.splashHideCount).toBe(1);
});

test('no permission is requested before the first capture', () => {
  expect(recording.earlyRequestCount).toBe(0);
});

test('the permission is requested before the camera opens', () => {
  expect(recording.permissionCallOrder).toBeLessThan(recording.cameraCallOrder);
});

test("the stored photo has the instant and the operating system's offset", () => {
  expect(recording.photo).toMatchObject({
    capturedAt: SHOT_INSTANT,
    utcOffsetMinutes: 345,
  });
});

test('the renderer receives the timestamp', () => {
  expect(recording.renderOptions.html).toContain('2027-03-14 15:27:07 +05:45');
});

test("the renderer receives the paper size of the device's region", () => {
  expect(recording.renderOptions).toMatchObject({ width: 595, height: 842 });
});

test('the share sheet receives a percent-encoded URI of the named PDF', () => {
  expect(recording.sharedReport).toMatchObject({
    type: 'application/pdf',
    uri: expect.stringMatching(
      /\/b%C3%BCro-%E6%97%A5%E6%9C%AC_20270314-1527\.pdf$/,
    ),
  });
});

test('the shared PDF has a cover and a page with the photo', async () => {
  const document = await PDFDocument.load(
    recording.sharedReport.bytes.toString('base64'),
  );

  expect(document.getPageCount()).toBe(2);
  expect(recording.sharedReport.bytes.includes('/DCTDecode')).toBe(true);
});

test("shared files lie in the directories that Android's provider covers", () => {
  expect(recording.sharedReport.path).toContain(
    `${sandbox.documents}/reports/`,
  );
  expect(recording.sharedOriginal.path).toContain(`${sandbox.cache}/copies/`);
});

test('the shared original matches its stored SHA-256', () => {
  const sha256 = createHash('sha256')
    .update(recording.sharedOriginal.bytes)
    .digest('hex');

  expect(sha256).toBe(recording.photo.sha256);
});

test("the printer receives the report's plain path", () => {
  expect(recording.printOptions).toEqual({
    filePath: recording.sharedReport.path,
    jobName: 'büro-日本_20270314-1527.pdf',
  });
});
