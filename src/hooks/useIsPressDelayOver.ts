import { useEffect, useState } from 'react';

/** Longer than the gap between the two taps of a double tap. */
export const PRESS_DELAY_MILLISECONDS = 500;

/**
 * False just after mounting. A control that appears under the user's finger
 * waits for this, so that the second tap of a double tap cannot press it.
 */
export function useIsPressDelayOver(hasPressDelay: boolean): boolean {
  const [isOver, setIsOver] = useState(!hasPressDelay);
  useEffect(() => {
    if (isOver) {
      return;
    }
    const timer = setTimeout(() => setIsOver(true), PRESS_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [isOver]);
  return isOver;
}
