export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

/** Returns the calendar day as YYYY-MM-DD, which is how the sv-SE locale writes it. */
export function getLocalDay(instant: Date, timeZone: string): string {
  return instant.toLocaleDateString('sv-SE', {timeZone});
}

/** Returns the Monday of the instant's UTC week, as YYYY-MM-DD. */
export function getWeekStart(instant: Date): string {
  const daysSinceMonday = (instant.getUTCDay() + 6) % 7;
  return getLocalDay(
    addMilliseconds(instant, -daysSinceMonday * DAY_MS),
    'UTC',
  );
}

/**
 * Counts the calendar days from `day` to `instant` in whichever of `timeZones` is furthest behind.
 * Given the user's zone then and now, a change of zone therefore never starts a new day early.
 */
export function countElapsedDays(
  day: string,
  instant: Date,
  timeZones: string[],
): number {
  const localDays = timeZones.map(timeZone =>
    Date.parse(getLocalDay(instant, timeZone)),
  );
  return (Math.min(...localDays) - Date.parse(day)) / DAY_MS;
}

export function isTimeZone(name: string): boolean {
  try {
    getLocalDay(new Date(0), name);
    return true;
  } catch {
    return false;
  }
}
