import {getDistanceKm} from '../../src/utils/distance';
import type {Place} from './readPlaces';

const MIN_PARENT_POPULATION = 100_000;
const MIN_POPULATION_RATIO = 3;
const RESIDENTS_PER_SQUARE_KM = 3500;

/** The radius of a disc that holds the population at a typical density. */
export function estimateRadiusKm({population}: Place): number {
  return Math.sqrt(population / RESIDENTS_PER_SQUARE_KM / Math.PI);
}

/**
 * GeoNames marks only some districts as sections; it lists those of Warsaw and
 * London as towns. They are found by lying within a much larger city and
 * sharing its administrative unit.
 */
export function findDistricts(places: Place[]): Set<Place> {
  const largeCities = places.filter(
    place => !place.isSection && place.population >= MIN_PARENT_POPULATION,
  );
  const isDistrictOf = (place: Place, city: Place): boolean =>
    city.population >= place.population * MIN_POPULATION_RATIO &&
    place.adminPath.startsWith(city.adminPath) &&
    getDistanceKm(place, city) <= estimateRadiusKm(city) * 1.5;
  return new Set(
    places.filter(
      place =>
        place.isSection || largeCities.some(city => isDistrictOf(place, city)),
    ),
  );
}
