import { FakeDevice } from '../fakes/FakeDevice';
import { capturePhoto, launchStores, readPhotos } from '../fakes/scenarios';
import { seedInspection, seedInspections } from '../fakes/seedData';
import { readAppData } from './invariants';

const CJK_CAPTION = '損'.repeat(200);

test('7,000 photos with 200-character CJK captions are saved and read back', async () => {
  const device = new FakeDevice();
  const inspections = seedInspections(
    device,
    Array(25).fill({ photoCount: 279, caption: CJK_CAPTION }),
  );
  const app = await launchStores(device);

  // These writes pass every seeded record through the 2 MB limit.
  for (const { id } of inspections) {
    const photo = await capturePhoto(app, { inspectionId: id });
    await app.photos.annotatePhoto(photo, { caption: CJK_CAPTION });
  }

  const data = await readAppData(await launchStores(device));
  const captionedPhotos = data.inspections
    .flatMap(({ photos }) => photos)
    .filter(({ caption }) => caption === CJK_CAPTION);
  expect(captionedPhotos).toHaveLength(7000);
});

test('300 photos with captions of 200 family emoji fit in one value', async () => {
  const device = new FakeDevice();
  const caption = '👨‍👩‍👧‍👦'.repeat(200);
  const { id } = seedInspection(device, { photoCount: 300, caption });
  const app = await launchStores(device);
  const [photo] = await readPhotos(app, id);

  expect(await app.photos.annotatePhoto(photo, { isDamage: true })).toBe(true);
});

test('a value that Android could not read back is never written', async () => {
  const device = new FakeDevice();
  const { id } = seedInspection(device, { photoCount: 1 });
  const app = await launchStores(device);
  const [photo] = await readPhotos(app, id);
  // One character, by the caption's limit, of just over 2,000,000 bytes.
  const caption = `e${'\u0301'.repeat(1_000_000)}`;

  expect(await app.photos.annotatePhoto(photo, { caption })).toBe(false);
  expect(device.countCalls('storage.multiSet')).toBe(0);
  expect(String(device.loggedErrors[0])).toContain('exceeds 2000000 bytes');
});
