interface BackoffRange {
  firstMs: number;
  maxMs: number;
}

/** Doubles with each failure. The jitter keeps clients from returning together after an outage. */
export function getBackoffMs(
  failureCount: number,
  {firstMs, maxMs}: BackoffRange,
): number {
  const limitMs = Math.min(firstMs * 2 ** failureCount, maxMs);
  return (limitMs * (1 + Math.random())) / 2;
}
