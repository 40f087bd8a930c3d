import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette } from '../../src/theme/palettes';
import { TONE_COLORS } from '../../src/theme/tones';
import { FakeDevice } from '../fakes/FakeDevice';
import { seedInspections } from '../fakes/seedData';
import { launchOnFollowUp } from '../followUp/followUpFlows';
import {
  launchOnDetail,
  launchWithSeed,
  openInspection,
  openPhoto,
} from '../support/appFlows';
import { renderApp } from '../support/renderApp';
import { pressBack } from '../support/systemEvents';
import { enterText, getSwitch, press } from '../support/userActions';
import { getContrastRatio, MIN_TEXT_CONTRAST } from './contrastRatio';
import { listTextColors } from './textColors';

type Step = () => Promise<unknown>;

/** Each step ends in a state whose text is measured. */
const STEPS_BY_FLOW: Record<string, Step[]> = {
  'first launch, the form and Settings': [
    () => renderApp(),
    () => press('Settings'),
    () => press('Delete all data'),
    pressBack,
    pressBack,
    () => press('New inspection'),
    () => enterText('Title', 'x'.repeat(81)),
    pressBack,
  ],
  'a searchable list': [
    () => {
      const device = new FakeDevice();
      seedInspections(device, Array(9).fill({ photoCount: 5 }));
      return renderApp(device);
    },
    () => enterText('Search inspections', 'boat'),
  ],
  'an inspection and its photo': [
    async () => {
      const { device } = await launchOnDetail({ photoCount: 14 });
      device.clock.advanceSeconds(-60);
    },
    () => press(/^Capture up next/),
    () => press('Skip'),
    () => press('Finalize'),
    () => press('Finalize inspection'),
    () => openPhoto(14),
    () => press(getSwitch('Mark as damage')),
    () => press('Fingerprint'),
    () => press(/^Tip: /),
  ],
  'a missing file and a report': [
    async () => {
      const { device, photos } = await launchWithSeed({
        type: 'general',
        photoCount: 2,
        caption: 'Dent',
      });
      device.disk.delete(device.getFilePath(photos[0]!));
    },
    () => openInspection(),
    () => openPhoto(0),
    pressBack,
    () => press('Generate report'),
    () => press('Generate'),
    () => press('View reports'),
    () => press(/^Report of /),
  ],
  'a follow-up': [
    () => launchOnFollowUp(1),
    () => press('Compare'),
    () => press('Mark as damage'),
  ],
};

test('the contrast ratio matches known values', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48);
  expect(getContrastRatio('#FFFFFF', '#00000088')).toBeCloseTo(4.48);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
] as const)('in the %s appearance', (colorScheme, palette) => {
  beforeEach(() => {
    jest.mocked(useColorScheme).mockReturnValue(colorScheme);
  });

  test.each(Object.entries(STEPS_BY_FLOW))(
    'all text of %s holds 4.5:1',
    async (_name, steps) => {
      for (const runStep of steps) {
        await runStep();

        const textColors = listTextColors();
        expect(textColors.map(({ color }) => color)).toContain(palette.text);
        expect(
          textColors.filter(
            ({ color, backgroundColor }) =>
              getContrastRatio(color, backgroundColor) < MIN_TEXT_CONTRAST,
          ),
        ).toEqual([]);
      }
    },
  );

  test.each(Object.entries(TONE_COLORS))(
    'the title and the message of a %s notice hold 4.5:1',
    (_tone, { container, content }) => {
      for (const color of [palette[content], palette.text]) {
        expect(
          getContrastRatio(color, palette[container]),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      }
    },
  );

  test('the timestamp holds 4.5:1 over a white photo', () => {
    expect(
      getContrastRatio(palette.timestamp, palette.timestampContainer),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
