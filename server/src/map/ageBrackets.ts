/** The app's date filters. A listing's `age_bracket` is the number of these limits that it has passed. */
export const AGE_LIMIT_HOURS = [24, 7 * 24, 30 * 24];

/** Returns the oldest bracket that can hold a listing of at most `maxAgeHours`. */
export function getOldestBracket(maxAgeHours: number = Infinity): number {
  return AGE_LIMIT_HOURS.filter(limit => limit < maxAgeHours).length;
}
