import {atom} from 'jotai';

const MINUTE_MS = 60_000;

/** Changes once a minute while mounted, so that relative times stay current. */
export const currentMinuteAtom = atom(0);

currentMinuteAtom.onMount = setMinute => {
  const interval = setInterval(
    () => setMinute(Math.floor(Date.now() / MINUTE_MS)),
    MINUTE_MS,
  );
  return () => clearInterval(interval);
};
