import { readFile, rm, writeFile } from 'node:fs/promises';
import { COPY_SIZES } from '../../src/models/resizedCopy';
import { NoReadablePhotosError } from '../../src/report/reportErrors';
import {
  createNoiseJpeg,
  createTestJpeg,
  truncateJpeg,
  UPRIGHT_QUADRANTS,
} from '../support/createTestJpeg';
import { getAspectRatio, getQuadrantNames } from '../support/readPdf';
import { setUpReportFixture } from '../support/ReportFixture';

const fixture = setUpReportFixture();

async function truncateFile(path) {
  await writeFile(path, truncateJpeg(await readFile(path)));
}

it.each([
  ['missing', (path) => rm(path)],
  ['empty', (path) => writeFile(path, '')],
  ['not a JPEG', (path) => writeFile(path, 'plain text')],
  ['truncated and undecodable', truncateFile],
])('skips and counts an original that is %s', async (_, damageFile) => {
  const source = await fixture.createSource([{ jpeg: createNoiseJpeg() }, {}]);
  await damageFile(fixture.getOriginalPath(source.photos[0]));

  const { cover, photoPages } = await fixture.readReport(source);

  expect(cover.text).toContain('1 photo skipped');
  expect(photoPages).toHaveLength(1);
  expect(photoPages[0].text).toContain(source.photos[1].sha256);
});

it('counts a photo whose record is unreadable as skipped', async () => {
  const source = await fixture.createSource([{}, {}, {}]);

  const { cover } = await fixture.readReport({
    ...source,
    photos: source.photos.slice(2),
  });

  expect(cover.text).toContain('2 photos skipped');
});

it('rejects when no original is readable', async () => {
  const source = await fixture.createSource([{}, {}]);
  await rm(fixture.getOriginalPath(source.photos[0]));
  await writeFile(fixture.getOriginalPath(source.photos[1]), 'plain text');

  await expect(fixture.writeReport(source)).rejects.toThrow(
    NoReadablePhotosError,
  );
});

it('rejects, and skips nothing, when an original cannot be hashed', async () => {
  const source = await fixture.createSource([{}, {}]);
  jest
    .spyOn(fixture.backends.fileSystem, 'computeSha256')
    .mockRejectedValueOnce(new Error('EIO'));

  await expect(fixture.writeReport(source)).rejects.toThrow('EIO');
});

it('rebuilds a truncated cached copy', async () => {
  const source = await fixture.createSource([{}]);
  await truncateFile(
    await fixture.resizedCopies.getCopyPath(
      source.photos[0],
      COPY_SIZES.standard,
    ),
  );

  const { photoPages } = await fixture.readReport(source);

  expect(getQuadrantNames(photoPages[0].images[0])).toEqual(UPRIGHT_QUADRANTS);
});

describe('an original that was replaced', () => {
  let copyPath;
  let cachedBytes;
  let report;

  beforeAll(async () => {
    const source = await fixture.createSource([{}, {}]);
    const [photo] = source.photos;
    copyPath = await fixture.resizedCopies.getCopyPath(
      photo,
      COPY_SIZES.standard,
    );
    cachedBytes = await readFile(copyPath);
    await writeFile(
      fixture.getOriginalPath(photo),
      await createTestJpeg({ width: 100, height: 200 }),
    );
    report = await fixture.readReport(source);
  });

  it('is marked on its page alone', () => {
    expect(
      report.pages.map(({ text }) =>
        text.includes('File changed since capture'),
      ),
    ).toEqual([false, true, false]);
  });

  it('is listed on the cover', () => {
    expect(report.cover.text).toMatch(/no longer matches .* \(page 2\)/);
  });

  it('is printed as it is now', () => {
    expect(getAspectRatio(report.photoPages[0].images[0])).toBeCloseTo(0.5);
  });

  it('does not replace the cached copy', async () => {
    expect(await readFile(copyPath)).toEqual(cachedBytes);
  });

  it('leaves no temporary file', async () => {
    expect(await fixture.listTemporaryFiles()).toEqual([]);
  });
});
