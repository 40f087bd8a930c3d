import type { Scenario, ScreenshotSession } from '../ScreenshotSession';
import { MOVE_IN_TITLE, PARCEL_TITLE, VEHICLE_TITLE } from './sampleTitles';

const UP_NEXT = /^Capture up next/;

async function createInspection(
  session: ScreenshotSession,
  typeLabel: string,
): Promise<void> {
  await session.phone.relaunch();
  await session.pressControl('New inspection');
  await session.pressControl(typeLabel);
  await session.pressControl('Create');
}

export const DETAIL_SCENARIOS: readonly Scenario[] = [
  {
    name: 'detail-new',
    hasSampleData: false,
    async run(session) {
      await createInspection(session, 'General');
      await session.saveScreenshots('detail-general-empty');
      await session.pressControl('Generate report');
      await session.saveScreenshots('report-no-photos');
      await createInspection(session, 'House/Apartment');
      await session.saveScreenshots('detail-house-empty');
      await createInspection(session, 'Vehicle');
      await session.saveScreenshots('detail-vehicle-empty');
      await session.capturePhoto(UP_NEXT);
      await session.saveScreenshots('detail-saved-toast');
      for (let skipCount = 0; skipCount < 15; skipCount++) {
        await session.pressControl('Skip');
      }
      await session.saveScreenshots('detail-skipped');
    },
  },
  {
    name: 'detail-samples',
    hasSampleData: true,
    async run(session) {
      const { phone } = session;
      await session.openInspection(VEHICLE_TITLE);
      await session.saveScreenshots('detail-vehicle');
      await session.pressControl('Finalize');
      await session.saveScreenshots('detail-finalize');
      await session.pressControl('Cancel');
      await session.pressControl(/^Left side, 1 photo/);
      await session
        .getControl(/^Exterior, /)
        .evaluate((element) => element.scrollIntoView());
      await session.saveScreenshots('detail-checklist');
      await session.goBack();
      await session.openInspection(PARCEL_TITLE);
      await session.saveScreenshots('detail-general');
      await session.goBack();
      await session.openInspection(MOVE_IN_TITLE);
      await session.saveScreenshots('detail-finalized');

      await phone.controls.removePhotoFile({ photoIndex: 1 });
      await phone.controls.setClock('2026-11-01T09:15:00Z');
      await phone.relaunch();
      await session.saveScreenshots('inspections-file-missing');
      await session.openInspection(VEHICLE_TITLE);
      await session.capturePhoto('Capture');
      await session.waitForToastToClose();
      await session.scrollToHeading('Photos');
      await session.saveScreenshots('detail-grid');
      await session.scrollBy(5000);
      await session.saveScreenshots('detail-end');
      await session.pressControl(/clock changed/);
      await session.saveScreenshots('photo-clock-changed');
    },
  },
  {
    name: 'detail-full',
    hasSampleData: false,
    async run(session) {
      const { phone } = session;
      await phone.controls.seedPhotos(16);
      await phone.relaunch();
      await session.openInspection('Whole-house inventory');
      await session.saveScreenshots('detail-all-done');
      await phone.controls.seedPhotos(300);
      await phone.relaunch();
      await session.pressControl(/300 photos/);
      await session.saveScreenshots('detail-300');
      await session.pressControl('Generate report');
      await session.waitForText('Too large for email');
      await session.saveScreenshots('report-too-large');
    },
  },
  {
    name: 'capture',
    hasSampleData: true,
    async run(session) {
      const { controls, takeShot } = session.phone;
      await session.openInspection(VEHICLE_TITLE);
      await controls.setConditions({ cameraAccess: 'denied' });
      await session.pressControl('Capture');
      await session.saveScreenshots('capture-denied');
      await session.pressControl('Not now');
      await controls.setConditions({ cameraAccess: 'unavailable' });
      await session.pressControl('Capture');
      await session.saveScreenshots('capture-unavailable');
      await session.pressControl('OK');
      await controls.setConditions({
        cameraAccess: 'granted',
        freeByteCount: 20_000_000,
      });
      await session.pressControl('Capture');
      await session.saveScreenshots('capture-low-storage');
      await session.pressControl('OK');
      await controls.setConditions({ freeByteCount: null });
      await session.pressControl('Capture');
      await session.saveScreenshots('capture-viewfinder');
      await session.pressControl('Cancel');
      await session.saveScreenshots('capture-cancelled');
      await controls.injectFault('fileWrite');
      await session.pressControl('Capture');
      await takeShot();
      await session.waitForText("Couldn't save, try again");
      await session.saveScreenshots('capture-save-failed');
      await controls.setConditions({ fileDelayMilliseconds: 30_000 });
      await session.pressControl('Try again');
      await session.saveScreenshots('capture-retrying');
      await session.phone.relaunch();
      await session.pressControl('OK');
      await session.pressControl('Capture');
      await takeShot();
      await session.waitForText('Saving…');
      await session.saveScreenshots('capture-saving');
    },
  },
];
