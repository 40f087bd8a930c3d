import type { Clock } from '../../src/services/DeviceServices';

/** Stands still until it is set. It starts at 10:42:07 +01:00 in Berlin. */
export class FakeClock implements Clock {
  timeZone = 'Europe/Berlin';
  readCount = 0;

  private epochMilliseconds = Date.parse('2027-03-14T09:42:07Z');

  setTime(instant: string, timeZone = this.timeZone): void {
    this.epochMilliseconds = Date.parse(instant);
    this.timeZone = timeZone;
  }

  /** A negative `seconds` moves the clock back. */
  advanceSeconds(seconds: number): void {
    this.epochMilliseconds += seconds * 1000;
  }

  getEpochMilliseconds(): number {
    this.readCount += 1;
    return this.epochMilliseconds;
  }

  getTimeZone(): string {
    return this.timeZone;
  }
}
