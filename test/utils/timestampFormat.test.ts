import {
  formatFileNameStamp,
  formatReportTimestamp,
  formatScreenTimestamp,
  formatTimeOfDay,
  formatUtcOffset,
  formatWeekdayDate,
} from '../../src/utils/timestampFormat';

const TIMESTAMP = { instant: '2027-03-14T21:42:07.999Z', utcOffsetMinutes: 60 };

test('a screen shows the time in the stored offset, without rounding', () => {
  expect(
    formatScreenTimestamp(TIMESTAMP, { clock24h: true, showOffset: true }),
  ).toBe('14 Mar 2027 22:42:07 +01:00');
});

test('a screen omits the offset when the setting is off', () => {
  expect(
    formatScreenTimestamp(TIMESTAMP, { clock24h: true, showOffset: false }),
  ).toBe('14 Mar 2027 22:42:07');
});

test.each([
  ['2027-03-14T00:00:00Z', '12:00:00 AM'],
  ['2027-03-14T11:59:59Z', '11:59:59 AM'],
  ['2027-03-14T12:00:00Z', '12:00:00 PM'],
  ['2027-03-14T13:05:00Z', '1:05:00 PM'],
])('%s is %s in 12-hour form', (instant, expectedText) => {
  expect(
    formatTimeOfDay(
      { instant, utcOffsetMinutes: 0 },
      { clock24h: false, showOffset: false },
    ),
  ).toBe(expectedText);
});

test.each([
  [true, '2027-03-14 22:42:07 +01:00'],
  [false, '2027-03-14 22:42:07'],
])('a report with showOffset %s prints %s', (showOffset, expectedText) => {
  expect(formatReportTimestamp(TIMESTAMP, showOffset)).toBe(expectedText);
});

test.each([
  [0, '+00:00'],
  [345, '+05:45'],
  [-30, '-00:30'],
  [-210, '-03:30'],
  [840, '+14:00'],
])('an offset of %i minutes is %s', (utcOffsetMinutes, expectedText) => {
  expect(formatUtcOffset({ ...TIMESTAMP, utcOffsetMinutes })).toBe(
    expectedText,
  );
});

test('the offset carries the date into the next year', () => {
  expect(
    formatWeekdayDate({
      instant: '2027-12-31T23:30:00Z',
      utcOffsetMinutes: 60,
    }),
  ).toBe('Saturday, 1 Jan 2028');
});

test.each([
  ['minute', '20270314-2242'],
  ['second', '20270314-224207'],
] as const)('a file name stamp to the %s is %s', (precision, expectedText) => {
  expect(formatFileNameStamp(TIMESTAMP, precision)).toBe(expectedText);
});
