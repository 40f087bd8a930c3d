import { screen } from '@testing-library/react-native';
import type { Inspection } from '../../src/models/inspection';
import { getReportPages } from '../fakes/scenarios';
import {
  deleteOpenInspection,
  deletePhoto,
  finalizeInspection,
  generateReport,
  getLabel,
  launchOnDetail,
  openInspection,
  openPhoto,
  openTab,
  queryPhotoCells,
} from '../support/appFlows';
import {
  expectZoom,
  layOutPhoto,
  performGesture,
  swipe,
} from '../support/gestures';
import { renderApp } from '../support/renderApp';
import {
  expectNoText,
  expectTexts,
  getHeaderTitle,
  getImages,
  getImageUris,
  getMiniatureTexts,
  getVisibleText,
} from '../support/screenAssertions';
import { readStoredPhotos, readStoredRecords } from '../support/storedRecords';
import { pressBack } from '../support/systemEvents';
import {
  enterText,
  getButton,
  getRadio,
  press,
  pressTwice,
  queryButton,
} from '../support/userActions';
import {
  BASELINE_TITLE,
  FOLLOW_UP_TITLE,
  launchOnFollowUp,
  startFollowUp,
} from './followUpFlows';

const BASELINE_LINK = `Follow-up of: ${BASELINE_TITLE}`;
const FOLLOW_UP_LINK = `Followed by: ${FOLLOW_UP_TITLE}`;
const COMPARISON_WARNING = 'The comparison will be lost';

describe('Start follow-up', () => {
  test('is not offered without photos', async () => {
    await launchOnDetail();

    expect(queryButton('Start follow-up')).toBeNull();
  });

  test('prefills the title and the location, and keeps the type', async () => {
    await launchOnDetail({
      type: 'house',
      photoCount: 1,
      locationLabel: 'Unit 4',
    });

    await press('Start follow-up');
    expect(screen.queryByRole('radio')).toBeNull();
    await press('Create');

    expectTexts(
      `Follow-up: ${BASELINE_TITLE}`,
      'Unit 4',
      'House/Apartment · 0 photos',
    );
  });

  test('works on a finalized inspection', async () => {
    await launchOnDetail({ type: 'general', photoCount: 1 });
    await finalizeInspection();

    await startFollowUp();

    expectTexts('0 of 1 retaken');
  });

  test('on a follow-up walks the photos of that follow-up', async () => {
    await launchOnFollowUp(2);

    await startFollowUp('After repair');

    expectTexts('0 of 2 retaken', '20 May 2028 20:45:00 +05:45');
    expect(getButton(`Follow-up of: ${FOLLOW_UP_TITLE}`)).toBeOnTheScreen();
  });
});

describe('the link between the two', () => {
  beforeEach(() => launchOnFollowUp());

  test('is on both detail screens', async () => {
    await press(BASELINE_LINK);
    expectTexts('Vehicle · 3 photos');

    await press(FOLLOW_UP_LINK);
    expectTexts('Vehicle · 0 photos');
  });

  test.each([
    [BASELINE_LINK, 'Vehicle · 3 photos'],
    [FOLLOW_UP_LINK, 'Vehicle · 0 photos'],
  ])('"%s" on a card opens the other', async (linkName, summary) => {
    await pressBack();
    await pressBack();

    await press(linkName);

    expectTexts(summary);
  });
});

describe('Up next', () => {
  test('shows the earlier photo with its time, tip and caption', async () => {
    const { photos } = await launchOnFollowUp();

    const photo = screen.getByRole('img', { name: 'Earlier photo to retake' });
    expect(getImageUris(photo).at(-1)).toContain(photos[0]!.fileUri);
    expect(getVisibleText()).toContain(
      'Before 14 Mar 2027 10:42:08 +01:00 Up next · photo 1 Front and hood Stone chip',
    );
  });

  test('Retake gives a photo with its own time and the same tip, and moves on', async () => {
    await launchOnFollowUp();

    await press('Retake');

    expect(queryPhotoCells().map(getLabel)).toEqual([
      'Photo taken 20 May 2028 20:45:00 +05:45, Front and hood',
    ]);
    expectTexts('1 of 3 retaken', 'Up next · photo 2');
  });

  test('one press a photo ends in All done', async () => {
    await launchOnFollowUp(3);

    expectTexts('3 of 3 retaken', 'All done');
  });

  test('a skipped photo is counted at the end and can be revisited', async () => {
    await launchOnFollowUp(1);
    await press('Skip');
    await press('Retake');
    expectTexts('2 of 3 retaken', 'You skipped 1 photo.');

    await press('Show skipped');

    expectTexts('Up next · photo 2');
  });

  test('ordinary capture adds a photo without counting as a retake', async () => {
    await launchOnFollowUp();

    await press('Capture');

    expectTexts('Vehicle · 1 photo', '0 of 3 retaken');
  });

  test('finalizing removes Retake and keeps Compare', async () => {
    await launchOnFollowUp(1);

    await finalizeInspection();

    expect(queryButton('Retake')).toBeNull();
    expect(getButton('Compare')).toBeOnTheScreen();
  });
});

describe('the pairing in Photo detail', () => {
  beforeEach(async () => {
    await launchOnFollowUp(1);
    await openPhoto(0);
    await press('Earlier photo: 14 Mar 2027 10:42:08');
  });

  test('can be changed', async () => {
    expect(getButton(/10:42:08.*Selected$/)).toBeOnTheScreen();

    await press(/^Photo taken 14 Mar 2027 10:42:10/);

    expect(getButton('Earlier photo: 14 Mar 2027 10:42:10')).toBeOnTheScreen();
  });

  test('can be cleared, which reopens the earlier photo', async () => {
    await press('Clear pairing');

    expect(getButton('Earlier photo: Not paired')).toBeOnTheScreen();
    await pressBack();
    expectTexts('0 of 3 retaken', 'Up next · photo 1');
  });
});

describe('Compare', () => {
  beforeEach(() => launchOnFollowUp(2));

  test('shows both photos whole, with both times and the time between', async () => {
    await press('Compare');

    expectTexts(
      '14 Mar 2027 10:42:08 +01:00',
      '20 May 2028 20:45:00 +05:45',
      '14 months apart',
    );
    for (const name of ['Before photo', 'After photo']) {
      const image = getImages(screen.getByRole('img', { name })).at(-1);
      expect(image).toHaveProp('resizeMode', 'contain');
    }
  });

  test('a swipe moves to the next pair', async () => {
    await press('Compare');

    await swipe(screen.getByRole('slider'), -200);

    expect(getHeaderTitle()).toBe('Compare · 2 of 2');
    expectTexts('14 Mar 2027 10:42:09 +01:00', '20 May 2028 20:45:01 +05:45');
  });

  test('Next photo and then Done lead back to the follow-up', async () => {
    await press('Compare');

    await press('Next photo');
    await press('Done');

    expectTexts('2 of 3 retaken');
  });

  test('opens from Photo detail on the pair of that photo', async () => {
    await openPhoto(1);

    await press('Compare');

    expect(getHeaderTitle()).toBe('Compare · 2 of 2');
  });

  test('shows a caption that was just typed in Photo detail', async () => {
    await openPhoto(0);
    await enterText('Caption', 'New dent');

    await press('Compare');

    expectTexts('New dent');
  });

  test('a double tap on Done closes only Compare', async () => {
    await press('Compare');
    await press('Next photo');

    await pressTwice('Done');

    expectTexts('2 of 3 retaken');
  });

  test('a double tap zooms a photo', async () => {
    await press('Compare');
    const { viewport, content } = await layOutPhoto(
      screen.getByRole('img', { name: 'After photo' }),
    );

    await performGesture(viewport, 'Tap', { x: 200, y: 150 });

    expectZoom(content, { scale: 2.5 });
  });

  test('Mark as damage marks the retake', async () => {
    await press('Compare');

    await press('Mark as damage');

    expect(getButton('Unmark damage')).toBeOnTheScreen();
    await pressBack();
    expect(
      queryPhotoCells().map((cell) => getLabel(cell).includes('Damage')),
    ).toEqual([true, false]);
  });
});

describe('Report preview', () => {
  test('of an ordinary inspection offers no layout', async () => {
    await launchOnDetail({ type: 'general', photoCount: 1 });

    await press('Generate report');

    expectTexts('2 pages');
    expectNoText('Before and after');
  });

  test('of a follow-up starts at one photo a page', async () => {
    await launchOnFollowUp(2);

    await press('Generate report');

    expect(getRadio('One photo a page')).toBeChecked();
    expectTexts(/^Cover and 2 photos/);
  });

  test('Before and after gives a pair a page, and ordinary pages for the rest', async () => {
    const { device } = await launchOnFollowUp(2);
    await press('Capture');
    await press('Generate report');

    await press(getRadio('Before and after'));

    expectTexts('4 pages', /^Cover, 2 pairs and 1 photo/);
    const bothTimes =
      /2027-03-14 10:42:08 \+01:00.*2028-05-20 20:45:00 \+05:45/s;
    expect(getMiniatureTexts()[0]).toMatch(bothTimes);
    await press('Generate');
    expect(getReportPages(device)[1]).toMatch(bothTimes);
  });
});

describe('the earlier inspection', () => {
  async function deleteEarlierPhoto(): Promise<void> {
    await press(BASELINE_LINK);
    await openPhoto(0);
    await deletePhoto();
    await pressBack();
    await press(FOLLOW_UP_LINK);
  }

  test('is not changed by retakes or damage marks', async () => {
    const { device, inspection, photos } = await launchOnFollowUp(2);

    await press('Compare');
    await press('Mark as damage');

    expect(readStoredRecords<Inspection>(device, 'inspections')).toContainEqual(
      inspection,
    );
    expect(readStoredPhotos(device, inspection)).toEqual(photos);
  });

  test('warns before its deletion that the comparison will be lost', async () => {
    await launchOnFollowUp(1);
    await press(BASELINE_LINK);

    await press('Delete this inspection');

    expectTexts(COMPARISON_WARNING);
  });

  test.each([
    ['warns', 'a retaken photo', 0, 1],
    ['does not warn', 'a photo that was not retaken', 1, 0],
  ])(
    '%s before the deletion of %s, after a relaunch too',
    async (_verb, _subject, photoIndex, warningCount) => {
      const { device } = await launchOnFollowUp(1);
      await renderApp(device);
      await openInspection(BASELINE_TITLE);
      await openPhoto(photoIndex);

      await press('Delete');

      expectTexts('Delete this photo?');
      expect(screen.queryAllByText(COMPARISON_WARNING)).toHaveLength(
        warningCount,
      );
    },
  );

  test('once deleted leaves the follow-up its photos and reports', async () => {
    await launchOnFollowUp(1);
    await generateReport();
    await pressBack();
    await press(BASELINE_LINK);

    await deleteOpenInspection();

    await openTab('Reports');
    expect(getButton(/^Report of Return, 2 pages/)).toBeOnTheScreen();
    await openTab('Inspections');
    await openInspection(FOLLOW_UP_TITLE);
    expectTexts('Earlier inspection no longer available');
    expect(queryPhotoCells()).toHaveLength(1);
  });

  test('a deleted photo is "No longer available" in Photo detail', async () => {
    await launchOnFollowUp(1);
    await deleteEarlierPhoto();

    await openPhoto(0);

    expect(getButton('Earlier photo: No longer available')).toBeOnTheScreen();
  });

  test('a deleted photo leaves a placeholder beside its retake in Compare', async () => {
    await launchOnFollowUp(2);
    await deleteEarlierPhoto();

    await press('Compare');

    expectTexts(
      'Earlier photo no longer available',
      '20 May 2028 20:45:00 +05:45',
    );
  });
});
