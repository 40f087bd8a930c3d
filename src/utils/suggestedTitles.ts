import { type InspectionType, MAX_TITLE_LENGTH } from '../models/inspection';
import { truncateCharacters } from '../models/limitedText';
import type { Timestamp } from '../models/timestamp';
import { formatCalendarDate } from './timestampFormat';

const TITLE_SUBJECTS: Record<InspectionType, string> = {
  house: 'Home',
  vehicle: 'Vehicle',
  general: 'Inspection',
};

const FOLLOW_UP_SUFFIX_PATTERN = /, follow-up \d+ \w+ \d+$/;

/** `Vehicle 14 Mar 2027` */
export function suggestTitle(type: InspectionType, now: Timestamp): string {
  return `${TITLE_SUBJECTS[type]} ${formatCalendarDate(now)}`;
}

/** `Maple Street, follow-up 2 Apr 2028`. Replaces an earlier such suffix. */
export function suggestFollowUpTitle(
  baselineTitle: string,
  now: Timestamp,
): string {
  const suffix = `, follow-up ${formatCalendarDate(now)}`;
  const subject = truncateCharacters(
    baselineTitle.replace(FOLLOW_UP_SUFFIX_PATTERN, ''),
    MAX_TITLE_LENGTH - suffix.length,
  );
  return `${subject.trimEnd()}${suffix}`;
}
