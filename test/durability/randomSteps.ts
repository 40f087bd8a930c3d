import fc from 'fast-check';
import { DEFAULT_REPORT_OPTIONS } from '../../src/models/report';
import { INSPECTION_TEXT, type TestApp } from '../fakes/scenarios';
import type { AppData } from './invariants';

/** Zones without summer time, so that the model needs no zone rules. */
const OFFSETS_BY_ZONE = {
  UTC: 0,
  'America/Bogota': -300,
  'Asia/Kathmandu': 345,
  'Asia/Tokyo': 540,
};

/** Fields that no edit may change. Every edit here attempts to. */
const FORGED_TIMES = {
  capturedAt: '2001-01-01T00:00:00.000Z',
  createdAt: '2001-01-01T00:00:00.000Z',
  finalizedAt: '2001-01-01T00:00:00.000Z',
  utcOffsetMinutes: 1,
  createdUtcOffsetMinutes: 1,
};

/**
 * Reduces `data` to the model: plain data without ids, in creation sequence.
 * Titles are unique, because each begins with the index of its step.
 */
export function toModel({ inspections, reports, settings }: AppData) {
  return {
    clock24h: settings.clock24h,
    inspections: sortByTitle(inspections).map((inspection) => ({
      title: inspection.title,
      note: inspection.note,
      created: [inspection.createdAt, inspection.createdUtcOffsetMinutes],
      finalized: inspection.finalizedAt && [
        inspection.finalizedAt,
        inspection.finalizedUtcOffsetMinutes,
      ],
      reportCount: reports.filter(
        ({ inspectionId }) => inspectionId === inspection.id,
      ).length,
      photos: inspection.photos.map((photo) => ({
        captured: [photo.capturedAt, photo.utcOffsetMinutes],
        caption: photo.caption,
      })),
    })),
  };
}

function sortByTitle(inspections: AppData['inspections']) {
  return [...inspections].sort(
    (first, second) => Number(first.title) - Number(second.title),
  );
}

const createInModel = ({ model, stepIndex, time }) =>
  model.inspections.push({
    title: String(stepIndex),
    note: null,
    created: time,
    finalized: null,
    reportCount: 0,
    photos: [],
  });

const createInApp = ({ app, stepIndex }, origin) =>
  app.inspections.createInspection(origin, {
    ...INSPECTION_TEXT,
    title: String(stepIndex),
  });

/**
 * `run` resolves with a truthy value if the app reports a change. `apply`
 * makes the same change in the model. An action is skipped if the record that
 * it `requires` does not exist, and must be refused if `isAllowed` is false.
 */
const ACTIONS = {
  create: {
    weight: 2,
    run: (context) => createInApp(context, { type: 'vehicle' }),
    apply: createInModel,
  },
  startFollowUp: {
    requires: 'inspection',
    run: (context) =>
      createInApp(context, { baselineInspectionId: context.inspection.id }),
    apply: createInModel,
  },
  edit: {
    requires: 'inspection',
    run: ({ app, inspection: { id, title }, text }) =>
      app.inspections.editInspection(id, {
        ...INSPECTION_TEXT,
        ...FORGED_TIMES,
        title,
        note: text,
      }),
    apply: ({ inspection, text }) => (inspection.note = text),
  },
  capture: {
    weight: 8,
    requires: 'inspection',
    isAllowed: ({ inspection }) => !inspection.finalized,
    run: async ({ app, inspection, baselinePhotoId }) => {
      const request = { inspectionId: inspection.id, baselinePhotoId };
      const photo = await app.capture.capturePhoto(request);
      app.device.clock.advanceSeconds(30);
      return photo ?? app.capture.retryUnsavedShot();
    },
    apply: ({ inspection, time }) =>
      inspection.photos.push({ captured: time, caption: null }),
  },
  annotate: {
    weight: 3,
    requires: 'photo',
    run: ({ app, photo, text, baselinePhotoId }) =>
      app.photos.annotatePhoto(photo, {
        ...FORGED_TIMES,
        caption: text,
        tipId: 'vehicle-front',
        isDamage: true,
        baselinePhotoId,
      }),
    apply: ({ photo, text }) => (photo.caption = text),
  },
  deletePhoto: {
    weight: 2,
    requires: 'photo',
    isAllowed: ({ inspection }) => !inspection.finalized,
    run: ({ app, photo }) => app.photos.deletePhoto(photo),
    apply: ({ inspection, photo }) =>
      inspection.photos.splice(inspection.photos.indexOf(photo), 1),
  },
  finalize: {
    requires: 'inspection',
    isAllowed: ({ inspection }) => !inspection.finalized,
    run: ({ app, inspection }) =>
      app.inspections.finalizeInspection(inspection.id),
    apply: ({ inspection, time }) => (inspection.finalized = time),
  },
  generate: {
    weight: 2,
    requires: 'inspection',
    isAllowed: ({ inspection }) => inspection.photos.length > 0,
    run: async ({ app, inspection }) => {
      const options = { ...DEFAULT_REPORT_OPTIONS, layout: 'paired' };
      await app.reportGeneration.previewReport(inspection.id, options);
      const { report } = await app.reportGeneration.generateReport(
        inspection.id,
        options,
      );
      if (report) {
        await app.reports.shareReport(report);
        await app.reports.printReport(report);
      }
      return report;
    },
    apply: ({ inspection }) => (inspection.reportCount += 1),
  },
  deleteReport: {
    requires: 'report',
    run: ({ app, report }) => app.reports.deleteReport(report.id),
    apply: ({ inspection }) => (inspection.reportCount -= 1),
  },
  deleteInspection: {
    requires: 'inspection',
    run: ({ app, inspection }) =>
      app.inspections.deleteInspection(inspection.id),
    apply: ({ model, inspection }) =>
      model.inspections.splice(model.inspections.indexOf(inspection), 1),
  },
  changeSettings: {
    run: ({ app }) => app.preferences.updateSettings({ clock24h: false }),
    apply: ({ model }) => (model.clock24h = false),
  },
  deleteAllData: {
    requires: 'report',
    run: ({ app }) => app.deviceStore.deleteAllData(),
    apply: ({ model }) =>
      Object.assign(model, { inspections: [], clock24h: true }),
  },
  viewPhoto: {
    requires: 'photo',
    run: async ({ app, photo, inspection }) => {
      await app.photoFiles.loadThumbnail(photo);
      await app.photoFiles.verifyOriginal(photo);
      await app.photoFiles.shareOriginal(photo, inspection.title);
      return true;
    },
    apply: () => {},
  },
};

/** The clock jumps, forward or back, and changes zone before every step. */
export const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, action]) => ({
      arbitrary: fc.constant(name),
      weight: 'weight' in action ? action.weight : 1,
    })),
  ),
  recordIndex: fc.nat(11),
  text: fc.constantFrom('Chip', '前面の傷', '"quoted" \\ 🚗'),
  date: fc.date({
    min: new Date('2025-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  }),
  timeZone: fc.constantFrom(...Object.keys(OFFSETS_BY_ZONE)),
  isFollowedByRelaunch: fc.constantFrom(false, false, false, true),
});

function selectRecords(inspections, recordIndex) {
  const inspection = inspections[recordIndex % inspections.length];
  const photo = inspection?.photos[recordIndex % inspection.photos.length];
  return { inspection, photo };
}

/**
 * Sets the clock and binds `step` to the records in `data`. Returns null if
 * the step does not apply.
 */
export function prepareStep(app: TestApp, data: AppData, step, stepIndex) {
  const { actionName, recordIndex, text, date, timeZone } = step;
  const { requires, isAllowed: checkAllowed, run, apply } = ACTIONS[actionName];
  const records = selectRecords(sortByTitle(data.inspections), recordIndex);
  const baseline = data.inspections.find(
    ({ id }) => id === records.inspection?.baselineInspectionId,
  );
  const appContext = {
    ...records,
    app,
    stepIndex,
    text,
    baselinePhotoId: baseline?.photoIds.at(-1) ?? null,
    report: data.reports.find(
      ({ inspectionId }) => inspectionId === records.inspection?.id,
    ),
  };
  if (requires && !appContext[requires]) {
    return null;
  }

  const model = toModel(data);
  const modelContext = {
    ...selectRecords(model.inspections, recordIndex),
    model,
    stepIndex,
    text,
    time: [date.toISOString(), OFFSETS_BY_ZONE[timeZone]],
  };
  const isAllowed = checkAllowed?.(modelContext) ?? true;
  if (isAllowed) {
    apply(modelContext);
  }
  app.device.clock.setTime(date.toISOString(), timeZone);
  return { isAllowed, expectedModel: model, run: () => run(appContext) };
}
