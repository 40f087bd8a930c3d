import { generateReport, launchOnDetail, openTab } from '../support/appFlows';
import {
  expectNoText,
  expectTexts,
  SAVE_FAILURE,
} from '../support/screenAssertions';
import { readStoredRecords } from '../support/storedRecords';
import { pressBack } from '../support/systemEvents';
import { press, pressImmediately } from '../support/userActions';

const SEED = { type: 'general', photoCount: 1 } as const;

describe('the second tap of a double tap', () => {
  test('does not confirm the deletion of an inspection', async () => {
    const { device } = await launchOnDetail(SEED);
    await press('Delete this inspection');

    await pressImmediately('Delete inspection');

    expect(readStoredRecords(device, 'inspections')).toHaveLength(1);
  });

  test('does not confirm the deletion of a report', async () => {
    const { device } = await launchOnDetail(SEED);
    await generateReport();
    await pressBack();
    await pressBack();
    await openTab('Reports');
    await press(/^Report of /);
    await press('Delete');

    await pressImmediately('Delete report');

    expect(readStoredRecords(device, 'reports')).toHaveLength(1);
  });

  test('does not discard a shot that failed to save', async () => {
    const { device } = await launchOnDetail(SEED);
    device.faults.failCall('fileSystem.copyFile');
    await press('Capture');

    await pressImmediately('Discard photo');

    expectTexts(SAVE_FAILURE);
  });

  test('does not skip the report options', async () => {
    await launchOnDetail(SEED);
    await press('Generate report');

    await pressImmediately('Generate');

    expectNoText('Report saved');
  });

  test('does not cancel the report', async () => {
    const { device } = await launchOnDetail(SEED);
    device.faults.holdCall('pdfRenderer.renderPdf');
    await generateReport();

    await pressImmediately('Cancel');

    expectTexts('Laying out the pages');
  });
});
