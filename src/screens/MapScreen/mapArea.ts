import type {MapBounds, MapViewport} from '@/adapters/mapTypes';
import type {Coordinates} from '@/adapters/types';
import type {GetMapContentParams} from '@/api/generated/api';
import type {Filters} from '@/atoms/filters';
import {wrapLongitude} from '@/components/maps/mapCamera';
import type {MapMarkers} from '@/hooks/useMapContent';

/** Accepts unwrapped bounds, and wrapped ones where `west` exceeds `east`. */
export function containsPoint(
  {west, south, east, north}: MapBounds,
  {lat, lng}: Coordinates,
): boolean {
  const lngSpan = east >= west ? east - west : east - west + 360;
  const eastwardOffset = (((lng - west) % 360) + 360) % 360;
  return lat >= south && lat <= north && eastwardOffset <= lngSpan;
}

/** The bounds in the API's form: within ±180, and `west` may exceed `east`. */
export function wrapBounds({west, south, east, north}: MapBounds): MapBounds {
  const isWholeWorld = east - west >= 360;
  return {
    west: isWholeWorld ? -180 : wrapLongitude(west),
    east: isWholeWorld ? 180 : wrapLongitude(east),
    south: Math.max(south, -90),
    north: Math.min(north, 90),
  };
}

export function createMapParams(
  area: MapViewport,
  {maxAgeHours, categories}: Pick<Filters, 'maxAgeHours' | 'categories'>,
): GetMapContentParams {
  return {
    ...wrapBounds(area.bounds),
    zoom: Math.floor(area.zoom),
    maxAgeHours: maxAgeHours ?? undefined,
    categories,
  };
}

/** Whether a search of `viewport` could show more than that of `area` did. */
export function needsSearch(
  viewport: MapViewport,
  area: MapViewport,
  hasServerClusters: boolean,
): boolean {
  const {west, south, east, north} = viewport.bounds;
  const isInsideArea =
    west >= area.bounds.west &&
    east <= area.bounds.east &&
    south >= area.bounds.south &&
    north <= area.bounds.north;
  const isZoomedIn = Math.floor(viewport.zoom) > Math.floor(area.zoom);
  return !isInsideArea || (hasServerClusters && isZoomedIn);
}

export function getMarkersInBounds(
  {pins, clusters}: MapMarkers,
  bounds: MapBounds,
): MapMarkers {
  return {
    pins: pins.filter(pin => containsPoint(bounds, pin)),
    clusters: clusters.filter(cluster => containsPoint(bounds, cluster)),
  };
}

export function countNotices({pins, clusters}: MapMarkers): number {
  return clusters.reduce((total, {count}) => total + count, pins.length);
}
