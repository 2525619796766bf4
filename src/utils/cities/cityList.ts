import type {City, CityRow} from './types';

/** The inline `require` keeps 1 MB of data out of the start-up path. */
export function getCityRows(): CityRow[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@/assets/cities/cities.json') as CityRow[];
}

export function createCity(row: CityRow, index: number): City {
  const [name, countryCode, lat, lng, , , regionName = null] = row;
  return {id: index, name, countryCode, lat, lng, regionName};
}
