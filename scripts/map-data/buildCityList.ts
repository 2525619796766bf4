import fs from 'node:fs';
import path from 'node:path';

import {foldName} from '../../src/utils/cities/foldName';
import type {CityRow} from '../../src/utils/cities/types';
import {getDistanceKm} from '../../src/utils/distance';
import {estimateRadiusKm, findDistricts} from './findDistricts';
import {LATIN_NAME_PATTERN, type Place} from './readPlaces';

const MIN_POPULATION = 1000;
const MIN_REGION_POPULATION = 50_000;
/** A core-country place ranks with a foreign one this many times larger. */
const CORE_COUNTRY_WEIGHT = 5;
const LANGUAGES = ['en', 'hu', 'pl'];

const roundTo = (value: number, digitCount: number): number =>
  Number(value.toFixed(digitCount));

const getProminence = (place: Place): number =>
  place.population * (place.isInCoreCountry ? CORE_COUNTRY_WEIGHT : 1);

/** Hungarian and Polish have their own names for cities of this area. */
const isInCentralEurope = ({lat, lng}: Place): boolean =>
  lat > 44 && lat < 57 && lng > 6 && lng < 31;

function hasSearchableAlternateNames(place: Place): boolean {
  const isNearby = place.isInCoreCountry || isInCentralEurope(place);
  return (
    place.isCapital || place.population >= (isNearby ? 100_000 : 1_500_000)
  );
}

/** Excludes airport codes (all capitals) and transliterations (no capital). */
const isProperName = (name: string): boolean =>
  LATIN_NAME_PATTERN.test(name) && /^\p{Lu}\p{Ll}/u.test(name);

function createSearchKeys(place: Place): string {
  const alternateNames = hasSearchableAlternateNames(place)
    ? place.alternateNames.filter(isProperName)
    : [];
  const keys = new Set([place.name, ...alternateNames].map(foldName));
  return `|${[...keys].join('|')}`;
}

function findRegionName(place: Place, places: Place[]): string | undefined {
  const compatriots = places.filter(
    other => other.countryCode === place.countryCode && other !== place,
  );
  if (!compatriots.some(other => other.name === place.name)) {
    return undefined;
  }
  return compatriots
    .filter(
      other =>
        other.name !== place.name &&
        !other.isSection &&
        other.population > Math.max(MIN_REGION_POPULATION, place.population),
    )
    .sort((a, b) => getDistanceKm(place, a) - getDistanceKm(place, b))[0]?.name;
}

function createCountryNames(places: Place[]): Record<string, unknown> {
  const codes = [...new Set(places.map(place => place.countryCode))].sort();
  return Object.fromEntries(
    LANGUAGES.map(language => {
      const names = new Intl.DisplayNames(language, {type: 'region'});
      const entries = codes.map(code => [code, names.of(code)]);
      return [language, Object.fromEntries(entries)];
    }),
  );
}

export function buildCityList(
  allPlaces: Place[],
  outputDirectory: string,
): void {
  const places = allPlaces
    .filter(place => place.population > MIN_POPULATION)
    .sort((first, second) => getProminence(second) - getProminence(first));
  const districts = findDistricts(places);
  const rows = places.map((place): CityRow => {
    const row: CityRow = [
      place.name,
      place.countryCode,
      roundTo(place.lat, 3),
      roundTo(place.lng, 3),
      districts.has(place) ? 0 : roundTo(estimateRadiusKm(place), 1),
      createSearchKeys(place),
    ];
    const regionName = findRegionName(place, places);
    if (regionName) {
      row[6] = regionName;
    }
    return row;
  });
  fs.writeFileSync(
    path.join(outputDirectory, 'cities.json'),
    `[\n${rows.map(row => JSON.stringify(row)).join(',\n')}\n]\n`,
  );
  fs.writeFileSync(
    path.join(outputDirectory, 'countryNames.json'),
    `${JSON.stringify(createCountryNames(places))}\n`,
  );
}
