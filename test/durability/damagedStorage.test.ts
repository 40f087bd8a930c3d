import { DEFAULT_REPORT_OPTIONS } from '../../src/models/report';
import { userMessages } from '../../src/stores/userMessages';
import { selectRead } from '../fakes/deviceCalls';
import {
  capturePhotos,
  createInspection,
  generateReport,
  INSPECTION_TEXT,
  launchStores,
  launchWithInspection,
  readPhotos,
} from '../fakes/scenarios';
import { readAppData } from './invariants';

let app, device, inspectionId, photos, report, photoListKey;

beforeEach(async () => {
  ({ app, device, inspectionId } = await launchWithInspection());
  photos = await capturePhotos(app, inspectionId, 2);
  report = await generateReport(app, inspectionId);
  await app.preferences.updateSettings({ clock24h: false });
  photoListKey = `photos/${inspectionId}`;
});

function truncateValue(key) {
  const text = device.storedValues.get(key).slice(0, -5);
  device.storedValues.set(key, text);
  return text;
}

function invalidateFirstRecord(key) {
  const [first, ...others] = JSON.parse(device.storedValues.get(key));
  const text = JSON.stringify([{ ...first, id: 7 }, ...others]);
  device.storedValues.set(key, text);
  return text;
}

function listPreservedValues(key) {
  return [...device.storedValues]
    .filter(([storedKey]) => storedKey.startsWith(`corrupt/${key}/`))
    .map(([, text]) => text);
}

function listDocuments() {
  return device.disk.listFiles(device.disk.documentsDirectory);
}

/** Attempts a write to each of the keys that the user's data is in. */
async function attemptEveryWrite() {
  const newId = await app.inspections.createInspection(
    { type: 'house' },
    INSPECTION_TEXT,
  );
  for (const id of [inspectionId, newId]) {
    await app.capture.capturePhoto({ inspectionId: id });
    await app.reportGeneration.generateReport(id, DEFAULT_REPORT_OPTIONS);
  }
  await app.photos.annotatePhoto(photos[1], { caption: 'Chip' });
  await app.preferences.updateSettings({ showOffset: false });
  await device.waitUntilIdle();
}

describe('truncated JSON', () => {
  test('in the inspections starts the app with an empty list and a toast', async () => {
    truncateValue('inspections');

    app = await launchStores(device);

    expect(app.inspections.newestFirst).toEqual([]);
    expect(app.toasts.current.message).toBe(userMessages.readFailed);
  });

  test('in a photo list shows a toast when the inspection is opened', async () => {
    truncateValue(photoListKey);
    app = await launchStores(device);

    expect(await readPhotos(app, inspectionId)).toEqual([]);
    expect(app.toasts.current.message).toBe(userMessages.readFailed);
  });

  test.each([
    'inspections',
    'photos/',
    'reports',
    'settings',
    'pendingDeletions',
  ])(
    'in %s is still on the device with every file after new captures and two launches',
    async (keyPrefix) => {
      const key = keyPrefix === 'photos/' ? photoListKey : keyPrefix;
      const truncatedText = truncateValue(key);
      const documents = listDocuments();
      app = await launchStores(device);

      await attemptEveryWrite();
      await launchStores(device);
      await launchStores(device);

      expect(listPreservedValues(key)).toEqual([truncatedText]);
      expect(listDocuments()).toEqual(expect.arrayContaining(documents));
    },
  );

  test('stays in its key when the write that would preserve it fails', async () => {
    const truncatedText = truncateValue('inspections');
    app = await launchStores(device);
    device.faults.failCall('storage.multiSet');

    await app.inspections.createInspection({ type: 'house' }, INSPECTION_TEXT);

    expect(device.storedValues.get('inspections')).toBe(truncatedText);
  });

  test('in a photo list is deleted with its inspection', async () => {
    truncateValue(photoListKey);
    app = await launchStores(device);
    await capturePhotos(app, inspectionId, 1);

    await app.inspections.deleteInspection(inspectionId);

    expect(listPreservedValues(photoListKey)).toEqual([]);
  });
});

describe('a failed read', () => {
  test.each(['inspections', 'photos/', 'reports', 'settings'])(
    'of %s keeps every action from overwriting that key',
    async (keyPrefix) => {
      const key = keyPrefix === 'photos/' ? photoListKey : keyPrefix;
      const text = device.storedValues.get(key);
      device.faults.failEveryCall(selectRead(key));
      app = await launchStores(device);

      await attemptEveryWrite();

      expect(device.storedValues.get(key)).toBe(text);
    },
  );

  test('at launch gives an empty list and a toast', async () => {
    device.faults.failCall(selectRead('inspections'));

    app = await launchStores(device);

    expect(app.inspections.newestFirst).toEqual([]);
    expect(app.toasts.current.message).toBe(userMessages.readFailed);
  });

  test('at launch is repeated by a reload, which brings the data back', async () => {
    const data = await readAppData(app);
    device.faults.failCall(selectRead('inspections'));
    app = await launchStores(device);

    await app.launch.reloadUnreadableData();

    expect(await readAppData(app)).toEqual(data);
    expect(app.launch.hasUnreadableData).toBe(false);
  });

  test('at launch is repeated by the next write, which keeps the old records', async () => {
    device.faults.failCall(selectRead('inspections'));
    app = await launchStores(device);

    const newId = await createInspection(app);

    expect(app.inspections.newestFirst).toMatchObject([
      { id: newId },
      { id: inspectionId },
    ]);
  });

  test('of a photo list is repeated when the inspection is opened again', async () => {
    app = await launchStores(device);
    device.faults.failCall(selectRead('photos/'));
    await app.photos.loadPhotos(inspectionId);
    expect(app.photos.getLoadStatus(inspectionId)).toBe('unreadable');

    expect(await readPhotos(app, inspectionId)).toEqual(photos);
  });
});

describe('one invalid record', () => {
  test('does not hide the other photos', async () => {
    invalidateFirstRecord(photoListKey);

    expect(await readPhotos(await launchStores(device), inspectionId)).toEqual([
      photos[1],
    ]);
  });

  test('does not hide the other inspections', async () => {
    const id = await createInspection(app);
    invalidateFirstRecord('inspections');

    app = await launchStores(device);

    expect(app.inspections.newestFirst).toMatchObject([{ id }]);
  });

  test.each(['inspections', 'photos/', 'reports'])(
    'in %s is kept, with its files, through later writes',
    async (keyPrefix) => {
      const key = keyPrefix === 'photos/' ? photoListKey : keyPrefix;
      const text = invalidateFirstRecord(key);
      const documents = listDocuments();
      app = await launchStores(device);

      await attemptEveryWrite();
      await launchStores(device);

      expect(listPreservedValues(key)).toEqual([text]);
      expect(listDocuments()).toEqual(expect.arrayContaining(documents));
    },
  );

  test.each(['photos', 'photos/', 'photos/.', 'reports/../photos'])(
    'among the pending deletions, with the path "%s", deletes nothing',
    async (path) => {
      const documents = listDocuments();
      device.storedValues.set(
        'pendingDeletions',
        JSON.stringify([{ root: 'documents', path }]),
      );

      await launchStores(device);

      expect(listDocuments()).toEqual(documents);
    },
  );
});

describe('a newer schemaVersion', () => {
  let storedValues, files;

  beforeEach(() => {
    device.storedValues.set('schemaVersion', '2');
    device.storedValues.set('pendingCapture', JSON.stringify({ inspectionId }));
    device.storedValues.set(
      'pendingDeletions',
      JSON.stringify([{ root: 'documents', path: photos[0].fileUri }]),
    );
    storedValues = new Map(device.storedValues);
    files = device.disk.listFiles();
  });

  test('requires an update', async () => {
    app = await launchStores(device);

    expect(app.launch.isUpdateRequired).toBe(true);
  });

  test('keeps every action from writing or deleting', async () => {
    app = await launchStores(device);

    await attemptEveryWrite();
    await app.photos.deletePhoto(photos[0]);
    await app.reports.deleteReport(report.id);
    await app.inspections.deleteInspection(inspectionId);
    await app.deviceStore.deleteAllData();

    expect(device.storedValues).toEqual(storedValues);
    expect(device.disk.listFiles()).toEqual(files);
  });

  test('is respected even if the launch failed to read it', async () => {
    device.faults.failCall(selectRead('schemaVersion'));
    app = await launchStores(device);

    await attemptEveryWrite();

    expect(device.storedValues).toEqual(storedValues);
    expect(device.disk.listFiles()).toEqual(files);
  });
});
