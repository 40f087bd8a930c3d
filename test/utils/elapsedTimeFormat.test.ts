import { formatElapsedTime } from '../../src/utils/elapsedTimeFormat';

const START = { instant: '2027-03-14T09:00:00Z', utcOffsetMinutes: 60 };

test.each([
  ['2027-03-14T09:00:59Z', 'Less than a minute apart'],
  ['2027-03-14T09:01:00Z', '1 minute apart'],
  ['2027-03-14T10:59:00Z', '119 minutes apart'],
  ['2027-03-14T11:00:00Z', '2 hours apart'],
  ['2027-03-17T09:00:00Z', '3 days apart'],
  ['2028-05-13T09:00:00Z', '14 months apart'],
  ['2028-05-14T09:00:00Z', '14 months apart'],
  ['2030-03-14T09:00:00Z', '3 years apart'],
])('until %s is "%s"', (instant, expectedText) => {
  expect(formatElapsedTime(START, { ...START, instant })).toBe(expectedText);
});

test('a different offset adds no time', () => {
  expect(formatElapsedTime(START, { ...START, utcOffsetMinutes: -300 })).toBe(
    'Less than a minute apart',
  );
});

test('a second timestamp that is earlier gives no negative count', () => {
  expect(
    formatElapsedTime(START, { ...START, instant: '2027-03-11T09:00:00Z' }),
  ).toBe('3 days apart');
});
