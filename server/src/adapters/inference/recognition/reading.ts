/** What one engine read from one image of a line. */
export interface Reading {
  text: string;
  /** One probability per character of `text`. */
  probabilities: number[];
}

export const EMPTY_READING: Reading = {text: '', probabilities: []};

export function getConfidence({probabilities}: Reading): number {
  const total = probabilities.reduce((sum, value) => sum + value, 0);
  return total / Math.max(1, probabilities.length);
}
