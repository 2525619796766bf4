export const CATEGORIES = [
  'retail',
  'hospitality',
  'kitchen',
  'cleaning',
  'warehouse',
  'driving',
  'office',
  'care',
  'trades',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];
