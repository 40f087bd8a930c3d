import fc from 'fast-check';
import { launchStores } from '../fakes/scenarios';
import { readAppData } from './invariants';
import { prepareStep, stepArbitrary } from './randomSteps';

/** Returns a `[name, value]` pair for every stored time and SHA-256. */
function listImmutableValues({ inspections, reports }) {
  return [
    ...inspections.map((inspection) => [
      `created ${inspection.id}`,
      [inspection.createdAt, inspection.createdUtcOffsetMinutes],
    ]),
    ...inspections
      .filter(({ status }) => status === 'finalized')
      .map((inspection) => [
        `finalized ${inspection.id}`,
        [inspection.finalizedAt, inspection.finalizedUtcOffsetMinutes],
      ]),
    ...inspections
      .flatMap(({ photos }) => photos)
      .map(({ id, capturedAt, utcOffsetMinutes, isClockChanged, sha256 }) => [
        `captured ${id}`,
        [capturedAt, utcOffsetMinutes, isClockChanged, sha256],
      ]),
    ...reports.map((report) => [
      `generated ${report.id}`,
      [report.generatedAt, report.generatedUtcOffsetMinutes],
    ]),
  ];
}

async function checkSteps(steps) {
  const firstValues = new Map();
  let app = await launchStores();
  let data = await readAppData(app);

  for (const [stepIndex, step] of steps.entries()) {
    await prepareStep(app, data, step, stepIndex)?.run();
    if (step.isFollowedByRelaunch) {
      app = await launchStores(app.device);
    }
    data = await readAppData(app);

    for (const [name, value] of listImmutableValues(data)) {
      if (!firstValues.has(name)) {
        firstValues.set(name, [...value]);
      }
      expect(value).toEqual(firstValues.get(name));
    }
  }
}

test('no sequence of actions, clock changes and relaunches alters a stored time', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
      checkSteps,
    ),
    { seed: 104207, numRuns: 50 },
  );
});
