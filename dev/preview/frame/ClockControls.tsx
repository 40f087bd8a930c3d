import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { getConditions, setConditions } from '../conditions';

const MILLISECONDS_PER_HOUR = 3_600_000;
const TIME_ZONES = Intl.supportedValuesOf('timeZone');
const CLOCK_SHIFTS = [
  { label: '−1 day', hourCount: -24 },
  { label: '−1 h', hourCount: -1 },
  { label: '+1 h', hourCount: 1 },
  { label: '+1 day', hourCount: 24 },
];

export const ClockControls = observer((): ReactElement => {
  const { clockOffsetMilliseconds, timeZone } = getConditions();

  function shiftClock(hourCount: number): void {
    setConditions({
      clockOffsetMilliseconds:
        clockOffsetMilliseconds + hourCount * MILLISECONDS_PER_HOUR,
    });
  }

  return (
    <>
      <div className="row" role="group" aria-label="Clock">
        <span>Clock</span>
        <div className="segments">
          <button
            aria-pressed={clockOffsetMilliseconds === 0}
            onClick={() => setConditions({ clockOffsetMilliseconds: 0 })}
          >
            Actual
          </button>
          {CLOCK_SHIFTS.map(({ label, hourCount }) => (
            <button key={label} onClick={() => shiftClock(hourCount)}>
              {label}
            </button>
          ))}
        </div>
      </div>
      <label className="row">
        <span>Time zone</span>
        <select
          value={timeZone ?? ''}
          onChange={({ target }) =>
            setConditions({ timeZone: target.value || null })
          }
        >
          <option value="">Same as this computer</option>
          {TIME_ZONES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </>
  );
});
