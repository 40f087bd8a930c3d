import type { Scenario } from '../ScreenshotSession';
import { MOVE_IN_TITLE, VEHICLE_TITLE } from './sampleTitles';

const LONGEST_TITLE =
  'Top-floor apartment at 1480 Old Harbour Road, with the storage cage and the bays';

export const INSPECTION_SCENARIOS: readonly Scenario[] = [
  {
    name: 'form',
    hasSampleData: false,
    async run(session) {
      await session.pressControl('New inspection');
      await session.pressControl('Vehicle');
      await session.saveScreenshots('form-prefilled');
      await session.fillField('Title', ' ');
      await session.pressControl('Create');
      await session.saveScreenshots('form-empty-title');
      await session.fillField('Note', 'Keys: two. '.repeat(46));
      await session.fillField('Location', 'Level 2, bay 12. '.repeat(8));
      await session.fillField('Title', `${LONGEST_TITLE}!`);
      await session.saveScreenshots('form-limits');
      await session.fillField('Title', LONGEST_TITLE);
      await session.fillField('Location', 'Level 2, bay 12');
      await session.fillField('Note', 'Two keys. Tank full.');
      await session.saveKeyboardScreenshots('form-keyboard');
      await session.goBack();
      await session.saveScreenshots('form-unsaved-edits');
      await session.pressControl('Keep editing');
      await session.phone.controls.injectFault('storageWrite');
      await session.pressControl('Create');
      await session.saveScreenshots('form-save-failed');
      await session.pressControl('Create');
      await session.saveScreenshots('detail-long-title');
      await session.pressControl('Edit');
      await session.saveScreenshots('form-edit');
      await session.phone.relaunch();
      await session.saveScreenshots('inspections-one-long-title');
    },
  },
  {
    name: 'inspections',
    hasSampleData: true,
    async run(session) {
      await session.saveScreenshots('inspections-list');
      const card = session.getControl(new RegExp(`^${VEHICLE_TITLE},`));
      await session.swipeLeft(card, 130);
      await session.saveScreenshots('inspections-swipe-open');
      await session.page.getByTestId('swipe-delete').first().click();
      await session.saveScreenshots('inspections-delete');
      await session.pressControl('Cancel');
      await session.openInspection(MOVE_IN_TITLE);
      await session.pressControl('Delete this inspection');
      await session.saveScreenshots('follow-up-delete-earlier');

      await session.phone.controls.seedInspections(196);
      await session.phone.relaunch();
      await session.saveScreenshots('inspections-200');
      await session.fillField('Search inspections', 'maple');
      await session.saveScreenshots('inspections-search');
      await session.fillField('Search inspections', 'boat');
      await session.saveScreenshots('inspections-no-matches');
    },
  },
  {
    name: 'settings',
    hasSampleData: true,
    async run(session) {
      await session.pressControl('Settings');
      await session.saveScreenshots('settings');
      await session.pressControl('12 h');
      await session.saveScreenshots('settings-12h');
      await session.goBack();
      await session.openInspection(VEHICLE_TITLE);
      await session.scrollToHeading('Photos');
      await session.saveScreenshots('detail-grid-12h');
      await session.pressControl(/^Photo taken/);
      await session.saveScreenshots('photo-12h');
      await session.phone.relaunch();
      await session.pressControl('Settings');
      await session.pressControl('Show UTC offset');
      await session.saveScreenshots('settings-no-offset');
      await session.pressControl('Delete all data');
      await session.saveScreenshots('settings-delete');
      await session.fillField('Type DELETE to confirm', 'DELETE');
      await session.saveKeyboardScreenshots('settings-delete-keyboard');
      await session.pressControl('Delete everything');
      await session.waitForText('No inspections yet');
      await session.saveScreenshots('settings-deleted');
    },
  },
];
