import type { FakeDevice } from '../fakes/FakeDevice';
import { computeSha256 } from '../fakes/fakeFileSystem';
import { launchStores, readPhotos, type TestApp } from '../fakes/scenarios';

/** Everything that `app` shows, with each inspection's photos loaded. */
export async function readAppData(app: TestApp) {
  const inspections = [];
  for (const inspection of app.inspections.newestFirst) {
    const photos = await readPhotos(app, inspection.id);
    inspections.push({ ...inspection, photos });
  }
  return {
    inspections,
    reports: app.reports.newestFirst,
    settings: app.preferences.settings,
  };
}

export type AppData = Awaited<ReturnType<typeof readAppData>>;

/** Every record has its complete file. This holds at any moment. */
export function expectFilesIntact(
  device: FakeDevice,
  { inspections, reports }: AppData,
): void {
  const readFile = (record) => device.disk.readFile(device.getFilePath(record));
  for (const { photoIds, photos } of inspections) {
    expect(photos.map(({ id }) => id)).toEqual(photoIds);
    expect(photos.map((photo) => computeSha256(readFile(photo)))).toEqual(
      photos.map(({ sha256 }) => sha256),
    );
  }
  for (const report of reports) {
    expect(readFile(report)).toHaveLength(report.byteSize);
    expect(inspections.map(({ id }) => id)).toContain(report.inspectionId);
  }
}

/** Every file and key has its record. This holds after a launch. */
function expectNoOrphans(
  { disk, storedValues }: FakeDevice,
  { inspections, reports }: AppData,
): void {
  const photos = inspections.flatMap((inspection) => inspection.photos);
  const photoListKeys = inspections.map(({ id }) => `photos/${id}`);
  expect({
    documents: disk.listFiles(disk.documentsDirectory),
    orphanedCopies: disk
      .listFiles(disk.cacheDirectory)
      .filter((path) => !photos.some(({ id }) => path.includes(id))),
    temporaryFiles: disk.listFiles(disk.temporaryDirectory),
    orphanedKeys: [...storedValues.keys()].filter(
      (key) => key.includes('/') && !photoListKeys.includes(key),
    ),
    pendingDeletions: storedValues.get('pendingDeletions') ?? '[]',
    pendingCapture: storedValues.get('pendingCapture') ?? 'null',
  }).toEqual({
    documents: [...photos, ...reports].map(({ fileUri }) => fileUri).sort(),
    orphanedCopies: [],
    temporaryFiles: [],
    orphanedKeys: [],
    pendingDeletions: '[]',
    pendingCapture: 'null',
  });
}

/** Relaunches without faults and checks that records and files match. */
export async function relaunchAndVerify(
  device: FakeDevice,
): Promise<{ app: TestApp; data: AppData }> {
  device.faults.clear();
  const app = await launchStores(device);
  const data = await readAppData(app);
  expect(app.toasts.current).toBeNull();
  expectFilesIntact(device, data);
  expectNoOrphans(device, data);
  return { app, data };
}
