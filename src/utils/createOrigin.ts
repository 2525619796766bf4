import type {Coordinates} from '@/adapters/types';
import type {Origin} from '@/atoms/origin';

import {type City, findNearestCity} from './cities';
import {getDistanceKm} from './distance';

/** Distances are shown to 0.1 km, so a smaller move is GPS noise. */
const MIN_MOVE_KM = 0.1;
/** About 2 km. */
const CITY_CELL_DEGREES = 0.02;

const getCityCell = ({lat, lng}: Coordinates): string =>
  [lat, lng].map(degrees => Math.round(degrees / CITY_CELL_DEGREES)).join();

export function createCityOrigin({lat, lng, name}: City): Origin {
  return {source: 'city', lat, lng, cityName: name};
}

export function createDeviceOrigin({lat, lng}: Coordinates): Origin {
  const cityName = findNearestCity({lat, lng})?.name ?? null;
  return {source: 'device', lat, lng, cityName};
}

/** Returns `origin` itself unless it follows the device and the device has moved. */
export function moveOrigin(origin: Origin, {lat, lng}: Coordinates): Origin {
  const position = {lat, lng};
  if (
    origin.source !== 'device' ||
    getDistanceKm(origin, position) < MIN_MOVE_KM
  ) {
    return origin;
  }
  // Keeping the name spares most starts the parsing of the city list.
  return getCityCell(origin) === getCityCell(position)
    ? {...origin, ...position}
    : createDeviceOrigin(position);
}
