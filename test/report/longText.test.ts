import { createTestJpeg } from '../support/createTestJpeg';
import { findLayoutFaults } from '../support/readPdf';
import { setUpReportFixture } from '../support/ReportFixture';

const LANDSCAPE = { width: 160, height: 120 };
const PORTRAIT = { width: 120, height: 160 };

const fixture = setUpReportFixture();

function repeatToLength(unit, length) {
  return [...unit.repeat(length)].slice(0, length).join('');
}

async function printCaption(caption) {
  const source = await fixture.createSource([{ caption }]);
  return (await fixture.readReport(source)).photoPages[0];
}

it('prints every word of a caption in four scripts', async () => {
  const { text } = await printCaption('Царапина 水漏れ خدش <5 cm & wet');

  // PDF.js returns right-to-left runs in visual order, with mirrored brackets.
  expect(text).toMatch(/Царапина 水漏れ .*cm & wet/);
  expect(text).toMatch(/[<>]5|5[<>]/);
  expect([...text]).toEqual(expect.arrayContaining([...'خدش']));
});

it('prints a caption of markup as text', async () => {
  const caption = '</bdi></section><img src="x"><script>1</script> &amp; <!--';

  expect((await printCaption(caption)).text).toContain(caption);
});

it('prints markup in the inspection text as text', async () => {
  const markup = '</title><style>*{display:none}</style>';
  const source = await fixture.createSource([{}], {
    title: `a${markup}`,
    locationLabel: `b${markup}`,
    note: `c${markup}`,
  });

  const { cover } = await fixture.readReport(source);

  expect(cover.text.replaceAll(' ', '').split(markup)).toHaveLength(4);
});

it('collapses a note of 250 lines into a paragraph', async () => {
  const lines = Array.from({ length: 250 }, (_, index) => index % 10);
  const source = await fixture.createSource([{}], { note: lines.join('\n') });

  const { cover } = await fixture.readReport(source);

  expect(cover.text).toContain(lines.join(' '));
  expect(findLayoutFaults(cover)).toEqual([]);
});

describe.each([
  ['W', 'US'],
  ['W', 'DE'],
  ['漢', 'DE'],
  ['🚗', 'US'],
  ['🚗', 'DE'],
  ['ЖЖЖЖЖЖЖЖЖЖ ', 'US'],
])('with every field full of "%s" in region %s', (unit, countryCode) => {
  const [character] = unit;
  const countCharacters = (text) => text.split(character).length - 1;
  const fields = {
    title: repeatToLength(unit, 80),
    locationLabel: repeatToLength(unit, 120),
    note: repeatToLength(unit, 500),
  };
  const caption = repeatToLength(unit, 200);
  let report;

  /** Every optional line and badge appears, on every kind of page. */
  beforeAll(async () => {
    const createInput = (jpegOptions, tipId, baselinePhoto) => ({
      jpeg: createTestJpeg(jpegOptions),
      caption,
      tipId,
      isDamage: true,
      isClockChanged: true,
      sha256: '0'.repeat(64),
      baselinePhotoId: baselinePhoto?.id ?? null,
    });
    const baseline = await fixture.createSource(
      [
        createInput(LANDSCAPE, 'house-other-appliances'),
        createInput(PORTRAIT, 'house-other-appliances'),
      ],
      fields,
    );
    const source = await fixture.createSource(
      [
        createInput(LANDSCAPE, 'house-baseboards', baseline.photos[0]),
        createInput(PORTRAIT, 'house-baseboards', baseline.photos[1]),
        createInput(PORTRAIT, 'house-baseboards'),
        ...Array(19).fill({ ...createInput(LANDSCAPE, null), caption: null }),
      ],
      fields,
      baseline,
    );
    source.inspection.photoIds.push('unreadable-record');
    report = await fixture.readReport(source, {
      countryCode,
      options: { layout: 'paired' },
    });
  });

  it('prints all of the text on a one-page cover', () => {
    const { title, locationLabel, note } = fields;

    expect(
      countCharacters(report.cover.text.replace(/Wall|What|Wind/g, '')),
    ).toBe(countCharacters(title + title + locationLabel + note));
  });

  it('prints each whole caption', () => {
    const captionCounts = report.photoPages.slice(0, 3).map(({ textBoxes }) => {
      const bodyText = textBoxes
        .filter(({ top }) => top > 60)
        .map(({ text }) => text.replace('Washer', ''))
        .join('');
      return countCharacters(bodyText) / countCharacters(caption);
    });

    expect(captionCounts).toEqual([2, 2, 1]);
  });

  it.each([1, 1.07])('overlaps nothing at a text scale of %d', (textScale) => {
    expect(
      report.pages.flatMap((page) => findLayoutFaults(page, textScale)),
    ).toEqual([]);
  });
});
