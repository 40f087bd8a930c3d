import { DEFAULT_REPORT_OPTIONS } from '../../src/models/report';
import { userMessages } from '../../src/stores/userMessages';
import { selectWrite } from '../fakes/deviceCalls';
import {
  capturePhotos,
  generateReport,
  INSPECTION_TEXT,
  launchStores,
  launchWithInspection,
} from '../fakes/scenarios';
import { installDisposableTimers } from './disposableTimers';
import { readAppData, relaunchAndVerify } from './invariants';

let app, device, inspectionId, photos, report;

installDisposableTimers();

beforeEach(async () => {
  ({ app, device, inspectionId } = await launchWithInspection());
  photos = await capturePhotos(app, inspectionId, 2);
  report = await generateReport(app, inspectionId);
  app.toasts.dismiss();
});

const ACTIONS = {
  create: () =>
    app.inspections.createInspection({ type: 'house' }, INSPECTION_TEXT),
  capture: () => app.capture.capturePhoto({ inspectionId }),
  generate: () =>
    app.reportGeneration.generateReport(inspectionId, DEFAULT_REPORT_OPTIONS),
  'share original': () => app.photoFiles.shareOriginal(photos[0], 'Blue van'),
  finalize: () => app.inspections.finalizeInspection(inspectionId),
  'delete photo': () => app.photos.deletePhoto(photos[0]),
  'delete report': () => app.reports.deleteReport(report.id),
  'delete inspection': () => app.inspections.deleteInspection(inspectionId),
  'delete all data': () => app.deviceStore.deleteAllData(),
};

/** Also checks that memory, storage and files agree. */
async function readSettledData() {
  await device.waitUntilIdle();
  const dataInMemory = await readAppData(app);
  const { data } = await relaunchAndVerify(device);
  expect(data).toEqual(dataInMemory);
  return data;
}

describe('a double tap', () => {
  test.each([
    ['create', { inspectionCount: 2, photoCount: 2, reportCount: 1 }],
    ['capture', { inspectionCount: 1, photoCount: 3, reportCount: 1 }],
    ['generate', { inspectionCount: 1, photoCount: 2, reportCount: 2 }],
    ['delete photo', { inspectionCount: 1, photoCount: 1, reportCount: 1 }],
    ['delete report', { inspectionCount: 1, photoCount: 2, reportCount: 0 }],
    [
      'delete inspection',
      { inspectionCount: 0, photoCount: 0, reportCount: 0 },
    ],
    ['delete all data', { inspectionCount: 0, photoCount: 0, reportCount: 0 }],
  ])('on "%s" acts once, without an error', async (name, expectedCounts) => {
    await Promise.all([ACTIONS[name](), ACTIONS[name]()]);

    const { inspections, reports } = await readSettledData();
    expect({
      inspectionCount: inspections.length,
      photoCount: inspections.flatMap(({ photoIds }) => photoIds).length,
      reportCount: reports.length,
    }).toEqual(expectedCounts);
    expect(device.loggedErrors).toEqual([]);
  });
});

describe.each(['capture', 'generate', 'share original'])(
  'at each call of "%s"',
  (outerName) => {
    /** Calls `check` after each run in which `innerName` overlapped a call. */
    async function interleaveAtEachCall(innerName, check) {
      const initialDevice = device.clone();
      device.calls.length = 0;
      await ACTIONS[outerName]();
      await device.waitUntilIdle();
      const callCount = device.calls.length;

      for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
        device = initialDevice.clone();
        app = await launchStores(device);
        const call = device.faults.holdCall(callIndex);
        const outerAction = ACTIONS[outerName]();
        await call.started;
        // The inner action waits here if the held call is inside the lock.
        const innerAction = ACTIONS[innerName]();
        await device.waitUntilIdle();
        call.release();
        await check(...(await Promise.all([outerAction, innerAction])));
      }
    }

    test.each(['finalize', 'delete photo'])(
      '"%s" succeeds and leaves consistent data',
      async (innerName) => {
        await interleaveAtEachCall(innerName, async (outerResult, isDone) => {
          const { inspections, reports } = await readSettledData();

          expect(isDone).toBe(true);
          const newRecords = [...inspections[0].photos, ...reports].filter(
            ({ id }) => ![...photos, report].some((record) => record.id === id),
          );
          const savedRecord =
            outerName === 'generate' ? outerResult.report : outerResult;
          expect(newRecords).toEqual(savedRecord ? [savedRecord] : []);
        });
      },
    );

    test.each(['delete inspection', 'delete all data'])(
      '"%s" leaves no record and no file',
      async (innerName) => {
        await interleaveAtEachCall(innerName, async () => {
          await app.capture.retryUnsavedShot();
          await device.waitUntilIdle();

          expect(device.disk.listFiles()).toEqual([]);
          expect(await readSettledData()).toMatchObject({
            inspections: [],
            reports: [],
          });
        });
      },
    );
  },
);

describe('while the camera is open', () => {
  let camera, capture;

  beforeEach(async () => {
    camera = device.faults.holdCall('camera.takePhoto');
    capture = ACTIONS.capture();
    await camera.started;
  });

  test('finalizing refuses the shot and says why', async () => {
    await ACTIONS.finalize();
    camera.release();

    expect(await capture).toBeNull();
    expect(app.toasts.current.message).toBe(userMessages.inspectionFinalized);
  });

  test('deleting all data leaves no file, even after a kill in the save', async () => {
    await ACTIONS['delete all data']();
    device.faults.killAtCall('fileSystem.computeSha256');
    camera.release();
    await device.runUntilKilled(capture);

    await launchStores(device);

    expect(device.disk.listFiles()).toEqual([]);
  });
});

describe('of overlapping writes', () => {
  function annotateThreeTimes() {
    return Promise.all([
      app.photos.annotatePhoto(photos[0], { caption: 'Chip' }),
      app.photos.annotatePhoto(photos[0], { isDamage: true }),
      app.photos.annotatePhoto(photos[0], { tipId: 'vehicle-rear' }),
    ]);
  }

  test.each([
    [0, { caption: null, isDamage: true, tipId: 'vehicle-rear' }],
    [1, { caption: 'Chip', isDamage: false, tipId: 'vehicle-rear' }],
    [2, { caption: 'Chip', isDamage: true, tipId: null }],
  ])('only the failed one at index %i is undone', async (index, expected) => {
    device.faults.failCall(index);

    await annotateThreeTimes();

    const { inspections } = await readSettledData();
    expect(inspections[0].photos[0]).toMatchObject(expected);
  });

  test('a slow one is not overtaken by a later one', async () => {
    const write = device.faults.holdCall(selectWrite('photos/'));
    const annotations = Promise.all([
      app.photos.annotatePhoto(photos[0], { caption: 'First' }),
      app.photos.annotatePhoto(photos[0], { caption: 'Second' }),
    ]);
    await device.waitUntilIdle();

    write.release();
    await annotations;

    const { inspections } = await readSettledData();
    expect(inspections[0].photos[0].caption).toBe('Second');
  });
});
