import {
  MAX_UTC_OFFSET_MINUTES,
  MIN_UTC_OFFSET_MINUTES,
  type Timestamp,
} from '../models/timestamp';
import type { Clock } from '../services/DeviceServices';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Reads the clock once, synchronously, for both the instant and the offset. */
export function readTimestamp(clock: Clock): Timestamp {
  const date = new Date(clock.getEpochMilliseconds());
  const offsetMinutes =
    findZoneOffsetMinutes(date, clock) ?? -date.getTimezoneOffset();
  // `|| 0` replaces negative zero.
  return { instant: date.toISOString(), utcOffsetMinutes: offsetMinutes || 0 };
}

/**
 * Hermes caches the zone that it started in, so `getTimezoneOffset` is stale
 * after a flight. This derives the offset from the zone that `clock` reports
 * now. Returns null if the engine rejects the zone or the result is impossible.
 */
function findZoneOffsetMinutes(date: Date, clock: Clock): number | null {
  try {
    const wallClockTime = getWallClockTime(date, clock.getTimeZone());
    const offsetMinutes = Math.round(
      (wallClockTime - date.getTime()) / MILLISECONDS_PER_MINUTE,
    );
    const isPossible =
      offsetMinutes >= MIN_UTC_OFFSET_MINUTES &&
      offsetMinutes <= MAX_UTC_OFFSET_MINUTES;
    return isPossible ? offsetMinutes : null;
  } catch {
    return null;
  }
}

/** Returns the local date and time in `timeZone` as if they were UTC. */
function getWallClockTime(date: Date, timeZone: string): number {
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  }).format(date);
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = (
    text.match(/\d+/g) ?? []
  ).map(Number);
  // Hermes on Android treats 'h23' as 'h24' and prints 00:30 as 24:30.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second);
}
