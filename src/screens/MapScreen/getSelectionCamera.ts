import type {MapCamera, MapViewport} from '@/adapters/mapTypes';
import type {Coordinates} from '@/adapters/types';
import {createCamera} from '@/components/maps/mapCamera';

/**
 * The camera that lifts `pin` clear of the preview card and the attribution:
 * to the centre, or on a short screen to a third of the map's height from the
 * top. Null if the pin is already that high.
 */
export function getSelectionCamera(
  pin: Coordinates,
  {lat, lng, zoom, bounds}: MapViewport,
  isShortScreen: boolean,
): MapCamera | null {
  const latOffset = isShortScreen ? (bounds.north - lat) / 3 : 0;
  const centerLat = pin.lat - latOffset;
  return centerLat < lat ? createCamera({lat: centerLat, lng}, zoom) : null;
}
