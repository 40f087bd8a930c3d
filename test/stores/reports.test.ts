import { DEFAULT_REPORT_OPTIONS } from '../../src/models/report';
import { userMessages } from '../../src/stores/userMessages';
import { selectWrite } from '../fakes/deviceCalls';
import {
  capturePhotos,
  createInspection,
  generateReport,
  launchStores,
  launchWithInspection,
} from '../fakes/scenarios';

let app, device, inspectionId, photos;

beforeEach(async () => {
  ({ app, device, inspectionId } = await launchWithInspection());
  photos = await capturePhotos(app, inspectionId, 3);
});

function attemptReport(id = inspectionId) {
  return app.reportGeneration.generateReport(id, DEFAULT_REPORT_OPTIONS);
}

function listPdfFiles() {
  return device.disk.listFiles().filter((path) => path.endsWith('.pdf'));
}

describe('generating', () => {
  test('stores a record that describes the file', async () => {
    const report = await generateReport(app, inspectionId, { order: 'tip' });

    expect((await launchStores(device)).reports.newestFirst).toMatchObject([
      {
        inspectionId,
        order: 'tip',
        fileName: 'blue-hatchback-handover_20270314-1045.pdf',
        pageCount: 4,
        byteSize: device.disk.readFile(device.getFilePath(report)).length,
        generatedAt: '2027-03-14T09:45:07.000Z',
        generatedUtcOffsetMinutes: 60,
      },
    ]);
  });

  test('twice in one minute keeps both files under one name', async () => {
    const first = await generateReport(app, inspectionId);
    const second = await generateReport(app, inspectionId);

    expect(second.fileName).toBe(first.fileName);
    expect(listPdfFiles()).toHaveLength(2);
  });

  test('is refused without photos', async () => {
    const result = await attemptReport(await createInspection(app));

    expect(result).toEqual({
      status: 'failed',
      userMessage: 'Add at least one photo first',
    });
    expect(app.reports.newestFirst).toEqual([]);
  });

  test('skips a photo whose file is missing', async () => {
    device.disk.delete(device.getFilePath(photos[0]));

    expect((await generateReport(app, inspectionId)).pageCount).toBe(3);
  });

  test('is refused when every file is missing', async () => {
    photos.forEach((photo) => device.disk.delete(device.getFilePath(photo)));

    expect((await attemptReport()).userMessage).toBe(
      userMessages.allFilesMissing,
    );
  });

  test('without enough space says how much it needs', async () => {
    device.disk.freeByteCount = 1_000_000;

    expect((await attemptReport()).userMessage).toMatch(
      /^Not enough space\. This report needs [\d.]+ MB free\.$/,
    );
  });

  test.each([
    ['render', 'pdfRenderer.renderPdf'],
    ['write', 'fileSystem.appendBase64'],
    ['commit', selectWrite('reports')],
  ])('keeps no partial report after a failed %s', async (_, selector) => {
    device.faults.failCall(selector);

    const result = await attemptReport();

    expect(result.userMessage).toBe("Couldn't create report, try again");
    expect(app.reports.newestFirst).toEqual([]);
    expect(
      listPdfFiles().filter((path) => path.startsWith('Documents/')),
    ).toEqual([]);
  });

  test('keeps no partial report after a cancellation', async () => {
    const write = device.faults.holdCall('fileSystem.appendBase64');
    const generation = attemptReport();
    await write.started;

    app.reportGeneration.cancelGeneration();
    write.release();

    expect(await generation).toEqual({ status: 'cancelled' });
    expect(listPdfFiles()).toEqual([]);
  });

  test('has progress only while it runs', async () => {
    const render = device.faults.holdCall('pdfRenderer.renderPdf');
    const generation = attemptReport();
    await render.started;
    expect(app.reportGeneration.progress).toMatchObject({ photoCount: 3 });

    render.release();
    await generation;

    expect(app.reportGeneration.progress).toBeNull();
  });
});

describe('a preview', () => {
  test('counts pages and skipped photos', async () => {
    device.disk.delete(device.getFilePath(photos[0]));

    const preview = await app.reportGeneration.previewReport(
      inspectionId,
      DEFAULT_REPORT_OPTIONS,
    );

    expect(preview.pages).toHaveLength(2);
    expect(preview.skippedPhotoCount).toBe(1);
  });

  test('of a deleted inspection is null', async () => {
    await app.inspections.deleteInspection(inspectionId);

    expect(
      await app.reportGeneration.previewReport(
        inspectionId,
        DEFAULT_REPORT_OPTIONS,
      ),
    ).toBeNull();
  });
});

describe('a saved report', () => {
  let report;

  beforeEach(async () => {
    report = await generateReport(app, inspectionId);
  });

  test('is shared as a PDF', async () => {
    await app.reports.shareReport(report);

    expect(device.sharedFiles).toMatchObject([
      { path: device.getFilePath(report), mimeType: 'application/pdf' },
    ]);
  });

  test('is printed under its file name', async () => {
    await app.reports.printReport(report);

    expect(device.printedFiles).toMatchObject([
      { path: device.getFilePath(report), jobName: report.fileName },
    ]);
  });

  test('stays saved when sharing fails', async () => {
    device.faults.failCall('sharing.shareFile');

    await app.reports.shareReport(report);

    expect(app.toasts.current.message).toBe(userMessages.shareFailed);
    expect(app.reports.newestFirst).toEqual([report]);
  });

  test('says "File missing" instead of sharing a missing file', async () => {
    device.disk.delete(device.getFilePath(report));

    await app.reports.shareReport(report);

    expect(app.toasts.current.message).toBe('File missing');
    expect(app.reports.isFileMissing(report)).toBe(true);
  });

  test('is recent for 24 hours', () => {
    device.clock.advanceSeconds(24 * 60 * 60 - 1);
    expect(app.reports.isRecent(report)).toBe(true);

    device.clock.advanceSeconds(1);
    expect(app.reports.isRecent(report)).toBe(false);
  });
});
