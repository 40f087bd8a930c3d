import { getCaptureTimestamp } from '../../src/models/photo';
import { formatReportTimestamp } from '../../src/utils/timestampFormat';
import {
  capturePhoto,
  generateReport,
  getReportPages,
  launchStores,
  launchWithInspection,
  readPhotos,
} from '../fakes/scenarios';

let app, device, inspectionId;

beforeEach(async () => {
  ({ app, device, inspectionId } = await launchWithInspection());
});

function capturePhotoAt(instant, timeZone?) {
  device.clock.setTime(instant, timeZone);
  return capturePhoto(app, { inspectionId });
}

describe('the clock reading', () => {
  test('is taken when the shot is confirmed, not when the camera opens', async () => {
    const camera = device.faults.holdCall('camera.takePhoto');
    const capture = capturePhoto(app, { inspectionId });
    await camera.started;

    device.clock.setTime('2027-03-14T09:50:00Z');
    camera.release();

    expect((await capture).capturedAt).toBe('2027-03-14T09:50:00.000Z');
  });

  test('is not moved by a slow disk', async () => {
    const camera = device.faults.holdCall('camera.takePhoto');
    const capture = capturePhoto(app, { inspectionId });
    await camera.started;

    // The camera's own call also takes 5 seconds.
    device.secondsPerCall = 5;
    device.clock.setTime('2027-03-14T09:50:00Z');
    camera.release();

    expect((await capture).capturedAt).toBe('2027-03-14T09:50:05.000Z');
  });

  test('happens once for each photo', async () => {
    device.clock.readCount = 0;

    await capturePhoto(app, { inspectionId });

    expect(device.clock.readCount).toBe(1);
  });

  test('uses the new zone after a flight with the app in memory', async () => {
    await capturePhotoAt('2027-03-14T10:00:00Z', 'Europe/Berlin');

    const photo = await capturePhotoAt('2027-03-14T20:00:00Z', 'Asia/Tokyo');

    expect(photo.utcOffsetMinutes).toBe(540);
  });

  test('keeps its instant when the zone is unknown', async () => {
    const photo = await capturePhotoAt('2027-03-14T10:00:00Z', 'Not/AZone');

    expect(photo.capturedAt).toBe('2027-03-14T10:00:00.000Z');
  });

  test('appears in the toast to the second', async () => {
    await capturePhotoAt('2027-03-14T09:42:07.900Z');

    expect(app.toasts.current).toEqual({
      kind: 'success',
      message: 'Saved 14 Mar 2027 10:42:07',
    });
  });

  test('appears in the toast in 12-hour form when that is set', async () => {
    await app.preferences.updateSettings({ clock24h: false });

    await capturePhotoAt('2027-03-14T23:00:00Z');

    expect(app.toasts.current.message).toBe('Saved 15 Mar 2027 12:00:00 AM');
  });

  test('cannot be changed through an annotation', async () => {
    const photo = await capturePhoto(app, { inspectionId });

    await app.photos.annotatePhoto(photo, {
      caption: 'Chip',
      capturedAt: '2020-01-01T00:00:00.000Z',
      utcOffsetMinutes: 0,
      isClockChanged: true,
      sha256: '0',
    });

    expect(await readPhotos(await launchStores(device), inspectionId)).toEqual([
      { ...photo, caption: 'Chip' },
    ]);
  });
});

describe('a report generated in Bogota', () => {
  async function generatePagesInBogota() {
    device.clock.setTime('2027-11-02T12:00:00Z', 'America/Bogota');
    await generateReport(await launchStores(device), inspectionId);
    return getReportPages(device);
  }

  test.each([
    ['America/Sao_Paulo', '2027-03-14 13:00:00 -03:00'],
    ['Asia/Kathmandu', '2027-03-14 21:45:00 +05:45'],
    ['UTC', '2027-03-14 16:00:00 +00:00'],
  ])('prints a photo from %s as %s', async (timeZone, expectedText) => {
    await capturePhotoAt('2027-03-14T16:00:00Z', timeZone);

    const [, photoPage] = await generatePagesInBogota();

    expect(photoPage).toContain(expectedText);
  });

  test('prints the created, finalized and generated times in their own offsets', async () => {
    await capturePhotoAt('2027-03-14T16:00:00Z');
    device.clock.setTime('2027-03-15T00:00:00Z', 'Asia/Tokyo');
    await app.inspections.finalizeInspection(inspectionId);

    const [cover] = await generatePagesInBogota();

    expect(cover).toContain('2027-03-14 10:42:07 +01:00');
    expect(cover).toContain('2027-03-15 09:00:00 +09:00');
    expect(cover).toContain('2027-11-02 07:00:00 -05:00');
  });

  test('keeps the true order of the repeated hour when summer time ends', async () => {
    await capturePhotoAt('2027-10-31T00:45:00Z', 'Europe/Berlin');
    await capturePhotoAt('2027-10-31T01:15:00Z', 'Europe/Berlin');

    const [, firstPage, secondPage] = await generatePagesInBogota();

    expect(firstPage).toContain('2027-10-31 02:45:00 +02:00');
    expect(secondPage).toContain('2027-10-31 02:15:00 +01:00');
  });

  test('omits the offset when the setting is off', async () => {
    await capturePhotoAt('2027-03-14T16:00:00Z');
    await app.preferences.updateSettings({ showOffset: false });

    const [, photoPage] = await generatePagesInBogota();

    expect(photoPage).toContain('2027-03-14 17:00:00<');
  });

  test('stays in 24-hour form when screens use 12 hours', async () => {
    const photo = await capturePhotoAt('2027-03-14T16:00:00Z');
    await app.preferences.updateSettings({ clock24h: false });

    const [, photoPage] = await generatePagesInBogota();

    expect(photoPage).toContain(
      formatReportTimestamp(getCaptureTimestamp(photo), true),
    );
  });
});

describe('"clock changed"', () => {
  test('marks a photo earlier than its inspection, which still saves', async () => {
    await capturePhotoAt('2027-03-14T09:42:06Z');

    expect(app.photos.getPhotos(inspectionId)).toMatchObject([
      { capturedAt: '2027-03-14T09:42:06.000Z', isClockChanged: true },
    ]);
  });

  test('marks a photo earlier than the one before it, across a relaunch', async () => {
    await capturePhotoAt('2027-03-14T12:00:00Z');
    app = await launchStores(device);

    const photo = await capturePhotoAt('2027-03-14T11:00:00Z');

    expect(photo.isClockChanged).toBe(true);
  });

  test('does not mark a photo at the same instant as the one before it', async () => {
    await capturePhotoAt('2027-03-14T12:00:00Z');

    const photo = await capturePhotoAt('2027-03-14T12:00:00Z');

    expect(photo.isClockChanged).toBe(false);
  });

  test('does not mark a change of zone to the west', async () => {
    await capturePhotoAt('2027-03-14T12:00:00Z', 'Europe/Berlin');

    const photo = await capturePhotoAt('2027-03-14T12:01:00Z', 'America/Lima');

    expect(photo.isClockChanged).toBe(false);
  });

  test('does not mark the repeated hour when summer time ends', async () => {
    await capturePhotoAt('2027-10-31T00:45:00Z');

    const photo = await capturePhotoAt('2027-10-31T01:15:00Z');

    expect(photo.isClockChanged).toBe(false);
  });

  test('stays after the photo before it is deleted', async () => {
    const previousPhoto = await capturePhotoAt('2027-03-14T12:00:00Z');
    await capturePhotoAt('2027-03-14T11:00:00Z');

    await app.photos.deletePhoto(previousPhoto);

    expect(app.photos.getPhotos(inspectionId)[0].isClockChanged).toBe(true);
  });
});
