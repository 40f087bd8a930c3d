import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { runScenario } from '../../dev/report/runScenario';
import { ScriptedApp } from '../../dev/report/ScriptedApp';
import { DEFAULT_REPORT_OPTIONS } from '../../src/models/report';
import { resolveFileUri } from '../../src/persistence/fileLocations';
import { createTestJpeg } from '../support/createTestJpeg';
import { readPdf } from '../support/readPdf';
import { setUpReportFixture } from '../support/ReportFixture';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');
const BERLIN_TIME = {
  instant: '2027-03-14T09:40:00Z',
  timeZone: 'Europe/Berlin',
};
const PHOTO = { filePath: 'front.jpg', capturedAt: BERLIN_TIME };
const SCENARIO = {
  type: 'vehicle',
  title: 'Blue hatchback handover',
  createdAt: BERLIN_TIME,
  photos: [PHOTO],
  generatedAt: { ...BERLIN_TIME, instant: '2027-03-14T09:51:00Z' },
};

const fixture = setUpReportFixture();

let directory;

beforeEach(async () => {
  directory = fixture.createPath('scenario');
  await mkdir(directory);
  await writeFile(join(directory, 'front.jpg'), await createTestJpeg());
});

async function writeScenario(fields) {
  const path = join(directory, 'scenario.json');
  await writeFile(path, JSON.stringify({ ...SCENARIO, ...fields }));
  return path;
}

function runNpmScript() {
  const command = ['--prefix', PROJECT_DIRECTORY, 'run', '--silent', 'report'];
  return promisify(execFile)(
    'npm',
    [...command, '--', 'scenario.json', 'out'],
    {
      cwd: directory,
    },
  );
}

/** Captures a photo at each `[instant, timeZone]`, and reports from Bogota. */
async function printCaptures(...clockSettings) {
  const scenarioPath = await writeScenario({
    photos: clockSettings.map(([instant, timeZone]) => ({
      ...PHOTO,
      capturedAt: { instant, timeZone },
    })),
    generatedAt: {
      instant: '2027-12-01T00:00:00Z',
      timeZone: 'America/Bogota',
    },
  });
  const { pdfPath } = await runScenario(scenarioPath, directory);
  return (await readPdf(pdfPath)).pages.slice(1).map(({ text }) => text);
}

describe('npm run report', () => {
  it('writes both files beside the caller and prints the PDF last', async () => {
    await writeScenario({});

    const { stdout } = await runNpmScript();

    const fileName = 'blue-hatchback-handover_20270314-1051.pdf';
    expect(await readdir(join(directory, 'out'))).toEqual([
      fileName,
      'report.html',
    ]);
    expect(stdout.endsWith(`${join('out', fileName)}\n`)).toBe(true);
  });

  it('exits with 1 and the cause for invalid JSON', async () => {
    await writeFile(join(directory, 'scenario.json'), '{"type": ');

    await expect(runNpmScript()).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('is not valid JSON'),
    });
  });
});

it.each([
  [
    'Unknown IANA time zone "Mars/Olympus"',
    { createdAt: { ...BERLIN_TIME, timeZone: 'Mars/Olympus' } },
  ],
  [
    'Expected an ISO 8601 time with an offset',
    { createdAt: { ...BERLIN_TIME, instant: '2027-03-14T09:40:00' } },
  ],
  ['"roof" is not a tip', { photos: [{ ...PHOTO, tipId: 'roof' }] }],
  [
    'is not a tip of type "vehicle"',
    { photos: [{ ...PHOTO, tipId: 'house-doors' }] },
  ],
  ['Enter a title', { title: ' ' }],
  ['Use 80 characters or fewer', { title: 'x'.repeat(81) }],
  ['Use 500 characters or fewer', { note: 'x'.repeat(501) }],
  [
    'Use 200 characters or fewer',
    { photos: [{ ...PHOTO, caption: 'x'.repeat(201) }] },
  ],
  ['Add at least one photo first', { photos: [] }],
  ['<=300', { photos: Array(301).fill(PHOTO) }],
  ['Unrecognized key: "notes"', { notes: 'x' }],
  ['no such file', { photos: [{ ...PHOTO, filePath: 'absent.jpg' }] }],
  ['Could not capture', { photos: [{ ...PHOTO, filePath: 'scenario.json' }] }],
])('rejects a scenario with: %s', async (expectedMessage, fields) => {
  const outputDirectory = join(directory, 'out');

  await expect(
    runScenario(await writeScenario(fields), outputDirectory),
  ).rejects.toThrow(expectedMessage);

  expect(existsSync(outputDirectory)).toBe(false);
});

it('prints each time in the zone of its capture', async () => {
  const instant = '2027-03-14T16:00:00Z';

  const pageTexts = await printCaptures(
    [instant, 'America/Sao_Paulo'],
    [instant, 'Asia/Kathmandu'],
    [instant, 'UTC'],
  );

  expect(pageTexts).toEqual([
    expect.stringContaining('2027-03-14 13:00:00 -03:00'),
    expect.stringContaining('2027-03-14 21:45:00 +05:45'),
    expect.stringContaining('2027-03-14 16:00:00 +00:00'),
  ]);
});

it('keeps the true order in the repeated hour of daylight saving', async () => {
  const pageTexts = await printCaptures(
    ['2027-10-31T00:50:00Z', 'Europe/Berlin'],
    ['2027-10-31T01:10:00Z', 'Europe/Berlin'],
  );

  expect(pageTexts).toEqual([
    expect.stringContaining('2027-10-31 02:50:00 +02:00'),
    expect.stringContaining('2027-10-31 02:10:00 +01:00'),
  ]);
  expect(pageTexts.join()).not.toContain('clock changed');
});

it('accepts a time with a space and an offset', async () => {
  const [pageText] = await printCaptures(['2027-03-14 18:00:00+02:00', 'UTC']);

  expect(pageText).toContain('2027-03-14 16:00:00 +00:00');
});

it('marks a photo from before the inspection was created', async () => {
  const [pageText] = await printCaptures(['2027-03-14T09:39:59Z', 'UTC']);

  expect(pageText).toContain('clock changed');
});

it('keeps a report when another of the same minute is deleted', async () => {
  const app = await ScriptedApp.launch(fixture.backends);
  const inspectionId = await app.createInspection(SCENARIO);
  const filePath = join(directory, 'front.jpg');
  await app.capturePhoto(inspectionId, { ...PHOTO, filePath });
  const generateReport = () =>
    app.generateReport(inspectionId, BERLIN_TIME, DEFAULT_REPORT_OPTIONS);
  const firstReport = await generateReport();
  const secondReport = await generateReport();

  await app.stores.reports.deleteReport(firstReport.id);

  const path = resolveFileUri(fixture.backends.fileSystem, secondReport);
  expect((await readPdf(path)).pages).toHaveLength(2);
});
