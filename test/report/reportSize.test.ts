import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { COPY_SIZES } from '../../src/models/resizedCopy';
import { createJpeg } from '../fakes/fakeJpeg';
import { setUpReportFixture } from '../support/ReportFixture';

const MAX_EMAIL_BYTE_SIZE = 14_000_000;
const PHOTO_COUNT = 10;
/** The size of a copy, as a share of the 1600 px one, by its long edge. */
const TYPICAL_SHARES = { 1024: 0.45, 1280: 0.7, 1600: 1, 2560: 2.5 };

const fixture = setUpReportFixture();

beforeEach(() => {
  fixture.useBlankRenderer();
});

/** Returns a source whose 1600 px copies have `megabytes` in total. */
async function createSource(megabytes, shares = TYPICAL_SHARES) {
  jest
    .spyOn(fixture.backends.imageResizer, 'resizeImage')
    .mockImplementation(({ storedWidth, scale }) => {
      const width = Math.round(storedWidth * scale);
      const jpeg = createJpeg(0, { width, height: width * 0.75 });
      const byteSize = (megabytes * 1e6 * shares[width]) / PHOTO_COUNT;
      const padding = Buffer.alloc(Math.round(byteSize) - jpeg.length);
      return fixture.writeTemporaryFile(
        Buffer.concat([jpeg.subarray(0, -2), padding, jpeg.subarray(-2)]),
      );
    });
  const jpeg = createJpeg(0, { width: 4000, height: 3000 });
  return fixture.createSource(Array(PHOTO_COUNT).fill({ jpeg }));
}

async function createStandardCopies(photos) {
  for (const photo of photos) {
    await fixture.resizedCopies.getCopy(photo, COPY_SIZES.standard);
  }
}

async function readImageWidths({ outputPath }) {
  const text = await readFile(outputPath, 'latin1');
  return [...text.matchAll(/\/Width (\d+)/g)].map(([, width]) => Number(width));
}

describe('writeReport', () => {
  it.each([
    [13.9, 1600],
    [14, 1280],
    [19.8, 1280],
    [20.1, 1024],
  ])(
    'fits %d MB of 1600 px copies in an email at %i px',
    async (megabytes, width) => {
      const report = await fixture.writeReport(await createSource(megabytes));

      expect(await readImageWidths(report)).toEqual(
        Array(PHOTO_COUNT).fill(width),
      );
      expect(report.byteSize).toBeLessThanOrEqual(MAX_EMAIL_BYTE_SIZE);
    },
  );

  it('holds the limit when copies shrink less than expected', async () => {
    const source = await createSource(16, { ...TYPICAL_SHARES, 1280: 0.95 });
    await createStandardCopies(source.photos);

    const report = await fixture.writeReport(source);

    expect(report.byteSize).toBeLessThanOrEqual(MAX_EMAIL_BYTE_SIZE);
  });

  it('makes only 1024 px copies when even those are too large', async () => {
    const source = await createSource(34);
    await createStandardCopies(source.photos);
    const { resizeImage } = fixture.backends.imageResizer;
    resizeImage.mockClear();

    const report = await fixture.writeReport(source);

    expect(await readImageWidths(report)).toEqual(
      Array(PHOTO_COUNT).fill(1024),
    );
    expect(resizeImage).toHaveBeenCalledTimes(PHOTO_COUNT);
  });

  it('uses 2560 px for high detail, above the email limit', async () => {
    const report = await fixture.writeReport(await createSource(6), {
      options: { photoSize: 'high' },
    });

    expect(await readImageWidths(report)).toEqual(
      Array(PHOTO_COUNT).fill(2560),
    );
  });

  it('returns the size of the file', async () => {
    const report = await fixture.writeReport(await createSource(15));

    expect(report.byteSize).toBe((await stat(report.outputPath)).size);
  });

  it('never counts backward when it starts again at a smaller size', async () => {
    const photoNumbers = [];

    await fixture.writeReport(await createSource(22), {
      onProgress: ({ phase, photoNumber }) =>
        phase === 'embedding' && photoNumbers.push(photoNumber),
    });

    expect(photoNumbers.length).toBeGreaterThan(PHOTO_COUNT);
    expect(photoNumbers).toEqual(photoNumbers.toSorted((a, b) => a - b));
  });
});

describe('previewReport', () => {
  it.each([
    [5, 'email'],
    [17, 'email'],
    [25, 'email'],
    [5, 'high'],
  ])(
    'predicts the size from %d MB of copies for %s within 10%%',
    async (megabytes, photoSize) => {
      const source = await createSource(megabytes);
      await createStandardCopies(source.photos);

      const preview = await fixture.previewReport(source, { photoSize });

      const report = await fixture.writeReport(source, {
        options: { photoSize },
      });
      expect(
        Math.abs(preview.estimatedByteSize / report.byteSize - 1),
      ).toBeLessThan(0.1);
    },
  );

  it('extrapolates from the copies that exist', async () => {
    const source = await createSource(10);
    await createStandardCopies(source.photos.slice(0, 2));

    const { estimatedByteSize } = await fixture.previewReport(source);

    expect(estimatedByteSize / 1e6).toBeCloseTo(10, 0);
  });

  it('assumes about 250 KB a photo when no copy exists', async () => {
    const preview = await fixture.previewReport(await createSource(10));

    expect(preview.estimatedByteSize / 1e6).toBeCloseTo(2.5, 0);
  });

  it.each([
    [25, 'email', false],
    [34, 'email', true],
    [34, 'high', false],
  ])(
    'given %d MB of copies for %s, sets isTooLargeForEmail to %s',
    async (megabytes, photoSize, expected) => {
      const source = await createSource(megabytes);
      await createStandardCopies(source.photos.slice(0, 1));

      const preview = await fixture.previewReport(source, { photoSize });

      expect(preview.isTooLargeForEmail).toBe(expected);
    },
  );

  it('counts missing and empty originals as skipped', async () => {
    const source = await fixture.createSource([{}, {}, {}]);
    await rm(fixture.getOriginalPath(source.photos[0]));
    await writeFile(fixture.getOriginalPath(source.photos[1]), '');

    expect(await fixture.previewReport(source)).toMatchObject({
      pages: [{ photo: source.photos[2], baselinePhoto: null }],
      skippedPhotoCount: 2,
    });
  });

  it('resizes and hashes nothing', async () => {
    const { fileSystem, imageResizer } = fixture.backends;
    const source = await createSource(10);
    jest.spyOn(fileSystem, 'computeSha256');

    await fixture.previewReport(source);

    expect(imageResizer.resizeImage).not.toHaveBeenCalled();
    expect(fileSystem.computeSha256).not.toHaveBeenCalled();
  });
});
