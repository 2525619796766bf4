import type {MapCamera} from '@/adapters/mapTypes';
import type {Coordinates} from '@/adapters/types';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
/** Street names are legible. */
export const STREET_ZOOM = 15;
/** A few districts fit on a phone screen. */
export const DISTRICT_ZOOM = 13;
/** A small map of the overview archive has place names and rivers in view. */
export const OVERVIEW_ZOOM = 11;

/** Shows Europe, for when no position is known. */
export const DEFAULT_CAMERA: MapCamera = {lat: 50, lng: 12, zoom: 3};

export function createCamera({lat, lng}: Coordinates, zoom: number): MapCamera {
  return {lat, lng, zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom))};
}

/** Maps a longitude on any copy of the world to the range ±180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}
