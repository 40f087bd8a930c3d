import { selectWrite } from '../fakes/deviceCalls';
import { computeSha256 } from '../fakes/fakeFileSystem';
import { createJpeg } from '../fakes/fakeJpeg';
import { launchStores, launchWithInspection } from '../fakes/scenarios';

const SHOT = createJpeg(7);

let app, device, inspectionId;

async function failCapture(selector) {
  ({ app, device, inspectionId } = await launchWithInspection());
  device.camera.queueShot(SHOT);
  device.faults.failCall(selector);
  await app.capture.capturePhoto({ inspectionId, tipId: 'vehicle-front' });
}

describe.each([
  ['copy', 'fileSystem.copyFile'],
  ['hash', 'fileSystem.computeSha256'],
  ['commit', selectWrite('photos/')],
])('a shot whose %s failed', (_, selector) => {
  beforeEach(() => failCapture(selector));

  test('is held as unsaved, with no record and no "Saved" toast', () => {
    expect(app.capture.state.status).toBe('unsaved');
    expect(app.photos.getPhotos(inspectionId)).toEqual([]);
    expect(app.toasts.current).toBeNull();
  });

  test('keeps its time, offset, tip and bytes on a later retry', async () => {
    device.clock.setTime('2027-03-15T08:00:00Z', 'Asia/Tokyo');

    const photo = await app.capture.retryUnsavedShot();

    expect(photo).toMatchObject({
      capturedAt: '2027-03-14T09:42:07.000Z',
      utcOffsetMinutes: 60,
      tipId: 'vehicle-front',
      sha256: computeSha256(SHOT),
    });
    expect(device.disk.readFile(device.getFilePath(photo))).toEqual(SHOT);
  });

  test('leaves no file when it is discarded', async () => {
    await app.capture.discardUnsavedShot();

    expect(app.capture.state.status).toBe('idle');
    expect(device.disk.listFiles()).toEqual([]);
  });
});

describe('an unsaved shot', () => {
  beforeEach(() => failCapture(selectWrite('photos/')));

  test("survives the system's purge of the camera's file", async () => {
    device.disk.purgeCaches();

    const photo = await app.capture.retryUnsavedShot();

    expect(photo).not.toBeNull();
    expect(device.disk.readFile(device.getFilePath(photo))).toEqual(SHOT);
  });

  test('is still held after a retry that fails', async () => {
    device.faults.failCall(selectWrite('photos/'));

    await app.capture.retryUnsavedShot();

    expect(app.capture.state.status).toBe('unsaved');
  });

  test('is saved once by a double tap on retry', async () => {
    await Promise.all([
      app.capture.retryUnsavedShot(),
      app.capture.retryUnsavedShot(),
    ]);

    expect(app.photos.getPhotos(inspectionId)).toHaveLength(1);
  });

  test('cannot be replaced by a new capture', async () => {
    await app.capture.capturePhoto({ inspectionId });

    expect(device.countCalls('camera.takePhoto')).toBe(1);
  });

  test('is reported at the next launch', async () => {
    app = await launchStores(device);

    expect(app.launch.interruptedInspectionId).toBe(inspectionId);
  });
});
