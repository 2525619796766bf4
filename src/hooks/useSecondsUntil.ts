import {useEffect, useReducer} from 'react';

/** Whole seconds until `deadline` (milliseconds since the epoch), down to 0. */
export function useSecondsUntil(deadline: number): number {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  // Derived from the clock, because timers stop while the mail app is in front.
  const secondCount = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
  const isRunning = secondCount > 0;
  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const interval = setInterval(renderAgain, 1000);
    return () => clearInterval(interval);
  }, [isRunning]);
  return secondCount;
}
