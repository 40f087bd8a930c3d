import { screen } from '@testing-library/react-native';
import type { Report } from '../../src/models/report';
import type { FakeDevice } from '../fakes/FakeDevice';
import {
  generateReport,
  getLabel,
  launchWithSeed,
  openInspection,
  openTab,
  TITLE,
} from '../support/appFlows';
import { expectTexts } from '../support/screenAssertions';
import { readStoredRecords } from '../support/storedRecords';
import { pressBack } from '../support/systemEvents';
import {
  getButton,
  press,
  pressTwice,
  queryButton,
  queryDialog,
} from '../support/userActions';

const REPORT_CARD = /^Report of /;
const EMPTY_MESSAGE = 'Reports you generate appear here';

/** Stores reports of 2 photos, a minute apart, and opens the Reports tab. */
async function launchOnReports(
  reportCount = 1,
): Promise<{ device: FakeDevice; report: Report }> {
  const { device, inspection } = await launchWithSeed({
    type: 'general',
    photoCount: 2,
  });
  await openInspection(inspection.title);
  for (let index = 0; index < reportCount; index += 1) {
    await generateReport();
    await pressBack();
    device.clock.advanceSeconds(60);
  }
  await pressBack();
  await openTab('Reports');
  device.sharedFiles.length = 0;
  return { device, report: readStoredRecords<Report>(device, 'reports')[0]! };
}

describe('the list', () => {
  test('a card gives the title, pages, size, file name and time', async () => {
    await launchOnReports();

    expectTexts(
      TITLE,
      /^3 pages · \d+ KB$/,
      'blue-hatchback-handover_20270314-1042.pdf',
      'Generated 14 Mar 2027 10:42:09 +01:00',
    );
  });

  test('is newest first', async () => {
    await launchOnReports(2);

    expect(
      screen.getAllByRole('button', { name: REPORT_CARD }).map(getLabel),
    ).toEqual([
      expect.stringContaining('10:43:09'),
      expect.stringContaining('10:42:09'),
    ]);
  });

  test('a report whose file is gone says so and can only be deleted', async () => {
    const { device, report } = await launchOnReports();
    device.disk.delete(device.getFilePath(report));
    await openTab('Inspections');
    await openTab('Reports');

    await press(/^Report of .*File missing/);
    expect(queryButton(/Share|Print/)).toBeNull();
    await press('Delete report');

    expectTexts(EMPTY_MESSAGE);
  });
});

describe('the actions of a report', () => {
  let device: FakeDevice;
  let report: Report;

  beforeEach(async () => {
    ({ device, report } = await launchOnReports());
    await press(REPORT_CARD);
  });

  test.each([
    ['Share', 'sharedFiles'],
    ['Print', 'printedFiles'],
  ] as const)(
    '%s hands over the PDF and closes the dialog',
    async (name, listName) => {
      await press(name);

      expect(device[listName]).toMatchObject([
        { path: device.getFilePath(report) },
      ]);
      expect(queryDialog()).toBeNull();
    },
  );

  test.each([
    ['Share', 'sharing.shareFile', "Couldn't share, try again"],
    ['Print', 'sharing.printFile', "Couldn't print, try again"],
  ] as const)(
    'a failure of %s is shown and keeps the report',
    async (name, callName, message) => {
      device.faults.failCall(callName);

      await press(name);

      expectTexts(message);
      expect(getButton(REPORT_CARD)).toBeOnTheScreen();
    },
  );

  test('a share that never settles does not trap the user', async () => {
    device.faults.holdCall('sharing.shareFile');
    await press('Share');

    await press('Close');
    await press(REPORT_CARD);
    await press('Share');

    expect(device.sharedFiles).toHaveLength(1);
  });

  test('Delete removes the PDF after a confirmation and keeps the photos', async () => {
    await press('Delete');
    expectTexts('Delete this report?');

    await pressTwice('Delete report');

    expectTexts(EMPTY_MESSAGE);
    expect(device.disk.exists(device.getFilePath(report))).toBe(false);
    await openTab('Inspections');
    expectTexts('2 photos · 14 Mar 2027');
  });

  test('cancelling the confirmation keeps the report', async () => {
    await press('Delete');

    await press('Cancel');

    expect(getButton(REPORT_CARD)).toBeOnTheScreen();
  });

  test('the back button closes them and stays on the tab', async () => {
    await pressBack();

    expect(getButton(REPORT_CARD)).toBeOnTheScreen();
  });
});
