import { selectRead } from '../fakes/deviceCalls';
import {
  capturePhotos,
  launchStores,
  launchWithInspection,
  readPhotos,
} from '../fakes/scenarios';

let app, device, inspectionId, photo, otherPhoto;

beforeEach(async () => {
  ({ app, device, inspectionId } = await launchWithInspection());
  [photo, otherPhoto] = await capturePhotos(app, inspectionId, 2);
});

async function readPhotoAfterRelaunch() {
  const [storedPhoto] = await readPhotos(
    await launchStores(device),
    inspectionId,
  );
  return storedPhoto;
}

describe('loading', () => {
  test('does not happen at launch', async () => {
    device.calls.length = 0;

    await launchStores(device);

    expect(device.countCalls(selectRead('photos/'))).toBe(0);
  });

  test('reads the key once for overlapping calls', async () => {
    app = await launchStores(device);
    device.calls.length = 0;

    await Promise.all([
      app.photos.loadPhotos(inspectionId),
      app.photos.loadPhotos(inspectionId),
    ]);

    expect(device.countCalls(selectRead('photos/'))).toBe(1);
  });

  test('gives the photos in capture sequence', async () => {
    expect(await readPhotos(await launchStores(device), inspectionId)).toEqual([
      photo,
      otherPhoto,
    ]);
  });
});

describe('annotating', () => {
  test('accepts a caption of 200 emoji', async () => {
    const caption = '🇳🇵'.repeat(200);

    await app.photos.annotatePhoto(photo, { caption });

    expect(await readPhotoAfterRelaunch()).toMatchObject({ caption });
  });

  test('refuses a caption of 201 letters', async () => {
    const caption = 'a'.repeat(201);

    expect(await app.photos.annotatePhoto(photo, { caption })).toBe(false);
  });

  test('with a blank caption clears it', async () => {
    await app.photos.annotatePhoto(photo, { caption: 'Chip' });

    await app.photos.annotatePhoto(photo, { caption: ' ' });

    expect(await readPhotoAfterRelaunch()).toMatchObject({ caption: null });
  });

  test('with a null tip clears it', async () => {
    await app.photos.annotatePhoto(photo, { tipId: 'vehicle-rear' });

    await app.photos.annotatePhoto(photo, { tipId: null });

    expect(await readPhotoAfterRelaunch()).toMatchObject({ tipId: null });
  });

  test("refuses another type's tip", async () => {
    expect(
      await app.photos.annotatePhoto(photo, { tipId: 'house-faucets' }),
    ).toBe(false);
  });

  test('ignores a field that is undefined', async () => {
    await app.photos.annotatePhoto(photo, {
      caption: undefined,
      isDamage: undefined,
    });

    expect(await readPhotoAfterRelaunch()).toEqual(photo);
  });

  test('through a stale record keeps the newer fields', async () => {
    await app.photos.annotatePhoto(photo, { caption: 'Chip' });

    await app.photos.annotatePhoto(photo, { isDamage: true });

    expect(await readPhotoAfterRelaunch()).toMatchObject({
      caption: 'Chip',
      isDamage: true,
    });
  });

  test('keeps the identity of the other records, so their cells do not render', async () => {
    await app.photos.annotatePhoto(photo, { caption: 'Chip' });

    expect(app.photos.getPhotos(inspectionId)[1]).toBe(otherPhoto);
  });

  test('does not bring a deleted photo back', async () => {
    await app.photos.deletePhoto(photo);

    await app.photos.annotatePhoto(photo, { caption: 'Chip' });

    expect(app.photos.getPhotos(inspectionId)).toEqual([otherPhoto]);
  });
});
