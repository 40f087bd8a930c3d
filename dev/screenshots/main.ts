import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { PhoneDriver } from '../preview/driver/phoneDriver';
import { type Preview, startPreview } from '../preview/driver/startPreview';
import { DETAIL_SCENARIOS } from './scenarios/detailScenarios';
import { INSPECTION_SCENARIOS } from './scenarios/inspectionScenarios';
import { LAUNCH_SCENARIOS } from './scenarios/launchScenarios';
import { PHOTO_SCENARIOS } from './scenarios/photoScenarios';
import { REPORT_SCENARIOS } from './scenarios/reportScenarios';
import { type Scenario, ScreenshotSession } from './ScreenshotSession';
import { PHONE_VARIANTS, type PhoneVariant } from './variants';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const START_INSTANT = '2027-03-14T09:42:00Z';
const TIME_ZONE = 'Europe/Berlin';

const SCENARIOS = [
  ...LAUNCH_SCENARIOS,
  ...INSPECTION_SCENARIOS,
  ...DETAIL_SCENARIOS,
  ...PHOTO_SCENARIOS,
  ...REPORT_SCENARIOS,
];

/** Returns the accessibility findings, and the error if the scenario failed. */
async function runScenario(
  preview: Preview,
  samplePhone: PhoneDriver,
  scenario: Scenario,
  variant: PhoneVariant,
): Promise<string[]> {
  const { width, height, fontScale } = variant;
  const phone = await preview.openPhone({
    viewport: { width, height },
    deviceScaleFactor: 2,
    copyDataFrom: scenario.hasSampleData ? samplePhone : undefined,
  });
  const session = new ScreenshotSession(phone, variant, OUTPUT_DIRECTORY);
  try {
    await phone.controls.setConditions({
      cameraAccess: 'granted',
      fontScale,
    });
    await phone.controls.setClock(START_INSTANT, TIME_ZONE);
    await phone.relaunch();
    await scenario.run(session);
    return session.accessibilityFindings;
  } catch (error) {
    const fileName = `failed.${scenario.name}.${variant.name}.png`;
    await phone.page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName) });
    return [...session.accessibilityFindings, String(error)];
  } finally {
    await phone.close();
  }
}

function selectByName<Item extends { readonly name: string }>(
  items: readonly Item[],
  names: readonly string[] | undefined,
): readonly Item[] {
  const selectItem = (name: string): Item => {
    const item = items.find((candidate) => candidate.name === name);
    if (!item) {
      const knownNames = items.map((candidate) => candidate.name).join(', ');
      throw new RangeError(`"${name}" is not one of: ${knownNames}`);
    }
    return item;
  };
  return names?.map(selectItem) ?? items;
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      scenario: { type: 'string', multiple: true },
      variant: { type: 'string', multiple: true },
    },
  });
  const scenarios = selectByName(SCENARIOS, values.scenario);
  const variants = selectByName(PHONE_VARIANTS, values.variant);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  const preview = await startPreview();
  try {
    const samplePhone = await preview.openPhone();
    await samplePhone.controls.setClock(START_INSTANT, TIME_ZONE);
    await samplePhone.controls.loadSampleData();
    for (const scenario of scenarios) {
      await Promise.all(
        variants.map(async (variant) => {
          const problems = await runScenario(
            preview,
            samplePhone,
            scenario,
            variant,
          );
          const summary = problems.join('\n  ') || 'ok';
          console.log(`${scenario.name} at ${variant.name}: ${summary}`);
          if (problems.length > 0) {
            process.exitCode = 1;
          }
        }),
      );
    }
  } finally {
    await preview.close();
  }
  console.log(OUTPUT_DIRECTORY);
}

void main();
