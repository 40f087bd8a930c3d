import { z } from 'zod';

export const MIN_UTC_OFFSET_MINUTES = -12 * 60;
export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export const instantSchema = z.iso.datetime();

/** Minutes east of UTC: 60 is `+01:00`. */
export const utcOffsetSchema = z.number();

/** An instant with the UTC offset that the device had at that instant. */
export interface Timestamp {
  readonly instant: string;
  readonly utcOffsetMinutes: number;
}
