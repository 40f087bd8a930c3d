import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

test.each([
  ['ar-EG', 'Africa/Cairo'],
  ['th-TH', 'Asia/Bangkok'],
  // Summer time starts in this zone on the day of the timestamp.
  ['en-US', 'America/Los_Angeles'],
])(
  'under %s in %s, times have ASCII digits, the Gregorian year and their own offset',
  (locale, timeZone) => {
    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', join(__dirname, 'printTimestampFormats.ts')],
      {
        encoding: 'utf8',
        env: { ...process.env, LC_ALL: locale.replace('-', '_'), TZ: timeZone },
        stdio: 'pipe',
      },
    );

    expect(JSON.parse(output)).toEqual({
      locale,
      timeZone,
      screen: '14 Mar 2027 13:00:00 -03:00',
      report: '2027-03-14 13:00:00 -03:00',
      fileName: '20270314-1300',
    });
  },
);
