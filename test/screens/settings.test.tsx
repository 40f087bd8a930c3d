import { PRESS_DELAY_MILLISECONDS } from '../../src/hooks/useIsPressDelayOver';
import type { FakeDevice } from '../fakes/FakeDevice';
import { generateReport, launchOnDetail, openTab } from '../support/appFlows';
import { advanceTimers, renderApp } from '../support/renderApp';
import { expectTexts, SAVE_FAILURE } from '../support/screenAssertions';
import {
  enterText,
  getButton,
  getRadio,
  getSwitch,
  press,
} from '../support/userActions';

describe('the options', () => {
  let device: FakeDevice;

  beforeEach(async () => {
    device = await renderApp();
    await press('Settings');
  });

  test('start at 24 h with the offset, beside the privacy statement', () => {
    expect(getRadio('24 h')).toBeChecked();
    expect(getSwitch('Show UTC offset')).toBeChecked();
    expectTexts('14 Mar 2027 10:42:07 +01:00', 'All data stays on this device');
  });

  test('12 h changes the example', async () => {
    await press(getRadio('12 h'));

    expectTexts('14 Mar 2027 10:42:07 AM +01:00');
  });

  test('turning the offset off changes the example', async () => {
    await press(getSwitch('Show UTC offset'));

    expectTexts('14 Mar 2027 10:42:07');
  });

  test('the example follows the clock', async () => {
    device.clock.advanceSeconds(1);

    await advanceTimers(1000);

    expectTexts('14 Mar 2027 10:42:08 +01:00');
  });

  test('a change that fails to save is not shown as made', async () => {
    device.faults.failCall('storage.multiSet');

    await press(getRadio('12 h'));

    expectTexts(SAVE_FAILURE);
    expect(getRadio('24 h')).toBeChecked();
  });
});

describe('with stored data', () => {
  const CONFIRMATION_LABEL = 'Type DELETE to confirm';
  let device: FakeDevice;

  beforeEach(async () => {
    ({ device } = await launchOnDetail({ type: 'general', photoCount: 2 }));
    await generateReport();
    await press('View reports');
    await press('Settings');
  });

  async function deleteAllData(): Promise<void> {
    await press('Delete all data');
    await enterText(CONFIRMATION_LABEL, 'DELETE');
    await press('Delete everything');
  }

  test('Storage used gives the counts and the size', () => {
    expectTexts('2 photos · 1 report', /^[1-9]\d* KB$/);
  });

  test('Delete all data stays disabled until DELETE is typed', async () => {
    await press('Delete all data');
    await advanceTimers(PRESS_DELAY_MILLISECONDS);
    expect(getButton('Delete everything')).toBeDisabled();

    await enterText(CONFIRMATION_LABEL, 'DELET');
    expect(getButton('Delete everything')).toBeDisabled();

    await enterText(CONFIRMATION_LABEL, 'DELETE');
    expect(getButton('Delete everything')).toBeEnabled();
  });

  test('Delete all data returns to the first-launch state', async () => {
    await deleteAllData();

    expectTexts('No inspections yet', 'All data deleted');
    await openTab('Reports');
    expectTexts('Reports you generate appear here');
    expect(device.disk.listFiles()).toEqual([]);
  });

  test('a failed Delete all data says so and keeps everything', async () => {
    device.faults.failCall('storage.multiSet');

    await deleteAllData();

    expectTexts(SAVE_FAILURE, '2 photos · 1 report');
  });
});
