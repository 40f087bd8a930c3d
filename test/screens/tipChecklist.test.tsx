import { screen, within } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { getTips } from '../../src/data/tipCatalog';
import type { InspectionType } from '../../src/models/inspection';
import { lightPalette } from '../../src/theme/palettes';
import {
  deletePhoto,
  finalizeInspection,
  getLabel,
  launchOnDetail,
  launchOnPhoto,
  queryPhotoCells,
} from '../support/appFlows';
import {
  expectNoText,
  expectTexts,
  getImageUris,
  SAVE_FAILURE,
} from '../support/screenAssertions';
import { readStoredPhotos } from '../support/storedRecords';
import { pressBack } from '../support/systemEvents';
import {
  getButton,
  getRadio,
  press,
  queryButton,
  queryDialog,
} from '../support/userActions';

const FRONT_HINT = 'Stand back so both corners and the plate fit.';

/** The tips whose part of the diagram is drawn as covered. */
function getFilledTipIds(): string[] {
  const coveredColor = processColor(lightPalette.diagramCovered);
  const tipIds = screen
    .getAllByTestId(/^diagram-/, { includeHiddenElements: true })
    .filter(({ props }) => props.fill?.payload === coveredColor)
    .map(({ props }) => props.testID.replace('diagram-', ''));
  return [...new Set(tipIds)];
}

function getAreaLabels(): string[] {
  return screen.getAllByRole('button', { name: /, \d of \d$/ }).map(getLabel);
}

describe('rows and areas', () => {
  test.each<[InspectionType, string[]]>([
    [
      'vehicle',
      [
        'Exterior, 2 of 5',
        'Tires and wheels, 0 of 3',
        'Windshield and glass, 0 of 2',
        'Interior, 0 of 3',
        'Dashboard, 0 of 3',
      ],
    ],
    [
      'house',
      [
        'Walls and ceilings, 2 of 3',
        'Faucets and plumbing, 0 of 3',
        'Floors and carpets, 0 of 3',
        'Appliances and meters, 0 of 4',
        'Windows and doors, 0 of 3',
      ],
    ],
  ])('a %s has five areas with their counts', async (type, labels) => {
    await launchOnDetail({ type, photoCount: 2 });

    expect(getAreaLabels()).toEqual(labels);
  });

  test('a general inspection has no checklist, diagram or Up next', async () => {
    await launchOnDetail({ type: 'general' });

    expectTexts('No photos yet');
    expect(queryButton(/^Capture .|marker|Skip/)).toBeNull();
  });

  test('a row counts its photos and shows the latest thumbnail', async () => {
    const { device, inspection } = await launchOnDetail({ photoCount: 1 });

    await press('Capture for this tip: Front and hood');

    const latestPhoto = readStoredPhotos(device, inspection)[1]!;
    expect(getImageUris(getButton('Front and hood, 2 photos, done'))).toEqual([
      expect.stringContaining(latestPhoto.id),
    ]);
  });

  test('tapping a row shows its hint and its photos', async () => {
    await launchOnDetail({ photoCount: 1 });
    expectNoText(FRONT_HINT);

    await press('Front and hood, 1 photo, done');

    expectTexts(FRONT_HINT);
    expect(getButton('Front and hood, 1 photo, done')).toBeExpanded();
    // One cell in the row, and one in the grid.
    expect(queryPhotoCells()).toHaveLength(2);
  });

  test('an area collapses and expands', async () => {
    await launchOnDetail();

    await press('Exterior, 0 of 5');
    expect(queryButton('Left side, 0 photos')).toBeNull();
    await press('Exterior, 0 of 5');

    expect(getButton('Left side, 0 photos')).toBeOnTheScreen();
  });

  test('an area that is already complete opens collapsed', async () => {
    await launchOnDetail({ photoCount: 5 });

    expect(getButton('Exterior, 5 of 5')).toBeCollapsed();
    expect(getButton('Tires and wheels, 0 of 3')).toBeExpanded();
  });
});

describe('the diagram', () => {
  test('fills only the parts whose tips have a photo', async () => {
    await launchOnDetail();
    expect(getFilledTipIds()).toEqual([]);

    await press('Capture for this tip: Windshield chips and cracks');

    expect(getFilledTipIds()).toEqual(['vehicle-windshield']);
  });

  test('of a vehicle has sides, wheels, glass, seats and a dashboard', async () => {
    await launchOnDetail({ photoCount: 16 });

    expect(getFilledTipIds()).toEqual(
      expect.arrayContaining([
        'vehicle-left-side',
        'vehicle-right-side',
        'vehicle-left-wheels',
        'vehicle-right-wheels',
        'vehicle-windshield',
        'vehicle-front-seats',
        'vehicle-odometer',
      ]),
    );
  });

  test('of a house has a part for every tip', async () => {
    await launchOnDetail({ type: 'house', photoCount: 16 });

    expect(getFilledTipIds().sort()).toEqual(
      getTips('house')
        .map(({ id }) => id)
        .sort(),
    );
  });

  test('a marker captures for its tip and then reads as done', async () => {
    await launchOnDetail();

    await press('Right side marker, no photo yet');

    expect(getButton('Right side marker, done')).toBeOnTheScreen();
    expect(getButton('Right side, 1 photo, done')).toBeOnTheScreen();
  });

  test('a house marker moves on to the next open tip of its area', async () => {
    await launchOnDetail({ type: 'house' });

    await press('Faucet leaks and drips marker, no photo yet');

    expect(
      getButton('Pipes under sinks marker, no photo yet'),
    ).toBeOnTheScreen();
  });
});

describe('Up next', () => {
  test('starts with the first tip and its hint', async () => {
    await launchOnDetail();

    expectTexts('Up next · 1 of 16', FRONT_HINT);
  });

  test('passes over a tip that already has a photo', async () => {
    await launchOnDetail();
    await press('Capture for this tip: Left side');

    await press('Capture up next: Front and hood');

    expect(getButton('Capture up next: Rear and trunk lid')).toBeOnTheScreen();
  });

  test('Skip moves on without opening the camera', async () => {
    const { device } = await launchOnDetail();

    await press('Skip');

    expect(getButton('Capture up next: Left side')).toBeOnTheScreen();
    expect(device.camera.shotCount).toBe(0);
  });

  test('One more adds to the last tip and keeps the next one waiting', async () => {
    await launchOnDetail();
    await press('Capture up next: Front and hood');

    await press('One more: Front and hood');

    expect(getButton('Front and hood, 2 photos, done')).toBeOnTheScreen();
    expectTexts('Up next · 2 of 16');
  });

  test('skipped tips are counted at the end and can be revisited', async () => {
    await launchOnDetail({ photoCount: 14 });
    await press('Skip');
    await press('Capture up next: Keys, papers and extras');
    expectTexts('You skipped 1 tip.');

    await press('Show skipped');

    expect(getButton('Capture up next: Warning lights')).toBeOnTheScreen();
  });

  test.each(['vehicle', 'house'] as const)(
    'the %s walk takes one press a photo and ends in All done',
    async (type) => {
      const { device, inspection } = await launchOnDetail({ type });

      for (let pressCount = 0; pressCount < 16; pressCount += 1) {
        await press(/^Capture up next/);
      }

      expectTexts('All done', 'All 16 tips have a photo.');
      expect(
        readStoredPhotos(device, inspection).map(({ tipId }) => tipId),
      ).toEqual(getTips(type).map(({ id }) => id));
    },
  );

  test('All done leads to the report', async () => {
    await launchOnDetail({ photoCount: 16 });

    await press('Go to report');

    expectTexts('17 pages');
  });
});

describe('counts, ticks and the diagram', () => {
  beforeEach(() => launchOnPhoto());

  test('follow a change of tip', async () => {
    await press('Tip: Front and hood');
    await press(getRadio('Left wheels and rims'));
    await pressBack();

    expect(getButton('Front and hood, 0 photos')).toBeOnTheScreen();
    expect(getButton('Left wheels and rims, 1 photo, done')).toBeOnTheScreen();
    expect(getFilledTipIds()).toEqual(['vehicle-left-wheels']);
  });

  test.each([
    [
      'clearing the tip',
      async () => {
        await press('Tip: Front and hood');
        await press('Clear tip');
        await pressBack();
      },
    ],
    ['deleting the photo', deletePhoto],
  ])('follow %s', async (_name, unlinkPhoto) => {
    await unlinkPhoto();

    expect(getButton('Front and hood, 0 photos')).toBeOnTheScreen();
    expect(getButton('Exterior, 0 of 5')).toBeOnTheScreen();
    expect(getFilledTipIds()).toEqual([]);
  });
});

describe('Finalize', () => {
  test.each([
    [2, '14 tips have no photo'],
    [15, '1 tip has no photo'],
  ])('with %i photos warns that %s', async (photoCount, warning) => {
    await launchOnDetail({ photoCount });

    await press('Finalize');

    expectTexts('Finalize this inspection?', warning);
  });

  test('gives no warning when every tip has a photo', async () => {
    await launchOnDetail({ photoCount: 16 });

    await press('Finalize');

    expect(within(queryDialog()!).queryByText(/no photo/)).toBeNull();
  });

  test('Cancel leaves the inspection open', async () => {
    await launchOnDetail({ type: 'general', photoCount: 1 });
    await press('Finalize');

    await press('Cancel');

    expect(getButton('Capture')).toBeEnabled();
  });

  test('a failure says so and leaves the inspection open', async () => {
    const { device } = await launchOnDetail({ type: 'general', photoCount: 1 });
    device.faults.failCall('storage.multiSet');

    await finalizeInspection();

    expectTexts(SAVE_FAILURE, 'Open');
  });

  test('is disabled while the camera is open', async () => {
    const { device } = await launchOnDetail({ type: 'general', photoCount: 1 });
    device.faults.holdCall('camera.takePhoto');

    await press('Capture');

    expect(getButton('Finalize')).toBeDisabled();
  });
});
