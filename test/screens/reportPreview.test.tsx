import { screen } from '@testing-library/react-native';
import { PRESS_DELAY_MILLISECONDS } from '../../src/hooks/useIsPressDelayOver';
import { FakeDevice } from '../fakes/FakeDevice';
import { getReportPages } from '../fakes/scenarios';
import { type InspectionSeed, seedInspection } from '../fakes/seedData';
import { launchOnDetail, openInspection } from '../support/appFlows';
import { advanceTimers, renderApp, runUntilIdle } from '../support/renderApp';
import {
  expectNoText,
  expectTexts,
  getMiniatureTexts,
} from '../support/screenAssertions';
import {
  readStoredPhotos,
  readStoredRecords,
  storePhotos,
} from '../support/storedRecords';
import { getAnnouncements, pressBack } from '../support/systemEvents';
import {
  getButton,
  getRadio,
  getSwitch,
  press,
  pressTwice,
  queryButton,
} from '../support/userActions';

async function launchOnPreview(seed: InspectionSeed = {}): Promise<FakeDevice> {
  const { device } = await launchOnDetail({
    type: 'general',
    photoCount: 3,
    ...seed,
  });
  await press('Generate report');
  return device;
}

/** Two vehicle photos whose tip order is the reverse of their capture order. */
async function launchOnReversedTips(): Promise<FakeDevice> {
  const { device } = await launchOnDetail();
  await press('Capture for this tip: Tire tread');
  device.clock.advanceSeconds(1);
  await press('Capture for this tip: Left side');
  await press('Generate report');
  return device;
}

async function launchOnLargeReport(): Promise<void> {
  const device = new FakeDevice();
  const inspection = seedInspection(device, {
    type: 'general',
    photoCount: 200,
  });
  storePhotos(
    device,
    inspection,
    readStoredPhotos(device, inspection).map((photo) => ({
      ...photo,
      width: 4000,
      height: 3000,
    })),
  );
  await renderApp(device);
  await openInspection();
  await press('Generate report');
}

function expectNoReport(device: FakeDevice): void {
  expect(readStoredRecords(device, 'reports')).toEqual([]);
  expect(
    device.disk
      .listFiles(device.disk.documentsDirectory)
      .filter((path) => path.endsWith('.pdf')),
  ).toEqual([]);
  expect(device.sharedFiles).toEqual([]);
}

describe('the preview', () => {
  test('gives the page count, the expected size and the default options', async () => {
    await launchOnPreview({ type: 'vehicle' });

    expectTexts('4 pages', /^Cover and 3 photos · about \d+ KB$/);
    expect(getSwitch('Include captions')).toBeChecked();
    expect(getRadio('Capture time')).toBeChecked();
    expect(getRadio('Fit for email')).toBeChecked();
  });

  test('the miniatures follow the page order', async () => {
    await launchOnReversedTips();
    const pagesByTime = [
      '2027-03-14 10:42:07 +01:00 Tire tread',
      '2027-03-14 10:42:08 +01:00 Left side',
    ];
    expect(getMiniatureTexts()).toEqual(pagesByTime);

    await press(getRadio('By tip'));

    expect(getMiniatureTexts()).toEqual([...pagesByTime].reverse());
  });

  test('the miniatures follow Include captions', async () => {
    await launchOnPreview({ photoCount: 1, caption: 'Dented corner' });
    expectTexts('Dented corner');

    await press(getSwitch('Include captions'));

    expectNoText('Dented corner');
  });

  test('counts the photos whose files are missing', async () => {
    const { device, photos } = await launchOnDetail({
      type: 'general',
      photoCount: 3,
    });
    device.disk.delete(device.getFilePath(photos[1]!));

    await press('Generate report');

    expectTexts('3 pages', '1 photo will be skipped');
  });

  test('offers only the way back when every file is missing', async () => {
    const { device, photos } = await launchOnDetail({
      type: 'general',
      photoCount: 1,
    });
    device.disk.delete(device.getFilePath(photos[0]!));

    await press('Generate report');
    expectTexts('Every photo file is missing');
    expect(queryButton('Generate')).toBeNull();
    await press('Back to inspection');

    expectTexts('General · 1 photo');
  });

  test('warns beforehand of a report too large for email', async () => {
    await launchOnLargeReport();

    expectTexts('Too large for email', /cloud storage or a messaging app/);
  });
});

describe('Generate', () => {
  test('uses the chosen options', async () => {
    const device = await launchOnReversedTips();
    await press(getRadio('By tip'));
    await press(getSwitch('Include captions'));
    await press(getRadio('High detail'));

    await press('Generate');

    expect(readStoredRecords(device, 'reports')).toMatchObject([
      { order: 'tip', includeCaptions: false, photoSize: 'high' },
    ]);
    expect(getReportPages(device)[1]).toContain('Left side');
  });

  test('ends on the file name and the advice to send it today', async () => {
    await launchOnPreview();

    await press('Generate');

    expectTexts(
      'Report saved',
      'blue-hatchback-handover_20270314-1042.pdf',
      /^Send it today/,
    );
  });

  test('Share opens the sheet again for the same report', async () => {
    const device = await launchOnPreview();
    await press('Generate');

    await press('Share');

    const [first, second] = device.sharedFiles;
    expect(second).toEqual(first);
  });

  test('a share sheet that fails leaves the report saved', async () => {
    const device = await launchOnPreview();
    device.faults.failCall('sharing.shareFile');

    await press('Generate');

    expectTexts('Report saved', "Couldn't share, try again");
  });

  test('a double tap makes one report and one share sheet', async () => {
    const device = await launchOnPreview();

    await pressTwice('Generate');

    expect(readStoredRecords(device, 'reports')).toHaveLength(1);
    expect(device.sharedFiles).toHaveLength(1);
  });
});

describe('while generating', () => {
  test('the count names the photo that is being added', async () => {
    const { device, photos } = await launchOnDetail({
      type: 'general',
      photoCount: 3,
    });
    await press('Generate report');
    device.faults.holdCall(
      ({ name, args: [path] }) =>
        name === 'fileSystem.readBase64' &&
        String(path).endsWith(`${photos[1]!.id}-1600.jpg`),
    );

    await press('Generate');

    expectTexts('Adding photo 2 of 3');
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test.each([
    ['Cancel', () => press('Cancel'), 'Generate'],
    ['the back button', pressBack, 'Generate report'],
  ])(
    '%s stops it and leaves no report',
    async (_name, cancel, nextButtonName) => {
      const device = await launchOnPreview();
      const render = device.faults.holdCall('pdfRenderer.renderPdf');
      await press('Generate');
      expectTexts('Laying out the pages');

      await cancel();
      await advanceTimers(PRESS_DELAY_MILLISECONDS);
      expect(getButton(nextButtonName)).toBeEnabled();
      await runUntilIdle(render.release);

      expectNoReport(device);
    },
  );
});

describe('a failure', () => {
  const REPORT_FAILURE = "Couldn't create report, try again";

  async function failRender(): Promise<FakeDevice> {
    const device = await launchOnPreview();
    device.faults.failCall('pdfRenderer.renderPdf');
    await press('Generate');
    return device;
  }

  test('is shown and announced, and leaves no report', async () => {
    const device = await failRender();

    expectTexts(REPORT_FAILURE);
    expect(getAnnouncements()).toEqual([REPORT_FAILURE]);
    expectNoReport(device);
  });

  test('leaves no temporary file after the next launch', async () => {
    const device = await failRender();

    await renderApp(device);

    expect(device.disk.listFiles(device.disk.temporaryDirectory)).toEqual([]);
  });

  test('can be retried', async () => {
    await failRender();

    await press('Generate');

    expectTexts('Report saved');
  });

  test('follows a render that never settles', async () => {
    const device = await launchOnPreview();
    device.faults.holdCall('pdfRenderer.renderPdf');
    await press('Generate');

    await advanceTimers(60_000);

    expectTexts(REPORT_FAILURE);
  });

  test('for lack of space says how much is needed', async () => {
    const device = await launchOnPreview();
    device.disk.freeByteCount = 1_000_000;

    await press('Generate');

    expectTexts(/^Not enough space\. This report needs [\d.]+ MB free\.$/);
  });
});
