import { screen, within } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';
import {
  deletePhoto,
  finalizeInspection,
  launchOnDetail,
  launchOnPhoto,
  type OpenedInspection,
  openPhoto,
  queryPhotoCells,
} from '../support/appFlows';
import {
  expectZoom,
  layOutPhoto,
  performGesture,
  swipe,
} from '../support/gestures';
import { advanceTimers, runUntilIdle } from '../support/renderApp';
import {
  expectTexts,
  getHeaderTitle,
  getImages,
  SAVE_FAILURE,
} from '../support/screenAssertions';
import { readStoredPhotos } from '../support/storedRecords';
import { pressBack, setAppState } from '../support/systemEvents';
import {
  blurField,
  enterText,
  getField,
  getRadio,
  getSwitch,
  performAccessibilityAction,
  press,
  pressTwice,
  queryButton,
  queryDialog,
  withinTopLayer,
} from '../support/userActions';

const CAPTION = 'Chip above the badge';

function getPager(): TestInstance {
  return screen.getByRole('slider');
}

function getWholePhoto(): TestInstance {
  return screen.getByRole('img', { name: 'Whole photo' });
}

function readCaptions({
  device,
  inspection,
}: OpenedInspection): (string | null)[] {
  return readStoredPhotos(device, inspection).map(({ caption }) => caption);
}

function launchOnPhotos(photoCount: number): Promise<OpenedInspection> {
  return launchOnPhoto({ type: 'general', photoCount });
}

test('the tapped photo is shown whole, from its original', async () => {
  const { device, photos } = await launchOnDetail({
    type: 'general',
    photoCount: 3,
  });

  await openPhoto(1);

  expect(getHeaderTitle()).toBe('2 of 3');
  expect(getImages(getWholePhoto()).at(-1)!.props).toMatchObject({
    source: { uri: `file://${device.getFilePath(photos[1]!)}` },
    resizeMode: 'contain',
  });
});

test('a photo whose file is gone keeps its time and cannot be shared', async () => {
  const { device, photos } = await launchOnDetail({
    type: 'general',
    photoCount: 1,
  });
  device.disk.delete(device.getFilePath(photos[0]!));

  await openPhoto(0);

  expectTexts('File missing', "This photo's file is gone", '10:42:08');
  expect(queryButton('Share original')).toBeNull();
});

describe('paging', () => {
  beforeEach(() => launchOnPhotos(3));

  test('swipes move to the next photo and back', async () => {
    await swipe(getPager(), -200);
    expectTexts('10:42:09');

    await swipe(getPager(), 200);
    expectTexts('10:42:08');
  });

  test.each([
    ['a short, slow drag stays', -40, 0, '1 of 3'],
    ['a short, fast flick turns the page', -40, -900, '2 of 3'],
    ['a swipe before the first photo stays', 200, 0, '1 of 3'],
  ])('%s', async (_name, translationX, velocityX, title) => {
    await swipe(getPager(), translationX, velocityX);

    expect(getHeaderTitle()).toBe(title);
  });

  test('a screen reader turns pages with its adjust actions', async () => {
    for (const actionName of [
      'increment',
      'increment',
      'increment',
      'decrement',
    ]) {
      await performAccessibilityAction(getPager(), actionName);
    }

    expect(getPager()).toHaveAccessibilityValue({ text: '2 of 3' });
  });
});

describe('zoom', () => {
  const CENTER = { x: 200, y: 150 };
  let viewport: TestInstance;
  let content: TestInstance;

  beforeEach(async () => {
    await launchOnPhotos(2);
    ({ viewport, content } = await layOutPhoto(getWholePhoto()));
  });

  test('a double tap zooms in on its point', async () => {
    await performGesture(viewport, 'Tap', { x: 100, y: 150 });

    expectZoom(content, { scale: 2.5, x: 150 });
  });

  test('a second double tap zooms out', async () => {
    await performGesture(viewport, 'Tap', CENTER);

    await performGesture(viewport, 'Tap', CENTER);

    expectZoom(content, { scale: 1 });
  });

  test('a pinch scales the photo', async () => {
    const focus = { focalX: CENTER.x, focalY: CENTER.y };

    await performGesture(
      viewport,
      'Pinch',
      { ...focus, scale: 1 },
      { ...focus, scale: 3 },
    );

    expectZoom(content, { scale: 3 });
  });

  test('a drag moves the photo only while it is zoomed', async () => {
    await swipe(viewport, -50);
    expectZoom(content, { scale: 1 });
    await performGesture(viewport, 'Tap', CENTER);

    await swipe(viewport, -50);

    expectZoom(content, { scale: 2.5, x: -50 });
  });

  test('turning the page resets it', async () => {
    await performGesture(viewport, 'Tap', CENTER);

    await performAccessibilityAction(getPager(), 'increment');
    await advanceTimers(100);

    expectZoom(content, { scale: 1 });
  });
});

describe('the caption', () => {
  test.each([
    ['leaving the field', () => blurField('Caption')],
    ['turning the page', () => swipe(getPager(), -200)],
    ['leaving the screen', pressBack],
    ['leaving the app', () => setAppState('background')],
  ])('is saved to its own photo on %s', async (_name, leave) => {
    const opened = await launchOnPhotos(2);
    await enterText('Caption', CAPTION);

    await leave();

    expect(readCaptions(opened)).toEqual([CAPTION, null]);
  });

  test('does not hold the user on the screen while it saves', async () => {
    await launchOnPhotos(1);
    await enterText('Caption', CAPTION);

    await pressBack();

    expectTexts('General · 1 photo');
  });

  test('that is slow to save leaves one screen, however often Back is pressed', async () => {
    const { device } = await launchOnPhotos(1);
    await enterText('Caption', CAPTION);
    const write = device.faults.holdCall('storage.multiSet');

    await pressBack();
    await pressBack();
    await runUntilIdle(write.release);

    expectTexts('General · 1 photo');
  });

  test('stays in the field when the save fails, across page turns', async () => {
    const { device } = await launchOnPhotos(2);
    await enterText('Caption', CAPTION);
    device.faults.failEveryCall('storage.multiSet');

    await swipe(getPager(), -200);
    expect(getField('Caption')).toHaveDisplayValue('');
    await swipe(getPager(), 200);

    expectTexts(SAVE_FAILURE);
    expect(getField('Caption')).toHaveDisplayValue(CAPTION);
  });

  test('asks before it is lost when the save fails on leaving', async () => {
    const opened = await launchOnPhotos(1);
    await enterText('Caption', CAPTION);
    opened.device.faults.failCall('storage.multiSet');

    await pressBack();
    expectTexts("Your caption couldn't be saved.");
    await press('Keep editing');
    await pressBack();

    expect(readCaptions(opened)).toEqual([CAPTION]);
  });

  test('keeps what is typed while an earlier text is being saved', async () => {
    const { device } = await launchOnPhotos(1);
    await enterText('Caption', 'Chip');
    const write = device.faults.holdCall('storage.multiSet');
    await blurField('Caption');
    await enterText('Caption', CAPTION);

    await runUntilIdle(write.release);

    expect(getField('Caption')).toHaveDisplayValue(CAPTION);
  });

  test('stops at 200 characters without cutting an emoji', async () => {
    await launchOnPhotos(1);

    await enterText('Caption', `${'x'.repeat(199)}🇳🇵🇳🇵`);

    expect(getField('Caption')).toHaveDisplayValue(`${'x'.repeat(199)}🇳🇵`);
    expectTexts('200/200', 'A caption holds up to 200 characters');
  });

  test('keeps its ending when too much is pasted into its middle', async () => {
    await launchOnPhotos(1);
    await enterText('Caption', 'Chip, photographed in daylight');

    await enterText(
      'Caption',
      `Chip${'x'.repeat(200)}, photographed in daylight`,
    );

    expect(getField('Caption')).toHaveDisplayValue(/photographed in daylight$/);
  });

  test('can be edited after finalizing', async () => {
    const opened = await launchOnDetail({ type: 'general', photoCount: 1 });
    await finalizeInspection();
    await openPhoto(0);

    await enterText('Caption', CAPTION);
    await blurField('Caption');

    expect(readCaptions(opened)).toEqual([CAPTION]);
  });
});

describe('annotations', () => {
  test('the tip chooser lists the tips of the type and checks the current one', async () => {
    await launchOnPhoto();

    await press('Tip: Front and hood');

    expect(withinTopLayer().getAllByRole('radio')).toHaveLength(16);
    expect(getRadio('Front and hood')).toBeChecked();
  });

  test('a general inspection offers no tip', async () => {
    await launchOnPhotos(1);

    expect(queryButton(/^Tip: /)).toBeNull();
  });

  test('Mark as damage puts a badge in the grid', async () => {
    await launchOnPhotos(1);

    await press(getSwitch('Mark as damage'));
    await pressBack();

    expect(within(queryPhotoCells()[0]!).getByText('Damage')).toBeOnTheScreen();
  });

  test('a damage mark that fails to save stays off', async () => {
    const { device } = await launchOnPhotos(1);
    device.faults.failCall('storage.multiSet');

    await press(getSwitch('Mark as damage'));

    expectTexts(SAVE_FAILURE);
    expect(getSwitch('Mark as damage')).not.toBeChecked();
  });
});

describe('Delete', () => {
  test('Cancel keeps the photo', async () => {
    await launchOnPhotos(2);
    await press('Delete');
    expectTexts('Delete this photo?');

    await press('Cancel');

    expect(getHeaderTitle()).toBe('1 of 2');
  });

  test('a double tap deletes one photo and shows the next', async () => {
    await launchOnPhotos(3);
    await press('Delete');

    await pressTwice('Delete photo');

    expect(getHeaderTitle()).toBe('1 of 2');
    expectTexts('10:42:09');
    expect(queryDialog()).toBeNull();
  });

  test('deleting the only photo returns to the inspection, even with a typed caption', async () => {
    await launchOnPhotos(1);
    await enterText('Caption', CAPTION);

    await deletePhoto();

    expectTexts('General · 0 photos');
  });
});
