import { appendFile, rm } from 'node:fs/promises';
import { createTestJpeg } from '../support/createTestJpeg';
import { setUpReportFixture } from '../support/ReportFixture';

const PAIRED = { options: { layout: 'paired' } };
const AFTER_TIME = {
  capturedAt: '2028-05-20T14:03:55Z',
  utcOffsetMinutes: 120,
};

const fixture = setUpReportFixture();

/** Each of `afterInputs` retakes the earlier photo at its `baselineIndex`. */
async function createFollowUp(beforeInputs, afterInputs) {
  const baseline = await fixture.createSource(beforeInputs);
  return fixture.createSource(
    afterInputs.map(({ baselineIndex, ...fields }) => ({
      ...AFTER_TIME,
      ...fields,
      baselinePhotoId: baseline.photos[baselineIndex]?.id ?? null,
    })),
    { title: 'Maple Street move-out' },
    baseline,
  );
}

function countImages({ photoPages }) {
  return photoPages.map(({ images }) => images.length);
}

describe('a follow-up with two pairs and a new photo', () => {
  const createJpeg = (width, height) => createTestJpeg({ width, height });
  let source;
  let report;

  beforeAll(async () => {
    source = await createFollowUp(
      [
        { jpeg: createJpeg(160, 120), isDamage: true, isClockChanged: true },
        { jpeg: createJpeg(120, 160) },
        {},
      ],
      [
        {
          jpeg: createJpeg(200, 150),
          baselineIndex: 0,
          isDamage: true,
          isClockChanged: true,
        },
        { jpeg: createJpeg(150, 200), baselineIndex: 1, isDamage: true },
        { isDamage: true },
      ],
    );
    report = await fixture.readReport(source, PAIRED);
  });

  it('has a page for each pair and an ordinary page for the new photo', () => {
    expect(countImages(report)).toEqual([2, 2, 1]);
  });

  it.each([
    'Maple Street move-out',
    'Follow-up to Maple Street move-in',
    '2 pairs, 2 newly marked as damage, 1 earlier photo not retaken',
  ])('prints "%s" on the cover', (expected) => {
    expect(report.cover.text).toContain(expected);
  });

  it.each([
    'Before 2027-03-14 10:42:07 +01:00 clock changed Damage',
    'After 2028-05-20 16:03:55 +02:00 clock changed Damage',
    '14 months apart',
  ])('prints "%s" on the pair page', (expected) => {
    expect(report.photoPages[0].text).toContain(expected);
  });

  it('prints the SHA-256 of each half', () => {
    expect(report.photoPages[0].text).toContain(
      `Before: SHA-256 of the original ${source.baseline.photos[0].sha256} ` +
        `After: SHA-256 of the original ${source.photos[0].sha256}`,
    );
  });

  it('puts the earlier landscape photo above the later one', () => {
    const [before, after] = report.photoPages[0].images;

    expect([before.pixelWidth, after.pixelWidth]).toEqual([160, 200]);
    expect(before.bottom).toBeLessThan(after.top);
  });

  it('puts the earlier portrait photo left of the later one', () => {
    const [before, after] = report.photoPages[1].images;

    expect([before.pixelWidth, after.pixelWidth]).toEqual([120, 150]);
    expect(before.right).toBeLessThan(after.left);
  });

  it('has one photo a page in the default layout', async () => {
    expect(countImages(await fixture.readReport(source))).toEqual([1, 1, 1]);
  });
});

it('shows one earlier photo beside each of its retakes', async () => {
  const source = await createFollowUp(
    [{}],
    [{ baselineIndex: 0 }, { baselineIndex: 0 }],
  );

  expect(countImages(await fixture.readReport(source, PAIRED))).toEqual([2, 2]);
});

it.each([
  [
    'file',
    async (source) => {
      await rm(fixture.getOriginalPath(source.baseline.photos[0]));
      return source;
    },
  ],
  ['inspection', async (source) => ({ ...source, baseline: null })],
])('uses an ordinary page when the earlier %s is gone', async (_, remove) => {
  const source = await remove(
    await createFollowUp([{}], [{ baselineIndex: 0 }]),
  );

  const report = await fixture.readReport(source, PAIRED);

  expect(countImages(report)).toEqual([1]);
  expect(report.cover.text).not.toContain('skipped');
});

it('marks a changed earlier file on its own half', async () => {
  const source = await createFollowUp([{}], [{ baselineIndex: 0 }]);
  await appendFile(fixture.getOriginalPath(source.baseline.photos[0]), '\0');

  const { photoPages } = await fixture.readReport(source, PAIRED);

  expect(photoPages[0].text).toMatch(/File changed since capture After/);
});
