import type {Bounds} from '../utils/geometry.js';

// A cell of level n has sides of 2^-n degrees. The table map_cells holds the levels from MIN_LEVEL to MAX_ROLLUP_LEVEL.
const MIN_LEVEL = -5;
export const MAX_ROLLUP_LEVEL = 6;
/** From here on, zooming in hardly separates pins. */
export const STREET_LEVEL = 11;
/** At zoom z, a cell of level z - 6 is 91 points wide. */
const ZOOM_OFFSET = 6;
const MAX_CELLS_PER_SIDE = 24;

/** Returns one box, or two for bounds that cross the antimeridian. */
export function splitAtAntimeridian({
  west,
  south,
  east,
  north,
}: Bounds): Bounds[] {
  return west <= east
    ? [{west, south, east, north}]
    : [
        {west, south, east: 180, north},
        {west: -180, south, east, north},
      ];
}

/** Follows `zoom`, unless the bounds are too wide for it. */
export function getGridLevel(
  {west, south, east, north}: Bounds,
  zoom: number,
): number {
  const span = Math.max(east - west + (west > east ? 360 : 0), north - south);
  const level = Math.min(
    zoom - ZOOM_OFFSET,
    Math.log2(MAX_CELLS_PER_SIDE / span),
  );
  return Math.max(MIN_LEVEL, Math.floor(level));
}
