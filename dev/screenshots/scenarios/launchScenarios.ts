import type { Scenario } from '../ScreenshotSession';
import { VEHICLE_TITLE } from './sampleTitles';

export const LAUNCH_SCENARIOS: readonly Scenario[] = [
  {
    name: 'launch-first',
    hasSampleData: false,
    async run(session) {
      await session.saveScreenshots('inspections-empty');
      await session.pressControl('Reports');
      await session.saveScreenshots('reports-empty');

      // The form trims its title while it renders, so this makes it throw.
      await session.pressControl('Inspections');
      await session.page.evaluate(`{
        const trim = String.prototype.trim;
        String.prototype.trim = function () {
          if (this.startsWith('Home ')) throw new Error('Injected crash');
          return trim.call(this);
        };
      }`);
      await session.pressControl('New inspection');
      await session.waitForText('Something went wrong');
      await session.saveScreenshots('launch-crash');
    },
  },
  {
    name: 'launch-problems',
    hasSampleData: true,
    async run(session) {
      const { phone, page } = session;
      await session.openInspection(VEHICLE_TITLE);
      await session.pressControl('Capture');
      await session.getControl('Shutter').waitFor();
      await phone.relaunch();
      await session.saveScreenshots('launch-shot-lost');

      await phone.controls.corruptInspections();
      await phone.relaunch();
      await session.saveScreenshots('launch-unreadable-data');

      await phone.controls.raiseSchemaVersion();
      await phone.relaunch();
      await session.saveScreenshots('launch-update-required');

      // The splash stays until the app's code has loaded.
      await page.route('**/main.tsx', (route) => route.abort());
      await page.reload();
      await session.saveScreenshots('launch-splash');
    },
  },
];
