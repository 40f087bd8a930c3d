import fc from 'fast-check';
import { launchStores } from '../fakes/scenarios';
import { installDisposableTimers } from './disposableTimers';
import {
  expectFilesIntact,
  readAppData,
  relaunchAndVerify,
} from './invariants';
import { prepareStep, stepArbitrary, toModel } from './randomSteps';

const faultedStepArbitrary = fc.record({
  step: stepArbitrary,
  faultName: fc.constantFrom(null, null, 'failCall', 'killAtCall'),
  // Most actions make few calls, and a report makes many.
  callIndex: fc.oneof(fc.nat(2), fc.nat(15), fc.nat(60)),
  diskEventName: fc.constantFrom(null, null, 'moveContainer', 'purgeCaches'),
});

installDisposableTimers();

async function checkSteps(faultedSteps) {
  let app = await launchStores();
  let data = await readAppData(app);
  const { device } = app;

  for (const [stepIndex, faultedStep] of faultedSteps.entries()) {
    const { step, faultName, callIndex, diskEventName } = faultedStep;
    const prepared = prepareStep(app, data, step, stepIndex);
    if (!prepared) {
      continue;
    }
    const { isAllowed, expectedModel, run } = prepared;
    const previousModel = toModel(data);

    if (faultName) {
      device.faults[faultName](callIndex);
    }
    const isAcknowledged = Boolean(await device.runUntilKilled(run()));
    await device.waitUntilIdle();
    device.faults.clear();

    const isKilled = !device.isAppRunning;
    if (isKilled || step.isFollowedByRelaunch) {
      device.kill();
      if (diskEventName) {
        device.disk[diskEventName]();
      }
      ({ app, data } = await relaunchAndVerify(device));
    } else {
      data = await readAppData(app);
      expectFilesIntact(device, data);
    }

    if (!faultName) {
      expect(isAcknowledged).toBe(isAllowed);
    }
    if (isKilled && !isAcknowledged) {
      expect([previousModel, expectedModel]).toContainEqual(toModel(data));
    } else {
      expect(toModel(data)).toEqual(
        isAcknowledged ? expectedModel : previousModel,
      );
    }
  }
  expect((await relaunchAndVerify(device)).data).toEqual(data);
}

test('the stores match a model through random actions, faults and relaunches', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(faultedStepArbitrary, { maxLength: 60, size: 'max' }),
      checkSteps,
    ),
    { seed: 20270314, numRuns: 100 },
  );
});
