import { userMessages } from '../../src/stores/userMessages';
import {
  capturePhotos,
  createInspection,
  generateReport,
  INSPECTION_TEXT,
  launchStores,
} from '../fakes/scenarios';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

let app, device;

beforeEach(async () => {
  app = await launchStores();
  device = app.device;
});

function attemptCreate(text) {
  return app.inspections.createInspection(
    { type: 'general' },
    { ...INSPECTION_TEXT, ...text },
  );
}

function listTitles(inspections) {
  return inspections.map(({ title }) => title);
}

describe('creating', () => {
  test('stores an open inspection with its time and offset', async () => {
    const id = await createInspection(
      app,
      { type: 'house' },
      { title: ' Move-in ', locationLabel: 'Flat 4', note: '  ' },
    );

    expect((await launchStores(device)).inspections.newestFirst).toEqual([
      {
        id,
        type: 'house',
        title: 'Move-in',
        locationLabel: 'Flat 4',
        note: null,
        status: 'open',
        createdAt: '2027-03-14T09:42:07.000Z',
        createdUtcOffsetMinutes: 60,
        finalizedAt: null,
        finalizedUtcOffsetMinutes: null,
        photoIds: [],
        baselineInspectionId: null,
      },
    ]);
  });

  test.each(['', ' \n ', '\u200B'])('refuses the title %j', async (title) => {
    expect(await attemptCreate({ title })).toBeNull();
  });

  describe.each([
    ['title', 80],
    ['locationLabel', 120],
    ['note', 500],
  ])('the %s', (field, maxLength) => {
    test(`accepts ${maxLength} emoji`, async () => {
      const text = FAMILY_EMOJI.repeat(maxLength);

      const id = await attemptCreate({ [field]: text });

      expect(app.inspections.findInspection(id)[field]).toBe(text);
    });

    test(`refuses ${maxLength + 1} letters`, async () => {
      const text = 'a'.repeat(maxLength + 1);

      expect(await attemptCreate({ [field]: text })).toBeNull();
    });
  });

  test('after a failed write, shows an error and lists nothing', async () => {
    device.faults.failCall('storage.multiSet');

    await attemptCreate({});

    expect(app.toasts.current.message).toBe("Couldn't save, try again");
    expect(app.inspections.newestFirst).toEqual([]);
  });

  test('works again after a failed write', async () => {
    device.faults.failCall('storage.multiSet');
    await attemptCreate({});

    expect(await attemptCreate({})).not.toBeNull();
  });
});

describe('the list', () => {
  test('is ordered by instant, whatever the offsets are', async () => {
    device.clock.setTime('2027-03-14T10:00:00Z', 'Asia/Tokyo');
    await attemptCreate({ title: 'Earlier' });
    device.clock.setTime('2027-03-14T11:00:00Z', 'America/Lima');
    await attemptCreate({ title: 'Later' });

    expect(listTitles(app.inspections.newestFirst)).toEqual([
      'Later',
      'Earlier',
    ]);
  });

  test('puts the later creation first when the instants are equal', async () => {
    await attemptCreate({ title: 'First' });
    await attemptCreate({ title: 'Second' });

    expect(listTitles(app.inspections.newestFirst)).toEqual([
      'Second',
      'First',
    ]);
  });
});

describe('search', () => {
  beforeEach(async () => {
    await attemptCreate({ title: 'Café move-in', locationLabel: 'Rue Neuve' });
    await attemptCreate({ title: 'Van (blue)', note: '前面の傷' });
  });

  test.each([
    ['CAFE', ['Café move-in']],
    ['neuve', ['Café move-in']],
    ['傷', ['Van (blue)']],
    [' rue  café ', ['Café move-in']],
    ['(blue', ['Van (blue)']],
    ['van rue', []],
    ['null', []],
    ['', ['Van (blue)', 'Café move-in']],
  ])('for %j finds %j', (query, expectedTitles) => {
    expect(listTitles(app.inspections.searchInspections(query))).toEqual(
      expectedTitles,
    );
  });
});

describe('editing', () => {
  test('changes the text and nothing else', async () => {
    const id = await createInspection(app);
    const before = app.inspections.findInspection(id);

    await app.inspections.editInspection(id, {
      ...INSPECTION_TEXT,
      title: 'Return',
      createdAt: '2020-01-01T00:00:00.000Z',
      status: 'finalized',
    });

    expect(app.inspections.findInspection(id)).toEqual({
      ...before,
      title: 'Return',
    });
  });

  test('a deleted inspection is refused', async () => {
    const id = await createInspection(app);
    await app.inspections.deleteInspection(id);

    await app.inspections.editInspection(id, INSPECTION_TEXT);

    expect(app.toasts.current.message).toBe(userMessages.inspectionDeleted);
  });
});

describe('a finalized inspection', () => {
  let inspectionId, photo;

  beforeEach(async () => {
    inspectionId = await createInspection(app);
    [photo] = await capturePhotos(app, inspectionId, 1);
    device.clock.setTime('2027-03-15T00:00:00Z', 'Asia/Tokyo');
    await app.inspections.finalizeInspection(inspectionId);
  });

  test('has the time and offset of its finalization', () => {
    expect(app.inspections.findInspection(inspectionId)).toMatchObject({
      status: 'finalized',
      finalizedAt: '2027-03-15T00:00:00.000Z',
      finalizedUtcOffsetMinutes: 540,
    });
  });

  test('keeps that time when it is finalized again', async () => {
    device.clock.advanceSeconds(60);

    await app.inspections.finalizeInspection(inspectionId);

    expect(app.inspections.findInspection(inspectionId).finalizedAt).toBe(
      '2027-03-15T00:00:00.000Z',
    );
  });

  test('refuses to delete a photo', async () => {
    expect(await app.photos.deletePhoto(photo)).toBe(false);

    expect(app.photos.getPhotos(inspectionId)).toEqual([photo]);
    expect(device.disk.exists(device.getFilePath(photo))).toBe(true);
  });

  test.each([
    { caption: 'Chip' },
    { tipId: 'vehicle-rear' },
    { isDamage: true },
  ])('accepts the annotation %j', async (annotation) => {
    await app.photos.annotatePhoto(photo, annotation);

    expect(app.photos.getPhotos(inspectionId)).toMatchObject([annotation]);
  });

  test('accepts new text', async () => {
    expect(
      await app.inspections.editInspection(inspectionId, INSPECTION_TEXT),
    ).toBe(true);
  });

  test('still generates a report', async () => {
    expect((await generateReport(app, inspectionId)).pageCount).toBe(2);
  });

  test('can be deleted as a whole', async () => {
    await app.inspections.deleteInspection(inspectionId);

    expect(app.inspections.newestFirst).toEqual([]);
  });
});
