import type {Coordinates} from '@/adapters/types';

export interface City extends Coordinates {
  id: number;
  name: string;
  /** ISO 3166-1 alpha-2 code. */
  countryCode: string;
  /** A larger city nearby, set when `name` repeats within the country. */
  regionName: string | null;
}

/** A row of cities.json. Rows are sorted by descending prominence. */
export type CityRow = [
  name: string,
  countryCode: string,
  lat: number,
  lng: number,
  /** Estimated radius of the built-up area; 0 for a district of another city. */
  radiusKm: number,
  /** The folded name, then the folded alternate names, each after a `|`. */
  searchKeys: string,
  regionName?: string,
];
