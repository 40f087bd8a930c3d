// The fixture is what version 1 left on a phone. It must never be regenerated:
// if these tests fail, the app needs a migration.
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { findTip } from '../../src/data/tipCatalog';
import { getCaptureTimestamp } from '../../src/models/photo';
import { formatReportTimestamp } from '../../src/utils/timestampFormat';
import { FakeDevice } from '../fakes/FakeDevice';
import { capturePhoto, generateReport } from '../fakes/scenarios';
import storedData from './fixtures/version1/storage.json';
import { relaunchAndVerify } from './invariants';

const DOCUMENTS_DIRECTORY = join(__dirname, 'fixtures/version1/documents');

const storedPhotos = storedData.inspections.flatMap(
  ({ id }) => storedData[`photos/${id}`] ?? [],
);

let device, app, data, photos;

beforeEach(async () => {
  device = new FakeDevice();
  for (const [key, value] of Object.entries(storedData)) {
    device.storedValues.set(key, JSON.stringify(value));
  }
  for (const record of [...storedPhotos, ...storedData.reports]) {
    const path = device.getFilePath(record);
    device.disk.createDirectory(dirname(path));
    device.disk.writeFile(
      path,
      readFileSync(join(DOCUMENTS_DIRECTORY, record.fileUri)),
    );
  }
  ({ app, data } = await relaunchAndVerify(device));
  photos = data.inspections.toReversed().flatMap((record) => record.photos);
});

test('every field of every record is read', () => {
  expect(data.inspections.toReversed()).toMatchObject(storedData.inspections);
  expect(photos).toMatchObject(storedPhotos);
  expect(data.reports.toReversed()).toMatchObject(storedData.reports);
  expect(data.settings).toMatchObject(storedData.settings);
});

test('every photo prints the time at which it was captured', () => {
  expect(
    photos.map((photo) =>
      formatReportTimestamp(getCaptureTimestamp(photo), true),
    ),
  ).toEqual([
    '2027-03-14 10:43:12 +01:00',
    '2027-03-14 10:42:42 +01:00',
    '2028-05-20 20:45:42 +05:45',
    '2028-06-01 07:00:07 -05:00',
  ]);
});

test('every linked tip is still in the catalog', () => {
  expect(photos.map(({ tipId }) => findTip(tipId)?.id)).toEqual([
    'house-faucets',
    undefined,
    'house-faucets',
    'vehicle-odometer',
  ]);
});

test('the follow-up takes a new photo and generates a paired report', async () => {
  const { id } = storedData.inspections[1];
  await capturePhoto(app, { inspectionId: id });

  const report = await generateReport(app, id, { layout: 'paired' });

  expect(report.pageCount).toBe(3);
});

test('deleting each inspection finds all of its files', async () => {
  for (const { id } of data.inspections) {
    await app.inspections.deleteInspection(id);
  }

  expect(device.disk.listFiles()).toEqual([]);
});
