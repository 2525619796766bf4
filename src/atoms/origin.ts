import type {Coordinates} from '@/adapters/types';

import {createPersistedAtom} from './createPersistedAtom';

/** The point that distances are measured from. */
export interface Origin extends Coordinates {
  /** A `device` origin follows the GPS position; a `city` origin is fixed. */
  source: 'device' | 'city';
  cityName: string | null;
}

/** Null until onboarding has finished. */
export const originAtom = createPersistedAtom<Origin | null>(
  'origin',
  () => null,
);
