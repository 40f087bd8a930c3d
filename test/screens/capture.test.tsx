import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { selectWrite } from '../fakes/deviceCalls';
import type { FakeDevice } from '../fakes/FakeDevice';
import {
  deletePhoto,
  getLabel,
  launchOnDetail,
  launchOnPhoto,
  queryPhotoCells,
} from '../support/appFlows';
import { advanceTimers, runUntilIdle } from '../support/renderApp';
import {
  expectNoText,
  expectTexts,
  SAVE_FAILURE,
} from '../support/screenAssertions';
import {
  getAnnouncements,
  leaveAndResumeApp,
  pressBack,
} from '../support/systemEvents';
import {
  getButton,
  press,
  pressTwice,
  queryButton,
  queryDialog,
} from '../support/userActions';

const SAVED_TOAST = 'Saved 14 Mar 2027 10:42:07';

describe('the toast', () => {
  beforeEach(async () => {
    await launchOnDetail({ type: 'general' });
    await press('Capture');
  });

  test('is announced once', () => {
    expect(getAnnouncements()).toEqual([SAVED_TOAST]);
  });

  test('lets taps pass through', () => {
    const { style } = screen.getByText(SAVED_TOAST).parent!.props;

    expect(StyleSheet.flatten(style).pointerEvents).toBe('none');
  });

  test('goes by itself', async () => {
    expectTexts(SAVED_TOAST);

    await advanceTimers(3000);

    expectNoText(SAVED_TOAST);
  });
});

describe('a shot', () => {
  test('shows Saving… until it is stored', async () => {
    const { device } = await launchOnDetail({ type: 'general' });
    const commit = device.faults.holdCall(selectWrite('photos/'));

    await press('Capture');
    expect(getButton('Saving…')).toBeBusy();
    expectNoText(SAVED_TOAST);
    await runUntilIdle(commit.release);

    expect(getButton('Capture')).not.toBeBusy();
    expect(queryPhotoCells()).toHaveLength(1);
  });

  test.each(['Capture', 'Capture up next: Front and hood'])(
    'a double tap on "%s" opens the camera once',
    async (name) => {
      const { device } = await launchOnDetail();

      await pressTwice(name);

      expect(device.countCalls('camera.takePhoto')).toBe(1);
    },
  );

  test('cancelling changes nothing and says nothing', async () => {
    const { device } = await launchOnDetail();
    device.camera.queueShot('cancelled');

    await press('Capture up next: Front and hood');

    expectTexts('Vehicle · 0 photos', 'Up next · 1 of 16');
    expect(getAnnouncements()).toEqual([]);
  });

  test('a camera error is shown', async () => {
    const { device } = await launchOnDetail({ type: 'general' });
    device.faults.failCall('camera.takePhoto');

    await press('Capture');

    expectTexts("Couldn't take the photo, try again");
  });
});

describe('a shot that fails to save', () => {
  async function failShot(): Promise<FakeDevice> {
    const { device } = await launchOnDetail({ type: 'general' });
    device.faults.failCall(selectWrite('photos/'));
    await press('Capture');
    return device;
  }

  test('Try again saves it with its original time', async () => {
    const device = await failShot();
    expectTexts(SAVE_FAILURE, /you took at 10:42:07 is not saved yet/);
    device.clock.advanceSeconds(90);

    await press('Try again');

    expect(queryPhotoCells().map(getLabel)).toEqual([
      'Photo taken 14 Mar 2027 10:42:07 +01:00',
    ]);
  });

  test('the back button does not discard it', async () => {
    await failShot();

    await pressBack();

    expect(getButton('Discard photo')).toBeOnTheScreen();
  });

  test('a retry that fails keeps it on offer', async () => {
    const device = await failShot();
    device.faults.failCall(selectWrite('photos/'));

    await press('Try again');

    expect(getButton('Try again')).not.toBeBusy();
  });

  test('the dialog stays open while a retry is saving', async () => {
    const device = await failShot();
    device.faults.holdCall(selectWrite('photos/'));

    await press('Try again');

    expect(getButton('Try again')).toBeBusy();
  });

  test('the previous photo\'s "Saved" is gone', async () => {
    const { device } = await launchOnDetail({ type: 'general' });
    await press('Capture');
    device.faults.failCall('fileSystem.copyFile');

    await press('Capture');

    expectNoText(/^Saved /);
  });

  test('Discard photo leaves no photo and no file', async () => {
    const device = await failShot();

    await press('Discard photo');

    expectTexts('No photos yet');
    expect(device.disk.listFiles()).toEqual([]);
  });
});

describe('camera permission', () => {
  async function denyPrompt(): Promise<FakeDevice> {
    const { device } = await launchOnDetail({ type: 'general' });
    device.camera.promptAnswer = 'denied';
    await press('Capture');
    return device;
  }

  test('Capture stays blocked after Not now', async () => {
    const device = await denyPrompt();

    await press('Not now');
    await press('Capture');

    expectTexts('Allow the camera');
    expect(device.countCalls('camera.takePhoto')).toBe(0);
  });

  test('the back button closes the panel and stays on the inspection', async () => {
    await denyPrompt();

    await pressBack();

    expect(queryDialog()).toBeNull();
    expectTexts('General · 0 photos');
  });

  test('returning with it granted closes the panel, and Capture works', async () => {
    const device = await denyPrompt();
    await press('Open settings');
    device.camera.permission = 'granted';

    await leaveAndResumeApp();
    await press('Capture');

    expectTexts(SAVED_TOAST);
  });

  test('returning with it still denied keeps the panel', async () => {
    await denyPrompt();
    await press('Open settings');

    await leaveAndResumeApp();

    expectTexts('Allow the camera');
  });
});

describe('other blockers', () => {
  test('a phone without a camera gets a message', async () => {
    const { device } = await launchOnDetail({ type: 'general' });
    device.camera.permission = 'unavailable';

    await press('Capture');

    expectTexts('No camera available');
  });

  test('under 50 MB, a warning replaces the camera', async () => {
    const { device } = await launchOnDetail({ type: 'general' });
    device.disk.freeByteCount = 49_999_999;

    await press('Capture');

    expectTexts('Storage is almost full', /Less than 50 MB is free/);
    expect(device.countCalls('camera.takePhoto')).toBe(0);
  });

  test('the 300th photo disables every capture, with a message', async () => {
    await launchOnDetail({ photoCount: 299 });

    await press('Capture');

    expectTexts('This inspection is full at 300 photos');
    expect(getButton('Capture')).toBeDisabled();
    expect(queryButton(/^Capture .|^One more|marker/)).toBeNull();
  });

  test('deleting one of 300 photos enables Capture again', async () => {
    await launchOnPhoto({ type: 'general', photoCount: 300 });

    await deletePhoto();
    await pressBack();

    expect(getButton('Capture')).toBeEnabled();
  });
});
