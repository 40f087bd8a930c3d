// Run in a child process, because a process cannot change its default locale.
import { DEFAULT_SETTINGS } from '../../src/models/settings';
import { readTimestamp } from '../../src/utils/readTimestamp';
import {
  formatFileNameStamp,
  formatReportTimestamp,
  formatScreenTimestamp,
} from '../../src/utils/timestampFormat';
import { FakeClock } from '../fakes/FakeClock';

const clock = new FakeClock();
clock.setTime('2027-03-14T16:00:00Z', 'America/Sao_Paulo');
const timestamp = readTimestamp(clock);
const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();

console.log(
  JSON.stringify({
    locale,
    timeZone,
    screen: formatScreenTimestamp(timestamp, DEFAULT_SETTINGS),
    report: formatReportTimestamp(timestamp, true),
    fileName: formatFileNameStamp(timestamp, 'minute'),
  }),
);
