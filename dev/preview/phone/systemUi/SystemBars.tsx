import { type ReactElement, useEffect, useState } from 'react';
import { clock } from '../clock';

const REFRESH_INTERVAL_MILLISECONDS = 200;

function formatClockTime(): string {
  return new Date(clock.getEpochMilliseconds()).toLocaleTimeString('en-GB', {
    timeZone: clock.getTimeZone(),
    timeStyle: 'short',
  });
}

/** The status bar and the home indicator, drawn over the safe-area insets. */
export function SystemBars(): ReactElement {
  const [time, setTime] = useState(formatClockTime);

  useEffect(() => {
    const timer = setInterval(
      () => setTime(formatClockTime()),
      REFRESH_INTERVAL_MILLISECONDS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="system-bars" aria-hidden>
      {/* CSS draws the time, so that text queries find only the app's text. */}
      <div className="status-bar" data-time={time}>
        <svg width="52" height="14" viewBox="0 0 52 14" fill="currentColor">
          <path d="M16 7c0-.7-1-1.1-2-1.1h-3.6L6.4 0H4.8l2.1 5.9H3L1.7 4H.4l.8 3-.8 3h1.3L3 8.1h3.9L4.8 14h1.6l4-5.9H14c1 0 2-.4 2-1.1Z" />
          <rect
            x="24.5"
            y="1"
            width="24"
            height="12"
            rx="3.8"
            fill="none"
            stroke="currentColor"
            opacity="0.4"
          />
          <rect x="26.5" y="3" width="17" height="8" rx="2" />
          <path d="M50 5a2.2 2.2 0 0 1 0 4Z" opacity="0.4" />
        </svg>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
