import { DEFAULT_REPORT_OPTIONS } from '../../src/models/report';
import { createStores } from '../../src/stores/createStores';
import { selectWrite } from '../fakes/deviceCalls';
import {
  capturePhoto,
  capturePhotos,
  createInspection,
  generateReport,
  INSPECTION_TEXT,
  launchStores,
  launchWithInspection,
} from '../fakes/scenarios';
import { installDisposableTimers } from './disposableTimers';
import {
  expectFilesIntact,
  readAppData,
  relaunchAndVerify,
} from './invariants';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

let initialDevice, initialData, baselineId, followUpId;
let baselinePhotos, retake, report;

installDisposableTimers();

beforeAll(async () => {
  const { app, device, inspectionId } = await launchWithInspection();
  baselineId = inspectionId;
  baselinePhotos = await capturePhotos(app, baselineId, 2);
  report = await generateReport(app, baselineId);
  followUpId = await createInspection(app, {
    baselineInspectionId: baselineId,
  });
  retake = await capturePhoto(app, {
    inspectionId: followUpId,
    baselinePhotoId: baselinePhotos[0].id,
  });
  await generateReport(app, followUpId, { layout: 'paired' });
  await app.photoFiles.shareOriginal(retake, 'Return');
  await app.preferences.updateSettings({ clock24h: false });
  device.clock.setTime('2028-05-20T15:00:00Z', 'Asia/Kathmandu');
  initialDevice = device;
  initialData = await readAppData(app);
});

async function attemptReport(app, inspectionId, options = {}) {
  const { status } = await app.reportGeneration.generateReport(inspectionId, {
    ...DEFAULT_REPORT_OPTIONS,
    ...options,
  });
  return status === 'saved';
}

/** Each resolves with a truthy value if it tells the user that it succeeded. */
const ACTIONS = {
  create: (app) =>
    app.inspections.createInspection({ type: 'house' }, INSPECTION_TEXT),
  edit: (app) =>
    app.inspections.editInspection(baselineId, {
      ...INSPECTION_TEXT,
      title: 'Pickup',
    }),
  capture: (app) =>
    app.capture.capturePhoto({
      inspectionId: baselineId,
      tipId: 'vehicle-rear',
    }),
  'capture with GPS': (app) => {
    app.device.camera.queueShot({ hasGps: true, orientation: 6 });
    return app.capture.capturePhoto({ inspectionId: baselineId });
  },
  'capture, retrying once': async (app) =>
    (await app.capture.capturePhoto({ inspectionId: baselineId })) ??
    app.capture.retryUnsavedShot(),
  annotate: (app) =>
    app.photos.annotatePhoto(retake, { caption: 'Dent', isDamage: true }),
  'delete photo': (app) => app.photos.deletePhoto(retake),
  finalize: (app) => app.inspections.finalizeInspection(baselineId),
  generate: (app) => attemptReport(app, baselineId),
  'generate without cached copies': (app) => {
    app.device.disk.purgeCaches();
    return attemptReport(app, followUpId);
  },
  'delete report': (app) => app.reports.deleteReport(report.id),
  'delete inspection': (app) => app.inspections.deleteInspection(followUpId),
  'change settings': (app) =>
    app.preferences.updateSettings({ showOffset: false }),
  'delete all data': (app) => app.deviceStore.deleteAllData(),
  'start follow-up': (app) =>
    app.inspections.createInspection(
      { baselineInspectionId: followUpId },
      INSPECTION_TEXT,
    ),
  retake: (app) =>
    app.capture.capturePhoto({
      inspectionId: followUpId,
      baselinePhotoId: baselinePhotos[1].id,
    }),
  'change pairing': (app) =>
    app.photos.annotatePhoto(retake, { baselinePhotoId: baselinePhotos[1].id }),
  'generate before and after': (app) =>
    attemptReport(app, followUpId, { layout: 'paired' }),
  'delete earlier photo': (app) => app.photos.deletePhoto(baselinePhotos[0]),
  'delete earlier inspection': (app) =>
    app.inspections.deleteInspection(baselineId),
};

const FAULTS = {
  'a failure of': (faults, callIndex) => faults.failCall(callIndex),
  'failures from': (faults, callIndex) => {
    let callCount = 0;
    faults.failEveryCall(() => callCount++ >= callIndex);
  },
  'a kill at': (faults, callIndex) => faults.killAtCall(callIndex),
};

/** Removes what differs between two successful runs of one action. */
function normalizeData(data) {
  const initialText = JSON.stringify(initialData);
  const text = JSON.stringify(data, (key, value) =>
    key === 'byteSize' ? undefined : value,
  );
  return JSON.parse(
    text.replace(UUID_PATTERN, (id) => (initialText.includes(id) ? id : 'new')),
  );
}

/** Runs `action` on a copy of the initial device, and then relaunches. */
async function runAction(action, injectFault = (_faults) => {}) {
  const device = initialDevice.clone();
  const app = await launchStores(device);
  device.calls.length = 0;
  injectFault(device.faults);
  const result = await device.runUntilKilled(action(app));
  await device.waitUntilIdle();
  const calls = [...device.calls];
  const isKilled = !device.isAppRunning;

  device.faults.clear();
  const dataInMemory = isKilled ? null : await readAppData(app);
  if (dataInMemory) {
    expectFilesIntact(device, dataInMemory);
  }
  const { data } = await relaunchAndVerify(device);
  expect(data).toEqual(dataInMemory ?? data);
  return {
    calls,
    isKilled,
    isAcknowledged: Boolean(result) || app.toasts.current?.kind === 'success',
    data: normalizeData(data),
  };
}

/** Runs `check` for each of `calls`, and names the call in a failure. */
async function forEachCall(calls, check) {
  expect(calls.length).toBeGreaterThan(0);
  for (const [callIndex, { name }] of calls.entries()) {
    try {
      await check(callIndex);
    } catch (error) {
      throw new Error(`At call ${callIndex} (${name}): ${error.stack}`);
    }
  }
}

describe.each(Object.entries(FAULTS))('%s each call', (_, injectFault) => {
  test.each(Object.keys(ACTIONS))(
    'leaves "%s" wholly done or wholly undone',
    async (actionName) => {
      const action = ACTIONS[actionName];
      const before = normalizeData(initialData);
      const { data: after, calls } = await runAction(action);
      expect(after).not.toEqual(before);

      await forEachCall(calls, async (callIndex) => {
        const { data, isAcknowledged, isKilled } = await runAction(
          action,
          (faults) => injectFault(faults, callIndex),
        );

        if (isKilled && !isAcknowledged) {
          expect([before, after]).toContainEqual(data);
        } else {
          expect(data).toEqual(isAcknowledged ? after : before);
        }
      });
    },
  );

  test.each([
    ['capture', selectWrite('photos/')],
    ['generate', selectWrite('reports')],
    ['delete earlier inspection', 'fileSystem.unlink'],
    ['delete all data', 'fileSystem.unlink'],
  ])(
    'of the launch after an interrupted "%s" does not affect the next launch',
    async (actionName, killSelector) => {
      const app = await launchStores(initialDevice.clone());
      app.device.faults.killAtCall(killSelector);
      await app.device.runUntilKilled(ACTIONS[actionName](app));
      const launchClone = async (callIndex?) => {
        const device = app.device.clone();
        const { launch } = createStores(device.launch());
        if (callIndex !== undefined) {
          injectFault(device.faults, callIndex);
        }
        await device.runUntilKilled(launch.launchApp());
        return {
          calls: [...device.calls],
          ...(await relaunchAndVerify(device)),
        };
      };
      const { calls, data: expectedData } = await launchClone();

      await forEachCall(calls, async (callIndex) => {
        expect((await launchClone(callIndex)).data).toEqual(expectedData);
      });
    },
  );
});

test.each(Object.keys(ACTIONS).filter((name) => !name.startsWith('generate')))(
  'a failure of any call of "%s" that undoes it is shown to the user',
  async (actionName) => {
    const action = ACTIONS[actionName];
    const { calls } = await runAction(action);

    await forEachCall(calls, async (callIndex) => {
      const app = await launchStores(initialDevice.clone());
      app.device.faults.failCall(callIndex);

      const isSaved = Boolean(await action(app));

      const isFailureShown =
        app.toasts.current?.kind === 'error' ||
        app.capture.state.status === 'unsaved';
      expect(isFailureShown).toBe(!isSaved);
    });
  },
);
