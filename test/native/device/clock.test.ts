import { nativeClock } from '../../../src/services/native/nativeClock';
import { readTimestamp } from '../../../src/utils/readTimestamp';
import { RNLocalize } from '../support/systemModules';

const { DateTimeFormat } = Intl;

afterEach(() => {
  jest.useRealTimers();
  Intl.DateTimeFormat = DateTimeFormat;
});

test('each reading asks the operating system for the zone again', () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-14T16:00:00Z') });
  RNLocalize.getTimeZone
    .mockReturnValueOnce('America/Sao_Paulo')
    .mockReturnValueOnce('Asia/Kathmandu');

  expect([readTimestamp(nativeClock), readTimestamp(nativeClock)]).toEqual([
    { instant: '2027-03-14T16:00:00.000Z', utcOffsetMinutes: -180 },
    { instant: '2027-03-14T16:00:00.000Z', utcOffsetMinutes: 345 },
  ]);
});

test('the offset is right when Intl prints 00:30 as 24:30, as Hermes does on Android', () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-14T10:30:00Z') });
  RNLocalize.getTimeZone.mockReturnValueOnce('Pacific/Honolulu');
  Intl.DateTimeFormat = jest.fn(
    (locale, options) =>
      new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
  ) as any;

  expect(readTimestamp(nativeClock).utcOffsetMinutes).toBe(-600);
});
