import { type InspectionType, MAX_TITLE_LENGTH } from '../models/inspection';
import { truncateCharacters } from '../models/limitedText';
import type { Timestamp } from '../models/timestamp';
import { formatCalendarDate } from './timestampFormat';

const TITLE_SUBJECTS: Record<InspectionType, string> = {
  house: 'Home',
  vehicle: 'Vehicle',
  general: 'Inspection',
};

const FOLLOW_UP_PREFIX_PATTERN = /^Follow-up(?: (\d+))?: /;

/** `Vehicle 14 Mar 2027` */
export function suggestTitle(type: InspectionType, now: Timestamp): string {
  return `${TITLE_SUBJECTS[type]} ${formatCalendarDate(now)}`;
}

/** `Follow-up: Maple Street`, and after that `Follow-up 2: Maple Street`. */
export function suggestFollowUpTitle(baselineTitle: string): string {
  const match = FOLLOW_UP_PREFIX_PATTERN.exec(baselineTitle);
  const prefix = match
    ? `Follow-up ${Number(match[1] ?? 1) + 1}: `
    : 'Follow-up: ';
  const subject = baselineTitle.replace(FOLLOW_UP_PREFIX_PATTERN, '');
  return truncateCharacters(`${prefix}${subject}`, MAX_TITLE_LENGTH);
}
