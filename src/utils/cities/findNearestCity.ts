import type {Coordinates} from '@/adapters/types';
import {getDistanceKm} from '@/utils/distance';

import {createCity, getCityRows} from './cityList';
import type {City} from './types';

const MAX_DISTANCE_KM = 50;
const KM_PER_LATITUDE_DEGREE = 111;

/**
 * The city that `coordinates` is in or next to, never one of its districts.
 * Distance is measured in city radii, so that the outskirts of a large city
 * are not named after a village whose centre happens to be closer.
 */
export function findNearestCity(coordinates: Coordinates): City | null {
  let nearestCity: City | null = null;
  let minRelativeDistance = Infinity;
  getCityRows().forEach((row, index) => {
    const [, , lat, lng, radiusKm] = row;
    const northingKm = Math.abs(lat - coordinates.lat) * KM_PER_LATITUDE_DEGREE;
    if (radiusKm === 0 || northingKm > MAX_DISTANCE_KM) {
      return;
    }
    const distanceKm = getDistanceKm(coordinates, {lat, lng});
    const relativeDistance = distanceKm / radiusKm;
    if (
      distanceKm <= MAX_DISTANCE_KM &&
      relativeDistance < minRelativeDistance
    ) {
      minRelativeDistance = relativeDistance;
      nearestCity = createCity(row, index);
    }
  });
  return nearestCity;
}
