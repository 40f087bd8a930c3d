import { fireEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import type { FakeDevice } from '../fakes/FakeDevice';
import {
  createInspection,
  getInspectionCard,
  launchOnDetail,
  TITLE,
} from '../support/appFlows';
import { renderApp } from '../support/renderApp';
import {
  expectNoText,
  expectTexts,
  SAVE_FAILURE,
} from '../support/screenAssertions';
import { readStoredRecords } from '../support/storedRecords';
import { pressBack } from '../support/systemEvents';
import {
  enterText,
  getField,
  getRadio,
  press,
  pressTwice,
} from '../support/userActions';

const FAMILY_EMOJI = '👨‍👩‍👧';

async function launchOnNewForm(): Promise<FakeDevice> {
  const device = await renderApp();
  await press('New inspection');
  return device;
}

/** The label of the input on which the app last called `focus`. */
function getFocusedLabel(): string {
  const { contexts } = jest.mocked(TextInput.prototype.focus).mock;
  return contexts.at(-1).props['aria-label'];
}

describe('New inspection', () => {
  test('the suggested title follows the type', async () => {
    await launchOnNewForm();
    expect(getField('Title')).toHaveDisplayValue('Home 14 Mar 2027');

    await press(getRadio('Vehicle'));

    expect(getRadio('Vehicle')).toBeChecked();
    expect(getField('Title')).toHaveDisplayValue('Vehicle 14 Mar 2027');
  });

  test('only the suggested title is selected on focus', async () => {
    await launchOnNewForm();
    expect(getField('Title')).toHaveProp('selectTextOnFocus', true);

    await enterText('Title', 'Mine');

    expect(getField('Title')).toHaveProp('selectTextOnFocus', false);
  });

  test('a typed title survives a change of type', async () => {
    await launchOnNewForm();
    await enterText('Title', 'Mine');

    await press(getRadio('General'));

    expect(getField('Title')).toHaveDisplayValue('Mine');
  });

  test('the detail screen shows the location and the note', async () => {
    await launchOnNewForm();
    await enterText('Location', '12 Maple Street');
    await enterText('Note', 'Two keys');

    await press('Create');

    expectTexts('House/Apartment · 0 photos', '12 Maple Street', 'Two keys');
  });

  test('going back after Create leads to the list, not the form', async () => {
    await renderApp();
    await createInspection('Vehicle');

    await pressBack();

    expect(getInspectionCard()).toBeOnTheScreen();
  });

  test.each([
    ['Title', 'Location'],
    ['Location', 'Note'],
  ])('Return moves from %s to %s', async (label, nextLabel) => {
    await launchOnNewForm();

    await fireEvent(getField(label), 'submitEditing');

    expect(getFocusedLabel()).toBe(nextLabel);
  });

  test('a double tap on Create makes one inspection and opens it', async () => {
    const device = await launchOnNewForm();

    await pressTwice('Create');

    expect(readStoredRecords(device, 'inspections')).toHaveLength(1);
    expectTexts('House/Apartment · 0 photos');
  });

  test('a failed save says so and keeps the text for another try', async () => {
    const device = await launchOnNewForm();
    await enterText('Title', 'Mine');
    device.faults.failCall('storage.multiSet');

    await press('Create');
    expectTexts(SAVE_FAILURE);
    await press('Create');

    expectTexts('Mine', 'House/Apartment · 0 photos');
  });

  test('a retry that succeeds removes the failure message', async () => {
    const device = await launchOnNewForm();
    device.faults.failCall('storage.multiSet');
    await press('Create');

    await press('Create');

    expectNoText(SAVE_FAILURE);
  });
});

describe('field errors', () => {
  test.each([
    ['Title', 'Enter a title', '   '],
    ['Title', 'Use 80 characters or fewer', 'x'.repeat(81)],
    ['Location', 'Use 120 characters or fewer', 'x'.repeat(121)],
    ['Note', 'Use 500 characters or fewer', 'x'.repeat(501)],
  ])(
    '%s with "%s" blocks Create and takes the focus',
    async (label, message, text) => {
      const device = await launchOnNewForm();
      await enterText(label, text);

      await press('Create');

      expectTexts(message);
      expect(getFocusedLabel()).toBe(label);
      expect(readStoredRecords(device, 'inspections')).toEqual([]);
    },
  );

  test('an error goes once the text is valid', async () => {
    await launchOnNewForm();
    await enterText('Title', '');

    await enterText('Title', 'Mine');

    expectNoText('Enter a title');
  });

  test('80 multi-part emoji count as 80 characters and are saved whole', async () => {
    const title = FAMILY_EMOJI.repeat(80);
    await launchOnNewForm();
    await enterText('Title', title);
    expectTexts('80/80');

    await press('Create');

    expectTexts(title);
  });
});

describe('Edit', () => {
  async function editTitle(): Promise<FakeDevice> {
    const { device } = await launchOnDetail({ locationLabel: 'Bay 12' });
    await press('Edit');
    await enterText('Title', 'Red van');
    return device;
  }

  test('Save shows the change on the detail screen and the list', async () => {
    await editTitle();

    await press('Save');

    expectTexts('Red van', 'Bay 12');
    await pressBack();
    expect(getInspectionCard('Red van')).toBeOnTheScreen();
  });

  test('a failed save stays on the form with the text', async () => {
    const device = await editTitle();
    device.faults.failCall('storage.multiSet');

    await press('Save');

    expectTexts(SAVE_FAILURE);
    expect(getField('Title')).toHaveDisplayValue('Red van');
  });

  test('leaving without edits asks nothing', async () => {
    await launchOnDetail();
    await press('Edit');

    await pressBack();

    expectTexts('Vehicle · 0 photos');
  });

  test('Keep editing stays on the form with the unsaved text', async () => {
    await editTitle();
    await pressBack();
    expectTexts('Discard your changes?');

    await press('Keep editing');

    expect(getField('Title')).toHaveDisplayValue('Red van');
  });

  test('Discard leaves the inspection as it was', async () => {
    await editTitle();
    await pressBack();

    await press('Discard');

    expectTexts(TITLE, 'Vehicle · 0 photos');
  });
});
