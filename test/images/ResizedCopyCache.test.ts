import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { ResizedCopyCache } from '../../src/images/ResizedCopyCache';
import { COPY_SIZES } from '../../src/models/resizedCopy';
import { createTestJpeg, truncateJpeg } from '../support/createTestJpeg';
import { setUpReportFixture } from '../support/ReportFixture';

const { standard, thumbnail } = COPY_SIZES;

const fixture = setUpReportFixture();

async function createPhoto(jpegOptions = {}) {
  const jpeg = createTestJpeg(jpegOptions);
  return (await fixture.createSource([{ jpeg }])).photos[0];
}

function getThumbnailPath(photo) {
  return fixture.resizedCopies.getCopyPath(photo, thumbnail);
}

function spyOnResizer() {
  return jest.spyOn(fixture.backends.imageResizer, 'resizeImage');
}

it('scales the long edge to the copy size', async () => {
  const photo = await createPhoto({ width: 600, height: 800, orientation: 6 });

  const { autoOrient } = await sharp(await getThumbnailPath(photo)).metadata();

  expect(autoOrient).toEqual({ width: 300, height: 400 });
});

it('does not enlarge a small original', async () => {
  const photo = await createPhoto({ width: 160, height: 120 });

  const { autoOrient } = await sharp(await getThumbnailPath(photo)).metadata();

  expect(autoOrient).toEqual({ width: 160, height: 120 });
});

it.each([
  [
    'small',
    'the 1600 px copy',
    (photo) => fixture.getCopyPath(photo, standard),
  ],
  ['high', 'the original', (photo) => fixture.getOriginalPath(photo)],
])('makes the %s copy from %s', async (sizeName, _, getExpectedPath) => {
  const photo = await createPhoto();
  await fixture.resizedCopies.getCopyPath(photo, standard);
  const resizeImage = spyOnResizer();

  await fixture.resizedCopies.getCopyPath(photo, COPY_SIZES[sizeName]);

  expect(resizeImage.mock.calls[0][0].sourcePath).toBe(getExpectedPath(photo));
});

it('leaves the original unchanged', async () => {
  const photo = await createPhoto({ width: 800, height: 600 });
  const bytes = await readFile(fixture.getOriginalPath(photo));

  await getThumbnailPath(photo);

  expect(await readFile(fixture.getOriginalPath(photo))).toEqual(bytes);
});

it('resizes once for concurrent and later requests', async () => {
  const photo = await createPhoto();
  const resizeImage = spyOnResizer();

  await Promise.all([getThumbnailPath(photo), getThumbnailPath(photo)]);
  await getThumbnailPath(photo);

  expect(resizeImage).toHaveBeenCalledTimes(1);
});

it('runs at most two resizes at once', async () => {
  const { photos } = await fixture.createSource(Array(8).fill({}));
  const { resizeImage } = fixture.backends.imageResizer;
  let activeCount = 0;
  let maxActiveCount = 0;
  spyOnResizer().mockImplementation((request) => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    return resizeImage(request).finally(() => (activeCount -= 1));
  });

  await Promise.all(photos.map(getThumbnailPath));

  expect(maxActiveCount).toBeLessThanOrEqual(2);
});

it.each([
  ['empty', () => ''],
  ['truncated', truncateJpeg],
  ['non-JPEG', () => 'plain text'],
])('rebuilds a cached copy that is %s', async (_, corrupt) => {
  const photo = await createPhoto();
  const path = await getThumbnailPath(photo);
  const bytes = await readFile(path);
  await writeFile(path, corrupt(bytes));

  await getThumbnailPath(photo);

  expect(await readFile(path)).toEqual(bytes);
});

it('tries again after a failed resize', async () => {
  const photo = await createPhoto();
  spyOnResizer().mockRejectedValueOnce(new Error('Out of memory'));
  await expect(getThumbnailPath(photo)).rejects.toThrow('Out of memory');

  expect(existsSync(await getThumbnailPath(photo))).toBe(true);
});

it('keeps no file when the resizer writes an incomplete one', async () => {
  const photo = await createPhoto();
  spyOnResizer().mockImplementation(async () =>
    fixture.writeTemporaryFile(truncateJpeg(await createTestJpeg())),
  );

  await expect(getThumbnailPath(photo)).rejects.toThrow('incomplete');

  expect(existsSync(fixture.getCopyPath(photo, thumbnail))).toBe(false);
  expect(await fixture.listTemporaryFiles()).toEqual([]);
});

it('keeps no file when the photo is deleted during its resize', async () => {
  const photo = await createPhoto();
  const cache = new ResizedCopyCache(fixture.backends, async (task) => {
    await rm(fixture.getOriginalPath(photo));
    return task();
  });

  await expect(cache.getCopyPath(photo, thumbnail)).rejects.toThrow('deleted');

  expect(existsSync(dirname(fixture.getCopyPath(photo, thumbnail)))).toBe(
    false,
  );
  expect(await fixture.listTemporaryFiles()).toEqual([]);
});
