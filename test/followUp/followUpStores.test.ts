import { userMessages } from '../../src/stores/userMessages';
import {
  capturePhoto,
  capturePhotos,
  createInspection,
  generateReport,
  getReportPages,
  INSPECTION_TEXT,
  launchStores,
  launchWithInspection,
  readPhotos,
} from '../fakes/scenarios';

let app, device, baselineId, baselinePhotos, followUpId;

beforeEach(async () => {
  ({ app, device, inspectionId: baselineId } = await launchWithInspection());
  baselinePhotos = await capturePhotos(app, baselineId, 3);
  await app.photos.annotatePhoto(baselinePhotos[0], { tipId: 'vehicle-front' });
  device.clock.setTime('2028-05-20T15:00:00Z', 'America/Bogota');
  followUpId = await createInspection(
    app,
    { baselineInspectionId: baselineId },
    { title: 'Return' },
  );
});

function retakePhoto(index) {
  const { id, tipId } = app.photos.getPhotos(baselineId)[index];
  return capturePhoto(app, {
    inspectionId: followUpId,
    baselinePhotoId: id,
    tipId,
  });
}

describe('a follow-up', () => {
  test("has the earlier inspection's type and id, and its own time", () => {
    expect(app.inspections.findInspection(followUpId)).toMatchObject({
      type: 'vehicle',
      baselineInspectionId: baselineId,
      createdAt: '2028-05-20T15:00:00.000Z',
      createdUtcOffsetMinutes: -300,
      photoIds: [],
    });
  });

  test('is listed under the earlier inspection', () => {
    expect(app.inspections.getFollowUps(baselineId)).toMatchObject([
      { id: followUpId },
    ]);
  });

  test('can have its own follow-up', async () => {
    const id = await createInspection(app, {
      baselineInspectionId: followUpId,
    });

    expect(app.inspections.getFollowUps(followUpId)).toMatchObject([{ id }]);
  });

  test('of a finalized inspection is open', async () => {
    await app.inspections.finalizeInspection(baselineId);

    const id = await createInspection(app, {
      baselineInspectionId: baselineId,
    });

    expect(app.inspections.findInspection(id).status).toBe('open');
  });

  test('of a deleted inspection is refused', async () => {
    await app.inspections.deleteInspection(baselineId);

    await app.inspections.createInspection(
      { baselineInspectionId: baselineId },
      INSPECTION_TEXT,
    );

    expect(app.toasts.current.message).toBe(userMessages.inspectionDeleted);
  });

  test('never changes the earlier inspection', async () => {
    const readBaseline = () => ({
      inspection: app.inspections.findInspection(baselineId),
      photoRecords: device.storedValues.get(`photos/${baselineId}`),
      files: device.disk
        .listFiles()
        .filter((path) => path.includes(baselineId)),
    });
    const before = readBaseline();

    const retake = await retakePhoto(0);
    await app.photos.annotatePhoto(retake, { isDamage: true, caption: 'Dent' });
    await generateReport(app, followUpId, { layout: 'paired' });
    await app.photos.deletePhoto(retake);
    await app.inspections.editInspection(followUpId, INSPECTION_TEXT);
    await app.inspections.finalizeInspection(followUpId);
    await app.inspections.deleteInspection(followUpId);

    expect(readBaseline()).toEqual(before);
  });
});

describe('a retake', () => {
  test('has its own time, the same tip and the id of the earlier photo', async () => {
    expect(await retakePhoto(0)).toMatchObject({
      capturedAt: '2028-05-20T15:00:00.000Z',
      utcOffsetMinutes: -300,
      tipId: 'vehicle-front',
      baselinePhotoId: baselinePhotos[0].id,
    });
  });

  test('is saved even if the earlier photo is deleted during the shot', async () => {
    const camera = device.faults.holdCall('camera.takePhoto');
    const retake = retakePhoto(0);
    await camera.started;

    await app.photos.deletePhoto(baselinePhotos[0]);
    camera.release();

    expect(await retake).toEqual(app.photos.getPhotos(followUpId)[0]);
  });

  test('is refused in an inspection that is no follow-up', async () => {
    expect(
      await app.capture.capturePhoto({
        inspectionId: await createInspection(app),
        baselinePhotoId: baselinePhotos[0].id,
      }),
    ).toBeNull();
  });
});

describe('a pairing', () => {
  test('is absent from an ordinary capture', async () => {
    const photo = await capturePhoto(app, { inspectionId: followUpId });

    expect(photo.baselinePhotoId).toBeNull();
  });

  test('can be changed, also after finalizing', async () => {
    const retake = await retakePhoto(0);
    await app.inspections.finalizeInspection(followUpId);
    const baselinePhotoId = baselinePhotos[1].id;

    await app.photos.annotatePhoto(retake, { baselinePhotoId });

    expect(app.photos.getPhotos(followUpId)).toEqual([
      { ...retake, baselinePhotoId },
    ]);
  });

  test('can be cleared', async () => {
    const retake = await retakePhoto(0);

    await app.photos.annotatePhoto(retake, { baselinePhotoId: null });

    expect(app.photos.getPhotos(followUpId)[0].baselinePhotoId).toBeNull();
  });

  test('with a photo outside the earlier inspection is refused', async () => {
    const retake = await retakePhoto(0);

    expect(
      await app.photos.annotatePhoto(retake, { baselinePhotoId: retake.id }),
    ).toBe(false);
  });
});

describe('a report of a follow-up', () => {
  test('in the paired layout has both times and hashes on one page', async () => {
    const retake = await retakePhoto(0);

    await generateReport(await launchStores(device), followUpId, {
      layout: 'paired',
    });

    const [, pairPage] = getReportPages(device);
    expect(pairPage).toContain('2027-03-14 10:42:07 +01:00');
    expect(pairPage).toContain('2028-05-20 10:00:00 -05:00');
    expect(pairPage).toContain(baselinePhotos[0].sha256);
    expect(pairPage).toContain(retake.sha256);
  });

  test('shows no earlier photo by default', async () => {
    await retakePhoto(0);

    await generateReport(app, followUpId);

    expect(getReportPages(device)[1]).not.toContain(baselinePhotos[0].sha256);
  });
});

describe.each([
  ['photo', () => app.photos.deletePhoto(baselinePhotos[0])],
  ['inspection', () => app.inspections.deleteInspection(baselineId)],
])('after the earlier %s is deleted', (_, deleteBaseline) => {
  let retake, report;

  beforeEach(async () => {
    retake = await retakePhoto(0);
    report = await generateReport(app, followUpId, { layout: 'paired' });
    await deleteBaseline();
    app = await launchStores(device);
  });

  test('the retake keeps its file and the id of the earlier photo', async () => {
    expect(await readPhotos(app, followUpId)).toEqual([retake]);
    expect(device.disk.exists(device.getFilePath(retake))).toBe(true);
  });

  test('the follow-up keeps its report', () => {
    expect(app.reports.newestFirst).toEqual([report]);
    expect(device.disk.exists(device.getFilePath(report))).toBe(true);
  });

  test('the retake can still be annotated', async () => {
    expect(await app.photos.annotatePhoto(retake, { caption: 'Dent' })).toBe(
      true,
    );
  });

  test('a paired report gives the retake an ordinary page', async () => {
    await generateReport(app, followUpId, { layout: 'paired' });

    const [, photoPage] = getReportPages(device);
    expect(photoPage).toContain(retake.sha256);
    expect(photoPage).not.toContain(baselinePhotos[0].sha256);
  });
});
