import {
  launchOnDetail,
  type OpenedInspection,
  TITLE,
} from '../support/appFlows';
import { enterText, press } from '../support/userActions';

export const BASELINE_TITLE = TITLE;
export const FOLLOW_UP_TITLE = 'Return';

/** From the detail screen of the earlier inspection to that of the new one. */
export async function startFollowUp(title = FOLLOW_UP_TITLE): Promise<void> {
  await press('Start follow-up');
  await enterText('Title', title);
  await press('Create');
}

/**
 * Opens a follow-up made 14 months after a vehicle inspection of 3 photos, in
 * another offset, and retakes the first photos. Returns the earlier inspection.
 */
export async function launchOnFollowUp(
  retakeCount = 0,
): Promise<OpenedInspection> {
  const baseline = await launchOnDetail({
    photoCount: 3,
    caption: 'Stone chip',
  });
  const { clock } = baseline.device;
  clock.setTime('2028-05-20T15:00:00Z', 'Asia/Kathmandu');
  await startFollowUp();
  for (let index = 0; index < retakeCount; index += 1) {
    await press('Retake');
    clock.advanceSeconds(1);
  }
  return baseline;
}
