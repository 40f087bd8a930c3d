import { readTimestamp } from '../../src/utils/readTimestamp';
import { FakeClock } from '../fakes/FakeClock';

function readTimestampAt(instant, timeZone) {
  const clock = new FakeClock();
  clock.setTime(instant, timeZone);
  return readTimestamp(clock);
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['America/Sao_Paulo', -180],
  ['Asia/Kathmandu', 345],
  ['America/St_Johns', -150],
  ['Pacific/Kiritimati', 840],
  ['Etc/GMT+12', -720],
])('the offset in %s is %i minutes', (timeZone, utcOffsetMinutes) => {
  expect(readTimestampAt('2027-03-14T16:00:00Z', timeZone)).toEqual({
    instant: '2027-03-14T16:00:00.000Z',
    utcOffsetMinutes,
  });
});

test('the offset in UTC is positive zero', () => {
  const timestamp = readTimestampAt('2027-03-14T16:00:00.400Z', 'UTC');

  expect(timestamp.utcOffsetMinutes).toBe(0);
});

test('milliseconds do not disturb the offset', () => {
  const timestamp = readTimestampAt('2027-03-14T16:00:59.999Z', 'Asia/Tokyo');

  expect(timestamp.utcOffsetMinutes).toBe(540);
});

test.each([
  ['2027-10-31T00:59:59.999Z', 120],
  ['2027-10-31T01:00:00.000Z', 60],
])('at %s, as summer time ends, Berlin is at %i', (instant, expectedOffset) => {
  const timestamp = readTimestampAt(instant, 'Europe/Berlin');

  expect(timestamp.utcOffsetMinutes).toBe(expectedOffset);
});

test('the offset is right in the hour after local midnight', () => {
  const timestamp = readTimestampAt('2027-03-14T23:30:00Z', 'Europe/Berlin');

  expect(timestamp.utcOffsetMinutes).toBe(60);
});

test('the clock is read once', () => {
  const clock = new FakeClock();

  readTimestamp(clock);

  expect(clock.readCount).toBe(1);
});

test("an unknown zone keeps the instant and uses the engine's offset", () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);

  expect(readTimestampAt('2027-03-14T16:00:00Z', 'Not/AZone')).toEqual({
    instant: '2027-03-14T16:00:00.000Z',
    utcOffsetMinutes: 330,
  });
});

test("an impossible offset is replaced by the engine's", () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);

  // Local mean time in Manila was almost 16 hours behind UTC.
  const timestamp = readTimestampAt('1840-03-14T16:00:00Z', 'Asia/Manila');

  expect(timestamp.utcOffsetMinutes).toBe(330);
});
