import type { Scenario } from '../ScreenshotSession';
import { MOVE_IN_TITLE, MOVE_OUT_TITLE, VEHICLE_TITLE } from './sampleTitles';

export const PHOTO_SCENARIOS: readonly Scenario[] = [
  {
    name: 'photo',
    hasSampleData: true,
    async run(session) {
      const { phone, page } = session;
      await phone.controls.alterPhotoFile({ photoIndex: 3 });
      await phone.controls.removePhotoFile({ photoIndex: 4 });
      await phone.relaunch();
      await session.openInspection(VEHICLE_TITLE);
      await session.openPhoto(/^Photo taken.*Scratches/);
      await session.saveScreenshots('photo-landscape');
      const pager = page.getByRole('slider');
      await pager.dblclick({ delay: 40 });
      await session.saveScreenshots('photo-zoomed');
      await pager.dblclick({ delay: 40 });
      await session.pressControl(/^Tip: /);
      await session.saveScreenshots('photo-tip-chooser');
      await session.pressControl('Cancel');
      await session.pressControl('Delete');
      await session.saveScreenshots('photo-delete');
      await session.pressControl('Cancel');
      await pager.scrollIntoViewIfNeeded();
      await session.swipeLeft(pager, 180);
      await session.waitForText('File changed since capture');
      await session.saveScreenshots('photo-file-changed');
      await session.swipeLeft(pager, 180);
      await session.waitForText("This photo's file is gone");
      await session.saveScreenshots('photo-file-missing');
      await session.swipeLeft(pager, 180);
      await session.waitForText('6 of 6');
      await session.fillField('Caption', 'Small stain on the driver’s seat');
      await session.saveKeyboardScreenshots('photo-caption-keyboard');
      await session.pressControl('Fingerprint');
      await session.scrollBy(2000);
      await session.saveScreenshots('photo-fingerprint');

      await phone.relaunch();
      await session.openInspection(MOVE_IN_TITLE);
      await session.openPhoto(/^Photo taken.*Doors/);
      await session.saveScreenshots('photo-portrait-finalized');
    },
  },
  {
    name: 'follow-up',
    hasSampleData: true,
    async run(session) {
      await session.openInspection(MOVE_OUT_TITLE);
      await session.saveScreenshots('follow-up-shot-list');
      await session.capturePhoto('Retake');
      await session.saveScreenshots('follow-up-retaken');
      await session.waitForToastToClose();
      await session.pressControl('Compare');
      await session.saveScreenshots('follow-up-compare');
      await session.pressControl('Next photo');
      await session.saveScreenshots('follow-up-compare-damage');
      await session.goBack();
      await session.pressControl('Generate report');
      await session.pressControl('Before and after');
      await session.saveScreenshots('follow-up-report');
      await session.goBack();
      await session.openPhoto(/^Photo taken/);
      await session.saveScreenshots('follow-up-photo');
      await session.pressControl(/^Earlier photo: /);
      await session.saveScreenshots('follow-up-pairing');

      await session.phone.relaunch();
      await session.openInspection(MOVE_IN_TITLE);
      await session.pressControl('Start follow-up');
      await session.saveScreenshots('follow-up-new');
      await session.goBack();
      await session.pressControl('Delete this inspection');
      await session.pressControl('Delete inspection');
      await session.openInspection(MOVE_OUT_TITLE);
      await session.saveScreenshots('follow-up-earlier-gone');
      await session.openPhoto(/^Photo taken/);
      await session.saveScreenshots('follow-up-earlier-photo-gone');
    },
  },
];
