import { readFile } from 'node:fs/promises';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import {
  CAMERA_MODEL,
  createTestJpeg,
  UPRIGHT_QUADRANTS,
} from '../support/createTestJpeg';
import { getAspectRatio, getQuadrantNames } from '../support/readPdf';
import { setUpReportFixture } from '../support/ReportFixture';

const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];
const MARGIN_POINTS = 42;

const fixture = setUpReportFixture();

beforeEach(() => {
  fixture.useBlankRenderer();
});

async function embedJpegs(jpegOptionsList) {
  const source = await fixture.createSource(
    jpegOptionsList.map((options) => ({ jpeg: createTestJpeg(options) })),
  );
  const report = await fixture.readReport(source);
  return { ...report, images: report.pages.flatMap(({ images }) => images) };
}

function useUprightResizer() {
  jest
    .spyOn(fixture.backends.imageResizer, 'resizeImage')
    .mockImplementation(async ({ sourcePath }) =>
      fixture.writeTemporaryFile(
        await sharp(sourcePath).autoOrient().toBuffer(),
      ),
    );
}

it.each([
  ['keeps the EXIF orientation, as on Android', () => {}],
  ['writes upright pixels, as on iOS', useUprightResizer],
])(
  'draws all eight orientations upright when the resizer %s',
  async (_, setUpResizer) => {
    setUpResizer();

    const { images } = await embedJpegs(
      ORIENTATIONS.map((orientation) => ({ orientation })),
    );

    expect(images.map(getQuadrantNames)).toEqual(
      ORIENTATIONS.map(() => UPRIGHT_QUADRANTS),
    );
    expect(images.map(getAspectRatio)).toEqual(
      ORIENTATIONS.map(() => expect.closeTo(4 / 3)),
    );
  },
);

it('draws a 3:1 panorama undistorted from margin to margin', async () => {
  const { images } = await embedJpegs([{ width: 3000, height: 1000 }]);

  expect(getAspectRatio(images[0])).toBeCloseTo(3);
  expect(images[0].left).toBeCloseTo(MARGIN_POINTS);
  expect(images[0].right).toBeCloseTo(612 - MARGIN_POINTS);
});

it('gives a portrait photo at least 70% of the page height', async () => {
  const { images } = await embedJpegs([{ width: 300, height: 400 }]);

  expect(images[0].bottom - images[0].top).toBeGreaterThan(0.7 * 792);
});

describe.each([
  ['a resized copy', () => {}],
  [
    'the original, after its resize failed',
    () =>
      jest
        .spyOn(fixture.backends.imageResizer, 'resizeImage')
        .mockRejectedValue(new Error('Out of memory')),
  ],
])('from %s', (_, setUpResizer) => {
  beforeEach(() => {
    setUpResizer();
  });

  it('does not invert a CMYK JPEG', async () => {
    const { images } = await embedJpegs([{ colorSpace: 'cmyk' }]);

    expect(getQuadrantNames(images[0])[0]).toBe('red');
  });

  it('draws a progressive JPEG in its colors', async () => {
    const { images } = await embedJpegs([{ isProgressive: true }]);

    expect(getQuadrantNames(images[0])).toEqual(UPRIGHT_QUADRANTS);
  });

  it('draws a grayscale JPEG in its grays', async () => {
    const { images } = await embedJpegs([{ colorSpace: 'b-w' }]);

    const [red, green, blue, yellow] = images[0].quadrantColors.map(
      ([gray]) => gray,
    );
    expect([blue < red, red < green, green < yellow]).not.toContain(false);
  });

  it('passes no EXIF to the PDF', async () => {
    const { outputPath } = await embedJpegs([{ orientation: 6 }]);

    const bytes = await readFile(outputPath);
    expect(bytes.includes('Exif')).toBe(false);
    expect(bytes.includes(CAMERA_MODEL)).toBe(false);
  });
});

it('embeds a GPS-tagged 12 MP original upright at 1600 px', async () => {
  const { images, outputPath } = await embedJpegs([
    { width: 3024, height: 4032, orientation: 6, hasGps: true },
  ]);

  expect(images[0]).toMatchObject({ pixelWidth: 1600, pixelHeight: 1200 });
  expect(getQuadrantNames(images[0])).toEqual(UPRIGHT_QUADRANTS);
  expect((await readFile(outputPath)).includes('Exif')).toBe(false);
});

it('positions photos from the top edge of a page of another height', async () => {
  const [expectedImage] = (await embedJpegs([{}])).images;
  fixture.useBlankRenderer().mockImplementation(async () => {
    const pdf = await PDFDocument.create();
    pdf.addPage().setMediaBox(0, 20, 612, 796);
    pdf.addPage().setMediaBox(0, 20, 612, 796);
    return fixture.writeTemporaryFile(await pdf.save());
  });

  const [image] = (await embedJpegs([{}])).images;

  expect(image.top).toBeCloseTo(expectedImage.top);
});

it('draws each page its own photo when pages share their resources', async () => {
  fixture.useBlankRenderer().mockImplementation(async () => {
    const pdf = await PDFDocument.create();
    const resources = pdf.context.register(pdf.context.obj({}));
    for (let index = 0; index < 3; index += 1) {
      pdf.addPage([612, 792]).node.set(PDFName.Resources, resources);
    }
    return fixture.writeTemporaryFile(await pdf.save());
  });

  const { images } = await embedJpegs([{ width: 100 }, { width: 200 }]);

  expect(images.map(({ pixelWidth }) => pixelWidth)).toEqual([100, 200]);
});

it('lists every object at its true byte offset', async () => {
  const { outputPath } = await embedJpegs([{}, {}, {}]);

  const text = await readFile(outputPath, 'latin1');
  const tableOffset = Number(/startxref\n(\d+)\n%%EOF\n$/.exec(text)[1]);
  const entries = [
    ...text.slice(tableOffset).matchAll(/^(\d+) 1\n(\d{10}) 00000 n $/gm),
  ];
  expect(text.startsWith('xref\n', tableOffset)).toBe(true);
  expect(
    entries.map(([, objectNumber, offset]) =>
      text.startsWith(`${objectNumber} 0 obj`, Number(offset)),
    ),
  ).toEqual(Array(6).fill(true));
});
