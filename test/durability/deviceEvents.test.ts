import { DEFAULT_REPORT_OPTIONS } from '../../src/models/report';
import { selectRead } from '../fakes/deviceCalls';
import {
  capturePhoto,
  capturePhotos,
  generateReport,
  launchStores,
  launchWithInspection,
} from '../fakes/scenarios';
import { readAppData, relaunchAndVerify } from './invariants';

let app, device, inspectionId, photos;

beforeEach(async () => {
  ({ app, device, inspectionId } = await launchWithInspection());
  photos = await capturePhotos(app, inspectionId, 2);
});

function listCopies() {
  return device.disk.listFiles(device.disk.cacheDirectory);
}

async function readPhotosAfterRelaunch() {
  const { data } = await relaunchAndVerify(device);
  return data.inspections[0].photos;
}

describe('after the documents directory moves', () => {
  test('every record is unchanged and finds its file', async () => {
    await generateReport(app, inspectionId);
    const data = await readAppData(app);

    device.disk.moveContainer();

    expect((await relaunchAndVerify(device)).data).toEqual(data);
  });

  test('no thumbnail is "File missing"', async () => {
    device.disk.moveContainer();
    app = await launchStores(device);

    await app.photoFiles.loadThumbnail(photos[0]);

    expect(app.photoFiles.getThumbnail(photos[0].id).status).toBe('ready');
  });

  test('an old report can be shared', async () => {
    const report = await generateReport(app, inspectionId);
    device.disk.moveContainer();
    app = await launchStores(device);

    await app.reports.shareReport(report);

    expect(device.sharedFiles).toHaveLength(1);
  });

  test('a new report has every photo', async () => {
    device.disk.moveContainer();
    app = await launchStores(device);

    expect((await generateReport(app, inspectionId)).pageCount).toBe(3);
  });

  test('an interrupted deletion is finished', async () => {
    device.faults.killAtCall('fileSystem.unlink');
    await device.runUntilKilled(app.inspections.deleteInspection(inspectionId));
    device.disk.moveContainer();

    await launchStores(device);

    expect(device.disk.listFiles()).toEqual([]);
  });
});

describe('after Android kills the app with the camera open', () => {
  beforeEach(async () => {
    const camera = device.faults.holdCall('camera.takePhoto');
    app.capture.capturePhoto({ inspectionId });
    await camera.started;
    device.disk.writeTemporaryFile('jpg', device.camera.createShot());
  });

  test('the launch names the inspection', async () => {
    app = await launchStores(device);

    expect(app.launch.interruptedInspectionId).toBe(inspectionId);
  });

  test('no photo or time is invented, and the shot leaves no file', async () => {
    expect(await readPhotosAfterRelaunch()).toEqual(photos);
  });

  test('only the first launch reports it', async () => {
    await launchStores(device);

    app = await launchStores(device);

    expect(app.launch.interruptedInspectionId).toBeNull();
  });

  test('the launch does not name an inspection that has been deleted', async () => {
    await app.inspections.deleteInspection(inspectionId);

    app = await launchStores(device);

    expect(app.launch.interruptedInspectionId).toBeNull();
  });

  test('a launch that cannot read the inspections leaves it to the next', async () => {
    device.faults.failCall(selectRead('inspections'));
    await launchStores(device);

    app = await launchStores(device);

    expect(app.launch.interruptedInspectionId).toBe(inspectionId);
  });
});

describe('when the disk fills', () => {
  /** Leaves too little space for any file, from the selected call onward. */
  async function fillDiskAt(callName, startAction) {
    const call = device.faults.holdCall(callName);
    const action = startAction();
    await call.started;
    device.disk.freeByteCount = 20;
    call.release();
    const result = await action;
    await device.waitUntilIdle();
    return result;
  }

  function attemptCapture() {
    return app.capture.capturePhoto({ inspectionId });
  }

  test('during a capture, the shot is saved with its time once there is space', async () => {
    device.clock.setTime('2027-03-14T12:00:00Z');
    await fillDiskAt('fileSystem.copyFile', attemptCapture);
    expect(app.capture.state.status).toBe('unsaved');

    device.clock.advanceSeconds(600);
    device.disk.freeByteCount = 1_000_000;
    await app.capture.retryUnsavedShot();

    expect((await readPhotosAfterRelaunch())[2].capturedAt).toBe(
      '2027-03-14T12:00:00.000Z',
    );
  });

  test('during a capture, discarding the shot frees its partial file', async () => {
    await fillDiskAt('fileSystem.copyFile', attemptCapture);

    await app.capture.discardUnsavedShot();

    expect(device.disk.listFiles(device.disk.documentsDirectory)).toEqual(
      photos.map(({ fileUri }) => fileUri).sort(),
    );
  });

  test('during a capture, a discarded shot is not reported at the next launch', async () => {
    await fillDiskAt('fileSystem.copyFile', attemptCapture);
    await app.capture.discardUnsavedShot();

    app = await launchStores(device);

    expect(app.launch.interruptedInspectionId).toBeNull();
  });

  test('during a resize, the original is kept', async () => {
    const photo = await fillDiskAt('imageResizer.resizeImage', attemptCapture);

    expect(await readPhotosAfterRelaunch()).toEqual([...photos, photo]);
  });

  test('during a resize, the thumbnail is made once there is space', async () => {
    const photo = await fillDiskAt('imageResizer.resizeImage', attemptCapture);

    device.disk.freeByteCount = 1_000_000;
    await app.photoFiles.loadThumbnail(photo);

    expect(app.photoFiles.getThumbnail(photo.id).status).toBe('ready');
  });

  test.each(['pdfRenderer.renderPdf', 'fileSystem.appendBase64'])(
    'at %s of a report, no partial report is kept',
    async (callName) => {
      const { userMessage } = await fillDiskAt(callName, () =>
        app.reportGeneration.generateReport(
          inspectionId,
          DEFAULT_REPORT_OPTIONS,
        ),
      );

      expect(userMessage).toBe("Couldn't create report, try again");
      expect((await relaunchAndVerify(device)).data.reports).toEqual([]);
    },
  );

  test('completely, the app still launches with all its data', async () => {
    device.disk.freeByteCount = 0;

    expect(await readPhotosAfterRelaunch()).toEqual(photos);
  });
});

describe('after the system clears the cache', () => {
  beforeEach(() => {
    device.disk.purgeCaches();
  });

  test('a thumbnail comes back when it is shown', async () => {
    await app.photoFiles.loadThumbnail(photos[0]);

    expect(listCopies()).toEqual([
      `copies/${inspectionId}/${photos[0].id}-400.jpg`,
    ]);
  });

  test('a thumbnail that was already shown comes back on reload', async () => {
    await app.photoFiles.loadThumbnail(photos[0]);
    device.disk.purgeCaches();

    await app.photoFiles.reloadThumbnail(photos[0]);

    expect(listCopies()).toHaveLength(1);
  });

  test('the report copies come back with the next report', async () => {
    await generateReport(app, inspectionId);

    expect(listCopies()).toEqual(
      photos.map(({ id }) => `copies/${inspectionId}/${id}-1600.jpg`).sort(),
    );
  });

  test('a capture still makes its copies', async () => {
    await capturePhoto(app, { inspectionId });

    expect(listCopies()).toHaveLength(2);
  });
});
