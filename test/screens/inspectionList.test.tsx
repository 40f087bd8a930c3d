import { screen, within } from '@testing-library/react-native';
import { FakeDevice } from '../fakes/FakeDevice';
import { seedInspection, seedInspections } from '../fakes/seedData';
import {
  deleteOpenInspection,
  finalizeInspection,
  getInspectionCard,
  getLabel,
  launchOnDetail,
  launchWithSeed,
  queryInspectionCards,
  TITLE,
} from '../support/appFlows';
import { renderApp, runUntilIdle } from '../support/renderApp';
import { expectTexts, SAVE_FAILURE } from '../support/screenAssertions';
import { pressBack } from '../support/systemEvents';
import {
  enterText,
  getButton,
  performAccessibilityAction,
  press,
  pressTwice,
  queryDialog,
} from '../support/userActions';

function getCardTitles(): string[] {
  return queryInspectionCards().map((card) => getLabel(card).split(', ')[0]!);
}

describe('cards', () => {
  test('a card gives the title, type, photo count, date and status', async () => {
    await launchWithSeed({ photoCount: 2 });

    const card = getButton(`${TITLE}, Vehicle, 2 photos, 14 Mar 2027, Open`);
    expect(card).toHaveTextContent(/2 photos · 14 Mar 2027.*Open/);
  });

  test('cards are listed newest first', async () => {
    const device = new FakeDevice();
    for (const [title, day] of [
      ['Middle', 15],
      ['Newest', 16],
      ['Oldest', 14],
    ] as const) {
      device.clock.setTime(`2027-03-${day}T12:00:00Z`);
      seedInspection(device, { title });
    }

    await renderApp(device);

    expect(getCardTitles()).toEqual(['Newest', 'Middle', 'Oldest']);
  });

  test('a card shows its first thumbnails and counts the rest', async () => {
    await launchWithSeed({ photoCount: 10 });

    const card = within(getInspectionCard());
    expect(card.getAllByTestId('thumbnail')).toHaveLength(3);
    expect(card.getByText('+7')).toBeOnTheScreen();
  });

  test('a card follows a capture and finalizing after going back', async () => {
    await launchOnDetail();
    await press('Capture');
    await finalizeInspection();

    await pressBack();

    expect(getLabel(getInspectionCard())).toMatch(/1 photo, .*Finalized$/);
  });

  test('a list of 200 mounts only the first cards', async () => {
    const device = new FakeDevice();
    seedInspections(device, Array(200).fill({}));

    await renderApp(device);

    expect(queryInspectionCards().length).toBeGreaterThan(0);
    expect(queryInspectionCards().length).toBeLessThanOrEqual(20);
  });
});

describe('search', () => {
  const SEARCH_LABEL = 'Search inspections';

  function launchWithCount(inspectionCount: number): Promise<FakeDevice> {
    const device = new FakeDevice();
    seedInspections(device, [
      { title: 'Café Müller', locationLabel: 'Harbor Road' },
      ...Array(inspectionCount - 1).fill({}),
    ]);
    return renderApp(device);
  }

  test('is absent with 8 inspections', async () => {
    await launchWithCount(8);

    expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
  });

  test('narrows 9 inspections to those that match', async () => {
    await launchWithCount(9);

    await enterText(SEARCH_LABEL, 'harbor cafe');

    expect(getCardTitles()).toEqual(['Café Müller']);
  });

  test('says when nothing matches, until it is cleared', async () => {
    await launchWithCount(9);
    await enterText(SEARCH_LABEL, 'boat');
    expectTexts('No matches');

    await press('Clear search');

    expect(getCardTitles()).toContain(TITLE);
  });

  test('stops filtering when a deletion hides the field', async () => {
    await launchWithCount(9);
    await enterText(SEARCH_LABEL, 'cafe');

    await performAccessibilityAction(
      getInspectionCard('Café Müller'),
      'delete',
    );
    await press('Delete inspection');

    expect(getCardTitles()).toContain(TITLE);
  });
});

describe('deletion', () => {
  async function openConfirmation(): Promise<FakeDevice> {
    const { device } = await launchWithSeed({ photoCount: 1 });
    await performAccessibilityAction(getInspectionCard(), 'delete');
    return device;
  }

  test('the swipe action asks first, with the counts', async () => {
    await launchWithSeed({ photoCount: 1 });
    const action = screen.getByTestId('swipe-delete', {
      includeHiddenElements: true,
    });

    // The row cannot slide open here, because Jest measures no views.
    await runUntilIdle(action.props.testOnly_onPress);

    expectTexts('Delete this inspection?', /its 1 photo and 0 reports\./);
  });

  test.each([
    ['Cancel', () => press('Cancel')],
    ['the back button', pressBack],
  ])(
    '%s closes the confirmation and keeps the inspection',
    async (_name, close) => {
      await openConfirmation();

      await close();

      expect(queryDialog()).toBeNull();
      expect(getInspectionCard()).toBeOnTheScreen();
    },
  );

  test('a failed deletion says so and keeps the inspection', async () => {
    const device = await openConfirmation();
    device.faults.failCall('storage.multiSet');

    await press('Delete inspection');

    expectTexts(SAVE_FAILURE);
    expect(getInspectionCard()).toBeOnTheScreen();
  });

  test('a double tap deletes one inspection, with no error', async () => {
    const device = new FakeDevice();
    seedInspection(device, { title: 'Other' });
    await launchWithSeed({}, device);
    await performAccessibilityAction(getInspectionCard(), 'delete');

    await pressTwice('Delete inspection');

    expect(getCardTitles()).toEqual(['Other']);
    expect(device.loggedErrors).toEqual([]);
  });

  test('deleting from the detail screen returns to the list', async () => {
    await launchOnDetail({ photoCount: 1 });

    await deleteOpenInspection();

    expectTexts('No inspections yet');
  });

  test('deleting from Edit returns to the list despite unsaved edits', async () => {
    await launchOnDetail();
    await press('Edit');
    await enterText('Title', 'Unsaved');

    await deleteOpenInspection();

    expectTexts('No inspections yet');
    expect(queryDialog()).toBeNull();
  });
});
