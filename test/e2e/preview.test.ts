import type { PhoneDriver } from '../../dev/preview/driver/phoneDriver';
import {
  type Preview,
  startPreview,
} from '../../dev/preview/driver/startPreview';
import { readPdf } from '../support/readPdf';

// The first launch bundles the dependencies and draws the scenes.
const TIMEOUT_MILLISECONDS = 180_000;
const TITLE = 'Blue hatchback handover';

jest.setTimeout(TIMEOUT_MILLISECONDS);

let preview: Preview;
let phone: PhoneDriver;

beforeAll(async () => {
  preview = await startPreview();
});

afterAll(() => preview?.close());

function getButton(name: string | RegExp) {
  return phone.page.getByRole('button', { name, exact: true });
}

async function capturePhoto(buttonName: string, expectedPhotoCount: number) {
  await getButton(buttonName).click();
  await phone.takeShot();
  await phone.page.getByText(`Vehicle · ${expectedPhotoCount} photo`).waitFor();
}

describe('from a fresh install to a shared report', () => {
  const requestUrls: string[] = [];
  let sharedFile;

  beforeAll(async () => {
    phone = await preview.openPhone();
    phone.page.on('request', (request) => requestUrls.push(request.url()));
    await phone.controls.setClock('2027-03-14T09:10:00Z', 'Europe/Berlin');

    await getButton('New inspection').click();
    await phone.page.getByRole('radio', { name: 'Vehicle' }).click();
    await phone.page.getByRole('textbox', { name: 'Title' }).fill(TITLE);
    await getButton('Create').click();

    await capturePhoto('Capture for this tip: Front and hood', 1);
    await capturePhoto('Capture', 2);
    await capturePhoto('Capture', 3);

    await getButton('Generate report').click();
    await phone.page.getByText('4 pages').waitFor();
    await phone.controls.setClock('2027-03-14T09:51:00Z');
    await getButton('Generate').click();
    sharedFile = await phone.saveSharedFile();

    await phone.relaunch();
  });

  afterAll(() => phone.close());

  test('the PDF is named after the title and the local time', () => {
    expect(sharedFile.fileName).toBe(
      'blue-hatchback-handover_20270314-1051.pdf',
    );
  });

  test('the PDF has a cover and one timestamped page for each photo', async () => {
    const { pages } = await readPdf(sharedFile.path);

    const photoPage = {
      text: expect.stringMatching(/2027-03-14 10:1\d:\d\d\s+\+01:00/),
      images: [expect.anything()],
    };
    expect(pages).toMatchObject([
      { text: expect.stringContaining(TITLE) },
      photoPage,
      photoPage,
      photoPage,
    ]);
  });

  test('the report is still listed after a reload', async () => {
    await phone.page.getByRole('tab', { name: 'Reports' }).click();

    const reportCard = getButton(/4 pages/);
    expect(await reportCard.textContent()).toContain(sharedFile.fileName);
  });

  test('the photos and the tip link are still there after a reload', async () => {
    await phone.page.getByRole('tab', { name: 'Inspections' }).click();
    await getButton(/^Blue hatchback handover, Vehicle/).click();
    await getButton('Front and hood, 1 photo, done').waitFor();

    expect(await getButton(/^Photo taken 14 Mar 2027/).count()).toBe(3);
  });

  test('the console has no errors', () => {
    expect(phone.consoleErrors).toEqual([]);
  });

  test("no request leaves the preview's origin", () => {
    const origins = new Set(requestUrls.map((url) => new URL(url).origin));

    expect([...origins]).toEqual([preview.origin]);
  });
});

test('dragging a card to the left reveals a working Delete', async () => {
  phone = await preview.openPhone();
  const { page } = phone;
  await phone.controls.seedInspections(1);
  await phone.relaunch();
  const card = getButton(/^Apartment 1,/);
  const { x, y, width, height } = await card.boundingBox();

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 3, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await page.getByTestId('swipe-delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await page.getByText('No inspections yet').waitFor();

  expect(await card.count()).toBe(0);
});
