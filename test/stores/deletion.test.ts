import { DEFAULT_SETTINGS } from '../../src/models/settings';
import { selectRead } from '../fakes/deviceCalls';
import {
  capturePhoto,
  capturePhotos,
  createInspection,
  generateReport,
  launchStores,
  launchWithInspection,
  readPhotos,
} from '../fakes/scenarios';

let app, device, inspectionId, photos, report;

beforeEach(async () => {
  ({ app, device, inspectionId } = await launchWithInspection());
  photos = await capturePhotos(app, inspectionId, 2);
  report = await generateReport(app, inspectionId);
  await app.photoFiles.shareOriginal(photos[0], 'Blue van');
});

function listFilesOf({ id }) {
  return device.disk.listFiles().filter((path) => path.includes(id));
}

function serializeStorage() {
  return JSON.stringify([...device.storedValues]);
}

describe('deleting a photo', () => {
  test('removes its record and its id', async () => {
    await app.photos.deletePhoto(photos[0]);

    expect(serializeStorage()).not.toContain(photos[0].id);
  });

  test('removes its original, its resized copies and its shared duplicate', async () => {
    expect(listFilesOf(photos[0])).toHaveLength(4);

    await app.photos.deletePhoto(photos[0]);

    expect(listFilesOf(photos[0])).toEqual([]);
  });

  test('keeps the other photo and the report', async () => {
    await app.photos.deletePhoto(photos[0]);

    expect(listFilesOf(photos[1])).toHaveLength(3);
    expect(listFilesOf(report)).toHaveLength(1);
  });

  test('works when its file is already missing', async () => {
    device.disk.delete(device.getFilePath(photos[0]));

    await app.photos.deletePhoto(photos[0]);

    expect(app.photos.getPhotos(inspectionId)).toEqual([photos[1]]);
    expect(device.loggedErrors).toEqual([]);
  });
});

describe('deleting a report', () => {
  test('removes its record and its file', async () => {
    await app.reports.deleteReport(report.id);

    expect(app.reports.countReports(inspectionId)).toBe(0);
    expect(listFilesOf(report)).toEqual([]);
  });

  test('by an id that has no record removes no file', async () => {
    await app.reports.deleteReport('');

    expect(listFilesOf(report)).toHaveLength(1);
  });
});

describe('deleting an inspection', () => {
  test('removes it from both lists', async () => {
    await app.inspections.deleteInspection(inspectionId);

    expect(app.inspections.newestFirst).toEqual([]);
    expect(app.reports.newestFirst).toEqual([]);
  });

  test('removes every file and every stored mention of it', async () => {
    await app.inspections.deleteInspection(inspectionId);

    expect(device.disk.listFiles()).toEqual([]);
    expect(serializeStorage()).not.toContain(inspectionId);
  });

  test('keeps the records and files of another inspection', async () => {
    const otherId = await createInspection(app);
    await capturePhotos(app, otherId, 1);
    const otherReport = await generateReport(app, otherId);

    await app.inspections.deleteInspection(inspectionId);

    expect(app.reports.newestFirst).toEqual([otherReport]);
    expect(listFilesOf({ id: otherId })).toHaveLength(3);
    expect(listFilesOf(otherReport)).toHaveLength(1);
  });

  test('works when its photo records cannot be read', async () => {
    app = await launchStores(device);
    device.faults.failEveryCall(selectRead('photos/'));

    await app.inspections.deleteInspection(inspectionId);

    expect(device.disk.listFiles()).toEqual([]);
  });

  test('hides its photo records even if their key cannot be removed', async () => {
    device.faults.failEveryCall('storage.multiRemove');

    await app.inspections.deleteInspection(inspectionId);

    expect(await readPhotos(app, inspectionId)).toEqual([]);
  });

  test('by an id that has no record removes nothing', async () => {
    const files = device.disk.listFiles();
    const storage = serializeStorage();

    await app.inspections.deleteInspection('');

    expect(device.disk.listFiles()).toEqual(files);
    expect(serializeStorage()).toBe(storage);
  });
});

describe('deleting all data', () => {
  test('removes every original, copy, report and temporary file', async () => {
    device.disk.writeTemporaryFile('jpg', Buffer.from('left behind'));

    await app.deviceStore.deleteAllData();

    expect(device.disk.listFiles()).toEqual([]);
  });

  test('returns to the first-launch state without a relaunch', async () => {
    await app.preferences.updateSettings({ clock24h: false });

    await app.deviceStore.deleteAllData();

    expect(app.inspections.newestFirst).toEqual([]);
    expect(app.reports.newestFirst).toEqual([]);
    expect(app.photos.getPhotos(inspectionId)).toEqual([]);
    expect(app.preferences.settings).toEqual(DEFAULT_SETTINGS);
  });

  test('also removes preserved invalid values and files without a record', async () => {
    device.storedValues.set('inspections', `[{"id":"${inspectionId}`);
    app = await launchStores(device);
    await createInspection(app);

    await app.deviceStore.deleteAllData();

    expect(serializeStorage()).not.toContain(inspectionId);
    expect(device.disk.listFiles()).toEqual([]);
  });

  test('works when the records cannot be read', async () => {
    device.faults.failEveryCall(selectRead('inspections'));
    app = await launchStores(device);

    await app.deviceStore.deleteAllData();

    expect(serializeStorage()).not.toContain(inspectionId);
    expect(app.launch.hasUnreadableData).toBe(false);
  });

  test('when finished at a later launch, spares photos taken in between', async () => {
    device.faults.failEveryCall('fileSystem.unlink');
    await app.deviceStore.deleteAllData();
    device.faults.clear();
    const newPhoto = await capturePhoto(app, {
      inspectionId: await createInspection(app),
    });

    await launchStores(device);

    expect(device.disk.listFiles(device.disk.documentsDirectory)).toEqual([
      newPhoto.fileUri,
    ]);
  });
});

describe('the storage used', () => {
  test('is the size of all originals, copies and reports', async () => {
    const { disk } = device;
    const expectedByteSize = disk
      .listFiles('/')
      .reduce((sum, path) => sum + disk.readFile(`/${path}`).length, 0);

    expect(await app.deviceStore.measureUsedBytes()).toBe(expectedByteSize);
  });

  test('is null when a directory cannot be read', async () => {
    device.faults.failCall('fileSystem.readDirectory');

    expect(await app.deviceStore.measureUsedBytes()).toBeNull();
  });
});
