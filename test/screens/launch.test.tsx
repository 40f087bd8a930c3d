import { screen } from '@testing-library/react-native';
import { selectRead } from '../fakes/deviceCalls';
import { FakeDevice } from '../fakes/FakeDevice';
import { seedInspection } from '../fakes/seedData';
import {
  createInspection,
  getInspectionCard,
  launchOnDetail,
  launchWithSeed,
  openInspection,
  queryPhotoCells,
} from '../support/appFlows';
import { takeConsoleOutput } from '../support/failOnConsoleOutput';
import { renderApp, runUntilIdle } from '../support/renderApp';
import { expectNoText, expectTexts } from '../support/screenAssertions';
import { storePhotos } from '../support/storedRecords';
import { leaveAndResumeApp, pressBack } from '../support/systemEvents';
import { getRadio, press, queryDialog } from '../support/userActions';

describe('splash', () => {
  test('stays until the data is loaded', async () => {
    const device = new FakeDevice();
    const read = device.faults.holdCall(selectRead('inspections'));
    await renderApp(device);
    expectNoText('No inspections yet');
    expect(device.countCalls('application.hideSplashScreen')).toBe(0);

    await runUntilIdle(read.release);

    expectTexts('No inspections yet');
    expect(device.countCalls('application.hideSplashScreen')).toBe(1);
  });
});

describe('first use', () => {
  test('the camera opens on the fourth tap, with no typing', async () => {
    const device = await renderApp();

    await press('New inspection');
    await press(getRadio('Vehicle'));
    await press('Create');
    await press('Capture up next: Front and hood');

    expect(device.camera.shotCount).toBe(1);
  });

  test('the permission prompt first appears at the first capture', async () => {
    const device = await renderApp();
    await createInspection('Vehicle');
    expect(device.camera.promptCount).toBe(0);

    await press('Capture');

    expect(device.camera.promptCount).toBe(1);
  });
});

describe('unreadable data', () => {
  const READ_FAILURE = "Some saved data couldn't be read. Nothing was deleted.";

  test('truncated JSON gives an empty list and a toast', async () => {
    const device = new FakeDevice();
    device.storedValues.set('inspections', '[{"id":');

    await renderApp(device);

    expectTexts('No inspections yet', READ_FAILURE);
  });

  test.each([
    ['Try again', () => press('Try again')],
    ['returning to the app', leaveAndResumeApp],
  ])('%s brings back a list that failed to read', async (_name, retry) => {
    const device = new FakeDevice();
    device.faults.failCall(selectRead('inspections'));
    await launchWithSeed({}, device);
    expectTexts("Some data couldn't be read");

    await retry();

    expect(getInspectionCard()).toBeOnTheScreen();
    expectNoText("Some data couldn't be read");
  });

  test('Try again brings back photos that failed to read', async () => {
    const device = new FakeDevice();
    device.faults.failCall(selectRead('photos/'));
    await launchOnDetail({ photoCount: 2 }, device);
    expectTexts("The photos couldn't be read");

    await press('Try again');

    expect(queryPhotoCells()).toHaveLength(2);
  });

  test('an invalid photo record is counted and the others show', async () => {
    const { device, inspection, photos } = await launchWithSeed({
      photoCount: 2,
    });
    storePhotos(device, inspection, [
      photos[0]!,
      { ...photos[1]!, capturedAt: '' },
    ]);
    await renderApp(device);

    await openInspection();

    expectTexts("1 photo can't be shown");
    expect(queryPhotoCells()).toHaveLength(1);
  });

  test('data from a newer version asks for an update and offers no action', async () => {
    const device = new FakeDevice();
    device.storedValues.set('schemaVersion', '2');

    await renderApp(device);

    expectTexts('Update Asfound');
    expect(screen.queryAllByRole('button')).toEqual([]);
    expect(device.countCalls('application.hideSplashScreen')).toBe(1);
  });
});

describe('a kill while the camera is open', () => {
  async function relaunchAfterKill(): Promise<FakeDevice> {
    const { device } = await launchOnDetail({ photoCount: 1 });
    device.faults.killAtCall('camera.takePhoto');
    await press('Capture');
    return renderApp(device);
  }

  test('returns to that inspection and says that the shot was not saved', async () => {
    await relaunchAfterKill();

    expectTexts('Your last shot was not saved', 'Vehicle · 1 photo');
  });

  test('leaves the list one step back', async () => {
    await relaunchAfterKill();

    await press('OK');
    await pressBack();

    expect(getInspectionCard()).toBeOnTheScreen();
  });

  test('is reported only once', async () => {
    await renderApp(await relaunchAfterKill());

    expect(queryDialog()).toBeNull();
  });
});

describe('a remount in the same process', () => {
  test('still saves the shot of the camera that was open', async () => {
    const device = new FakeDevice();
    seedInspection(device);
    const services = device.launch();
    await renderApp(device, services);
    await openInspection();
    const camera = device.faults.holdCall('camera.takePhoto');
    await press('Capture');

    await renderApp(device, services);
    await runUntilIdle(camera.release);

    expectTexts('Saved 14 Mar 2027 10:42:07', '1 photo · 14 Mar 2027');
    expect(queryDialog()).toBeNull();
  });
});

describe('a render that throws', () => {
  async function crashSettingsScreen(): Promise<FakeDevice> {
    const device = new FakeDevice();
    seedInspection(device);
    const services = device.launch();
    services.application.getVersion = () => {
      throw new Error('Injected failure of getVersion');
    };
    await renderApp(device, services);
    await press('Settings');
    expect(takeConsoleOutput()).toContain('Injected failure of getVersion');
    return device;
  }

  test('shows the crash screen and logs the error', async () => {
    const device = await crashSettingsScreen();

    expectTexts('Something went wrong');
    expect(device.loggedErrors).toHaveLength(1);
  });

  test('Try again returns to the list with its data', async () => {
    await crashSettingsScreen();

    await press('Try again');

    expect(getInspectionCard()).toBeOnTheScreen();
  });
});
