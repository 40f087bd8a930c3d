import dayjs, { type Dayjs } from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import utc from 'dayjs/plugin/utc';
import type { Settings } from '../models/settings';
import type { Timestamp } from '../models/timestamp';

dayjs.extend(utc);
dayjs.extend(customParseFormat);

/**
 * Shifts the instant by its stored offset and stays in UTC mode, so that the
 * device's current zone and locale cannot affect the result.
 */
function getWallClock({ instant, utcOffsetMinutes }: Timestamp): Dayjs {
  return dayjs.utc(instant).add(utcOffsetMinutes, 'minute');
}

/** `+05:45` */
export function formatUtcOffset({ utcOffsetMinutes }: Timestamp): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const magnitude = dayjs.utc(0).add(Math.abs(utcOffsetMinutes), 'minute');
  return `${sign}${magnitude.format('HH:mm')}`;
}

function formatOffsetSuffix(timestamp: Timestamp, showOffset: boolean): string {
  return showOffset ? ` ${formatUtcOffset(timestamp)}` : '';
}

/** `14 Mar 2027` */
export function formatCalendarDate(timestamp: Timestamp): string {
  return getWallClock(timestamp).format('D MMM YYYY');
}

/** `Sunday, 14 Mar 2027` */
export function formatWeekdayDate(timestamp: Timestamp): string {
  return getWallClock(timestamp).format('dddd, D MMM YYYY');
}

/** `22:42:07` or `10:42:07 PM`, with ` +01:00` if `showOffset` is set. */
export function formatTimeOfDay(
  timestamp: Timestamp,
  { clock24h, showOffset }: Settings,
): string {
  const pattern = clock24h ? 'HH:mm:ss' : 'h:mm:ss A';
  const timeOfDay = getWallClock(timestamp).format(pattern);
  return `${timeOfDay}${formatOffsetSuffix(timestamp, showOffset)}`;
}

/** `14 Mar 2027 10:42:07 +01:00` */
export function formatScreenTimestamp(
  timestamp: Timestamp,
  settings: Settings,
): string {
  return `${formatCalendarDate(timestamp)} ${formatTimeOfDay(timestamp, settings)}`;
}

/** `2027-03-14 10:42:07 +01:00`, always in 24-hour form. */
export function formatReportTimestamp(
  timestamp: Timestamp,
  showOffset: boolean,
): string {
  const dateAndTime = getWallClock(timestamp).format('YYYY-MM-DD HH:mm:ss');
  return `${dateAndTime}${formatOffsetSuffix(timestamp, showOffset)}`;
}

/** `20270314-1042`, or `20270314-104207` with `precision` of `second`. */
export function formatFileNameStamp(
  timestamp: Timestamp,
  precision: 'minute' | 'second',
): string {
  return getWallClock(timestamp).format(
    precision === 'minute' ? 'YYYYMMDD-HHmm' : 'YYYYMMDD-HHmmss',
  );
}
