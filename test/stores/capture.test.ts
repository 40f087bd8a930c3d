import { userMessages } from '../../src/stores/userMessages';
import { selectRead } from '../fakes/deviceCalls';
import { computeSha256 } from '../fakes/fakeFileSystem';
import { createJpeg, GPS_POSITION } from '../fakes/fakeJpeg';
import {
  capturePhoto,
  launchStores,
  launchWithInspection,
} from '../fakes/scenarios';
import { seedInspection } from '../fakes/seedData';

let app, device, inspectionId;

beforeEach(async () => {
  ({ app, device, inspectionId } = await launchWithInspection());
});

function attemptCapture(request = {}) {
  return app.capture.capturePhoto({ inspectionId, ...request });
}

describe('a saved photo', () => {
  test('is listed in its inspection', async () => {
    const photo = await capturePhoto(app, { inspectionId });

    expect(app.photos.getPhotos(inspectionId)).toEqual([photo]);
    expect(app.inspections.findInspection(inspectionId).photoIds).toEqual([
      photo.id,
    ]);
  });

  test('is linked to the tip that it was captured for', async () => {
    const photo = await attemptCapture({ tipId: 'vehicle-odometer' });

    expect(photo.tipId).toBe('vehicle-odometer');
  });

  test("has the camera's exact bytes and their SHA-256", async () => {
    const bytes = createJpeg(7);
    device.camera.queueShot(bytes);

    const photo = await attemptCapture();

    expect(device.disk.readFile(device.getFilePath(photo))).toEqual(bytes);
    expect(photo.sha256).toBe(computeSha256(bytes));
  });

  test('has its upright dimensions', async () => {
    device.camera.queueShot({ width: 64, height: 48, orientation: 6 });

    expect(await attemptCapture()).toMatchObject({ width: 48, height: 64 });
  });

  test('leaves no GPS position anywhere on the device', async () => {
    device.camera.queueShot({ hasGps: true });

    await capturePhoto(app, { inspectionId });

    const { disk } = device;
    const filesWithGps = disk
      .listFiles('/')
      .filter((path) => disk.readFile(`/${path}`).includes(GPS_POSITION));
    expect(filesWithGps).toEqual([]);
  });

  test('has the SHA-256 of the file from which GPS was removed', async () => {
    device.camera.queueShot({ hasGps: true });

    const photo = await attemptCapture();

    expect(photo.sha256).toBe(
      computeSha256(device.disk.readFile(device.getFilePath(photo))),
    );
  });

  test('gets a thumbnail and a report copy', async () => {
    const { id } = await capturePhoto(app, { inspectionId });

    expect(device.disk.listFiles(device.disk.cacheDirectory)).toEqual([
      `copies/${inspectionId}/${id}-1600.jpg`,
      `copies/${inspectionId}/${id}-400.jpg`,
    ]);
  });

  test('does not make the next shot wait for its copies', async () => {
    device.faults.holdCall('imageResizer.resizeImage');
    await attemptCapture();

    await attemptCapture();

    expect(app.photos.getPhotos(inspectionId)).toHaveLength(2);
  });

  test('leaves no temporary file', async () => {
    await capturePhoto(app, { inspectionId });

    expect(device.disk.listFiles(device.disk.temporaryDirectory)).toEqual([]);
  });
});

describe('the camera does not open', () => {
  async function expectCameraClosed(request = {}) {
    expect(await attemptCapture(request)).toBeNull();
    expect(device.countCalls('camera.takePhoto')).toBe(0);
  }

  test('for a finalized inspection', async () => {
    await app.inspections.finalizeInspection(inspectionId);

    await expectCameraClosed();

    expect(app.toasts.current.message).toBe(userMessages.inspectionFinalized);
  });

  test('for an inspection finalized during the permission prompt', async () => {
    const prompt = device.faults.holdCall('camera.requestPermission');
    const capture = attemptCapture();
    await prompt.started;

    await app.inspections.finalizeInspection(inspectionId);
    prompt.release();
    await capture;

    expect(device.countCalls('camera.takePhoto')).toBe(0);
  });

  test('for an inspection with 300 photos', async () => {
    ({ id: inspectionId } = seedInspection(device, { photoCount: 300 }));
    app = await launchStores(device);

    await expectCameraClosed();

    expect(app.toasts.current.message).toBe(userMessages.photoLimitReached);
  });

  test('with less than 50 MB free', async () => {
    device.disk.freeByteCount = 49_999_999;

    await expectCameraClosed();

    expect(app.capture.state).toEqual({
      status: 'blocked',
      blocker: 'lowStorage',
    });
  });

  test.each([
    { tipId: 'house-faucets' },
    { tipId: '' },
    { baselinePhotoId: '' },
  ])('for the invalid link %j', async (request) => {
    await expectCameraClosed(request);

    expect(app.toasts.current.kind).toBe('error');
  });

  test("while the inspection's photo records cannot be read", async () => {
    device.faults.failCall(selectRead('photos/'));

    await expectCameraClosed();

    expect(app.toasts.current.message).toBe("Couldn't save, try again");
  });
});

describe('a capture succeeds', () => {
  test('as the 300th photo', async () => {
    ({ id: inspectionId } = seedInspection(device, { photoCount: 299 }));
    app = await launchStores(device);

    await attemptCapture();

    expect(app.photos.getPhotos(inspectionId)).toHaveLength(300);
  });

  test('with exactly 50 MB free', async () => {
    device.disk.freeByteCount = 50_000_000;

    expect(await attemptCapture()).not.toBeNull();
  });

  test('when the free space is unknown', async () => {
    device.disk.reportsFreeSpace = false;

    expect(await attemptCapture()).not.toBeNull();
  });
});

describe('camera permission', () => {
  test('is not requested before the first capture', () => {
    expect(device.camera.promptCount).toBe(0);
  });

  test('is requested at the first capture', async () => {
    await attemptCapture();

    expect(device.camera.promptCount).toBe(1);
  });

  test('blocks capture when denied', async () => {
    device.camera.promptAnswer = 'denied';

    await attemptCapture();

    expect(app.capture.state).toEqual({ status: 'blocked', blocker: 'denied' });
  });

  test('keeps blocking after a return with it still denied', async () => {
    device.camera.permission = 'denied';
    await attemptCapture();

    await app.capture.recheckPermission();

    expect(app.capture.state.status).toBe('blocked');
  });

  test('stops blocking after a return with it granted', async () => {
    device.camera.permission = 'denied';
    await attemptCapture();

    device.camera.permission = 'granted';
    await app.capture.recheckPermission();

    expect(app.capture.state.status).toBe('idle');
  });

  test('can be changed in the system settings', async () => {
    await app.capture.openSettings();

    expect(device.countCalls('camera.openSettings')).toBe(1);
  });

  test('shows an error if the system settings do not open', async () => {
    device.faults.failCall('camera.openSettings');

    await app.capture.openSettings();

    expect(app.toasts.current.message).toBe(userMessages.openSettingsFailed);
  });
});

describe('a camera that returns no photo', () => {
  test('when cancelled, saves nothing and shows no message', async () => {
    device.camera.queueShot('cancelled');

    expect(await attemptCapture()).toBeNull();

    expect(app.capture.state.status).toBe('idle');
    expect(app.toasts.current).toBeNull();
  });

  test('when cancelled, is not reported as interrupted at the next launch', async () => {
    device.camera.queueShot('cancelled');
    await attemptCapture();

    app = await launchStores(device);

    expect(app.launch.interruptedInspectionId).toBeNull();
  });

  test.each(['denied', 'unavailable'])(
    'with the result "%s", blocks capture',
    async (blocker) => {
      device.camera.queueShot(blocker);

      await attemptCapture();

      expect(app.capture.state).toEqual({ status: 'blocked', blocker });
    },
  );

  test('by rejecting, shows an error', async () => {
    device.faults.failCall('camera.takePhoto');

    await attemptCapture();

    expect(app.toasts.current.message).toBe(userMessages.cameraFailed);
  });

  test.each([
    ['an empty file', Buffer.alloc(0)],
    ['a file that is not a JPEG', Buffer.from('not a JPEG')],
  ])('but %s, shows an error and keeps nothing', async (_, bytes) => {
    device.camera.queueShot(bytes);

    await attemptCapture();

    expect(app.toasts.current.message).toBe(userMessages.cameraFailed);
    expect(device.disk.listFiles()).toEqual([]);
  });

  test('but the path of a file that it failed to write, shows an error', async () => {
    device.camera.takePhoto = () => ({
      status: 'captured',
      filePath: `${device.disk.temporaryDirectory}/unwritten.jpg`,
    });

    await attemptCapture();

    expect(app.capture.state.status).toBe('idle');
    expect(app.toasts.current.message).toBe(userMessages.cameraFailed);
  });
});
