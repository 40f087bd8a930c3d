import { createJpeg } from '../fakes/fakeJpeg';
import { capturePhoto, launchWithInspection } from '../fakes/scenarios';

let app, device, inspectionId, photo, originalPath;

beforeEach(async () => {
  ({ app, device, inspectionId } = await launchWithInspection());
  photo = await capturePhoto(app, { inspectionId });
  originalPath = device.getFilePath(photo);
});

async function loadThumbnail() {
  await app.photoFiles.loadThumbnail(photo);
  return app.photoFiles.getThumbnail(photo.id);
}

async function verifyOriginal() {
  await app.photoFiles.verifyOriginal(photo);
  return app.photoFiles.getOriginalStatus(photo.id);
}

describe('a thumbnail', () => {
  test('is the 400 px copy, never the original', async () => {
    expect(await loadThumbnail()).toEqual({
      status: 'ready',
      uri: `file://${device.disk.cacheDirectory}/copies/${inspectionId}/${photo.id}-400.jpg`,
    });
  });

  test('is missing when the original is, even if a copy is cached', async () => {
    device.disk.delete(originalPath);

    expect(await loadThumbnail()).toEqual({ status: 'missing' });
  });

  test('that cannot be made is not reported as a missing file', async () => {
    device.disk.purgeCaches();
    device.faults.failCall('imageResizer.resizeImage');

    expect(await loadThumbnail()).toEqual({ status: 'failed' });
  });

  test('can be located without reading the photo records', () => {
    const inspection = app.inspections.findInspection(inspectionId);

    expect(app.photoFiles.getFirstPhotoFiles(inspection, 3)).toEqual([
      { id: photo.id, inspectionId, fileUri: photo.fileUri },
    ]);
  });
});

describe('an original', () => {
  test('is intact after capture', async () => {
    expect(await verifyOriginal()).toBe('intact');
  });

  test('is changed when its bytes differ from those at capture', async () => {
    device.disk.writeFile(originalPath, createJpeg(99));

    expect(await verifyOriginal()).toBe('changed');
  });

  test('is missing when its file is empty', async () => {
    device.disk.writeFile(originalPath, Buffer.alloc(0));

    expect(await verifyOriginal()).toBe('missing');
  });

  test('has no status when it cannot be hashed', async () => {
    await verifyOriginal();
    device.faults.failCall('fileSystem.computeSha256');

    expect(await verifyOriginal()).toBeUndefined();
  });
});

describe('sharing an original', () => {
  test('sends its exact bytes, named with its capture time', async () => {
    device.clock.setTime('2028-01-01T00:00:00Z', 'Asia/Tokyo');

    await app.photoFiles.shareOriginal(photo, 'Blue van');

    expect(device.sharedFiles).toEqual([
      {
        path: expect.stringMatching(
          /\/blue-van_20270314-104207_UTC\+0100.jpg$/,
        ),
        mimeType: 'image/jpeg',
        bytes: device.disk.readFile(originalPath),
      },
    ]);
  });

  test('works a second time', async () => {
    await app.photoFiles.shareOriginal(photo, 'Blue van');
    await app.photoFiles.shareOriginal(photo, 'Blue van');

    expect(device.sharedFiles).toHaveLength(2);
  });

  test('shows an error when its file is missing', async () => {
    device.disk.delete(originalPath);

    await app.photoFiles.shareOriginal(photo, 'Blue van');

    expect(app.toasts.current.kind).toBe('error');
  });
});
