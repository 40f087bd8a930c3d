import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { Timestamp } from '../models/timestamp';
import { formatCount } from './quantityFormat';

dayjs.extend(utc);

/** A unit is used from `minCount` upward; below that the next one is. */
const UNITS = [
  { unit: 'year', minCount: 3 },
  { unit: 'month', minCount: 2 },
  { unit: 'day', minCount: 2 },
  { unit: 'hour', minCount: 2 },
  { unit: 'minute', minCount: 1 },
] as const;

/** `14 months apart`, rounded to the nearest unit. */
export function formatElapsedTime(first: Timestamp, second: Timestamp): string {
  for (const { unit, minCount } of UNITS) {
    const count = Math.abs(
      dayjs.utc(second.instant).diff(dayjs.utc(first.instant), unit, true),
    );
    if (count >= minCount) {
      return `${formatCount(Math.round(count), unit)} apart`;
    }
  }
  return 'Less than a minute apart';
}
