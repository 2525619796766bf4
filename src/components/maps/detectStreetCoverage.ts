import type {MapHandle} from '@/adapters/mapTypes';

import {
  COVERAGE_LAYER_ID,
  STREET_CONTENT_LAYER_IDS,
} from './style/streetLayers';

/**
 * `masked`: a street tile covers the overview with its `coverage` polygon.
 * `unmasked`: a street tile without one is drawn over the overview.
 */
type StreetCoverage = 'masked' | 'unmasked' | 'none';

const CONTENT_RADIUS_POINTS = 100;

/** Examines only the centre, because each feature found is copied to JavaScript. */
export async function detectStreetCoverage(
  map: MapHandle,
): Promise<StreetCoverage> {
  const masks = await map.queryCenterFeatures([COVERAGE_LAYER_ID], 1);
  if (masks.length > 0) {
    return 'masked';
  }
  const features = await map.queryCenterFeatures(
    STREET_CONTENT_LAYER_IDS,
    CONTENT_RADIUS_POINTS,
  );
  return features.length > 0 ? 'unmasked' : 'none';
}
