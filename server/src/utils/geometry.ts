const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Position {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the bounds cross the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Haversine distance; `distance_km` is its SQL counterpart. */
export function getDistanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns a box around the circle. It spans every longitude when the circle meets a pole or the antimeridian. */
export function getEnclosingBounds(
  {lat, lng}: Position,
  radiusKm: number,
): Bounds {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const latDelta = angle / RADIANS_PER_DEGREE;
  const lngDelta =
    Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE)) /
    RADIANS_PER_DEGREE;
  const isWrapping =
    Math.abs(lat) + latDelta >= 90 || Math.abs(lng) + lngDelta > 180;
  return {
    west: isWrapping ? -180 : lng - lngDelta,
    south: lat - latDelta,
    east: isWrapping ? 180 : lng + lngDelta,
    north: lat + latDelta,
  };
}

export function isInsideBounds(
  {lat, lng}: Position,
  {west, south, east, north}: Bounds,
): boolean {
  const isInsideLongitudes =
    west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInsideLongitudes && lat >= south && lat <= north;
}
