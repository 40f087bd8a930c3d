import { createTestJpeg } from '../support/createTestJpeg';
import { setUpReportFixture } from '../support/ReportFixture';

const fixture = setUpReportFixture();

function listCaptions({ photoPages }) {
  return photoPages.map(({ text }) => /caption-(\w+)/.exec(text)?.[1]);
}

describe('a report of three photos', () => {
  let source;
  let report;

  beforeAll(async () => {
    source = await fixture.createSource(
      [
        { tipId: 'house-faucets', caption: 'Drips when off', isDamage: true },
        { tipId: 'house-faucets', isClockChanged: true },
        {},
      ],
      {
        title: 'Café Müller 東京',
        locationLabel: '14 Maple Street',
        note: 'Keys handed over.',
        status: 'finalized',
        finalizedAt: '2027-03-14T12:00:00Z',
        finalizedUtcOffsetMinutes: -300,
      },
    );
    report = await fixture.readReport(source);
  });

  it('has a cover and a page for each photo', () => {
    expect(report.pageCount).toBe(4);
    expect(report.pages.map(({ images }) => images.length)).toEqual([
      0, 1, 1, 1,
    ]);
  });

  it('has the inspection title as its document title', () => {
    expect(report.title).toBe('Café Müller 東京');
  });

  it.each([
    'Café Müller 東京',
    'House/Apartment · 14 Maple Street',
    'Photos 3, of which 1 marked as damage (page 2)',
    'Created 2027-03-14 10:40:00 +01:00',
    'Photos taken 2027-03-14 10:42:07 +01:00 to 2027-03-14 10:44:07 +01:00',
    'Finalized 2027-03-14 07:00:00 -05:00',
    'Generated 2027-03-14 19:00:00 +01:00',
    'Note Keys handed over.',
    'Faucets and plumbing 1 of 3 tips 2 photos',
    'Other photos 1 photo',
    'Documented by: name, signature, date',
    'Acknowledged by: name, signature, date',
    'Page 1 of 4',
  ])('prints "%s" on the cover', (expected) => {
    expect(report.cover.text).toContain(expected);
  });

  it.each([
    '2027-03-14 10:42:07 +01:00',
    'Faucets and plumbing · Faucet leaks and drips',
    'Drips when off',
    'Photo 1 of 3',
    'Page 2 of 4',
    'Times come from the device clock',
  ])('prints "%s" on the photo page', (expected) => {
    expect(report.photoPages[0].text).toContain(expected);
  });

  it('prints the SHA-256 of the original', () => {
    expect(report.photoPages[0].text).toContain(source.photos[0].sha256);
  });

  it.each([
    ['Damage', [true, false, false]],
    ['clock changed', [false, true, false]],
  ])('prints "%s" only where it applies', (badge, expected) => {
    expect(report.photoPages.map(({ text }) => text.includes(badge))).toEqual(
      expected,
    );
  });
});

it('leaves out captions when the option is off', async () => {
  const source = await fixture.createSource([{ caption: 'caption-a' }]);

  const report = await fixture.readReport(source, {
    options: { includeCaptions: false },
  });

  expect(listCaptions(report)).toEqual([undefined]);
});

it('leaves out every offset when the setting is off', async () => {
  const source = await fixture.createSource([{}]);

  const { pages } = await fixture.readReport(source, { showOffset: false });

  expect(pages[1].text).toContain('2027-03-14 10:42:07');
  expect(pages.map(({ text }) => text).join()).not.toContain('+01:00');
});

it.each([
  ['time', ['d', 'a', 'b', 'c']],
  ['tip', ['d', 'c', 'b', 'a']],
])('orders the pages by %s', async (order, expected) => {
  const capturedAt = '2027-03-14T10:00:00Z';
  const source = await fixture.createSource([
    { caption: 'caption-a', capturedAt },
    { caption: 'caption-b', capturedAt, tipId: 'house-doors' },
    { caption: 'caption-c', capturedAt, tipId: 'house-ceilings' },
    { caption: 'caption-d', tipId: 'house-ceilings' },
  ]);

  const report = await fixture.readReport(source, { options: { order } });

  expect(listCaptions(report)).toEqual(expected);
});

it.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['DE', 595, 842],
])('uses the paper of region %s', async (countryCode, width, height) => {
  const source = await fixture.createSource([{}]);

  const { cover } = await fixture.readReport(source, { countryCode });

  expect(Math.abs(cover.width - width)).toBeLessThan(1.5);
  expect(Math.abs(cover.height - height)).toBeLessThan(1.5);
});

it('lists the first 20 damage pages and counts the rest', async () => {
  const source = await fixture.createSource(Array(23).fill({ isDamage: true }));

  const { cover } = await fixture.readReport(source);

  expect(cover.text).toMatch(
    /23 marked as damage \(pages 2, 3, [\d, ]+ 21 and 3 more\)/,
  );
});

it.each([61, 300])(
  'gives each of %i photos its own page and image',
  async (photoCount) => {
    const widths = Array.from({ length: photoCount }, (_, index) => 16 + index);
    const source = await fixture.createSource(
      widths.map((width) => ({ jpeg: createTestJpeg({ width, height: 16 }) })),
    );

    const { photoPages } = await fixture.readReport(source);

    expect(
      photoPages.map(({ images, text }) => [
        images.map(({ pixelWidth }) => pixelWidth),
        /[0-9a-f]{64}/.exec(text)[0],
      ]),
    ).toEqual(source.photos.map(({ width, sha256 }) => [[width], sha256]));
  },
);
