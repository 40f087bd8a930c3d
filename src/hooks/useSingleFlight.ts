import { useRef, useState } from 'react';

interface SingleFlight {
  readonly isRunning: boolean;
  readonly runAction: () => void;
}

/** Ignores calls while the promise that `action` returned is pending. */
export function useSingleFlight(action: () => unknown): SingleFlight {
  // A ref as well as state, because a second tap can precede the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function markRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(): void {
    if (isRunningRef.current) {
      return;
    }
    const result = action();
    if (result instanceof Promise) {
      markRunning(true);
      void result.finally(() => markRunning(false));
    }
  }

  return { isRunning, runAction };
}
