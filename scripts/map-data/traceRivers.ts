import type {Feature} from 'geojson';

import type {Coordinates} from '../../src/adapters/types';
import {getDistanceKm} from '../../src/utils/distance';

const MAX_GAP_KM = 5.5;
const MAX_GAP_LATITUDE_DEGREES = MAX_GAP_KM / 111;
/** A shorter chain is more likely a group of ponds than a river. */
const MIN_FRAGMENT_COUNT = 6;

interface Fragment extends Coordinates {
  neighbours: Fragment[];
  /** Shared by all fragments that are connected to each other. */
  river: Fragment[];
}

function findGaps(fragments: Fragment[]): [Fragment, Fragment][] {
  return fragments
    .flatMap(from =>
      fragments
        .filter(
          to =>
            to.lat > from.lat && to.lat - from.lat < MAX_GAP_LATITUDE_DEGREES,
        )
        .map(to => ({from, to, distanceKm: getDistanceKm(from, to)})),
    )
    .filter(({distanceKm}) => distanceKm <= MAX_GAP_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({from, to}) => [from, to]);
}

/** Averages a fragment with its neighbours, which removes the zigzag. */
function getSmoothedPosition(fragment: Fragment): number[] {
  const points = [fragment, fragment, ...fragment.neighbours];
  return (['lng', 'lat'] as const).map(
    axis => points.reduce((sum, point) => sum + point[axis], 0) / points.length,
  );
}

/**
 * The source data has reduced each river to disconnected triangles. This joins
 * their centres along a minimum spanning forest (Kruskal's algorithm).
 */
export function traceRivers(centers: Coordinates[]): Feature[] {
  const fragments = centers.map(center => {
    const fragment: Fragment = {...center, neighbours: [], river: []};
    fragment.river.push(fragment);
    return fragment;
  });
  const links: [Fragment, Fragment][] = [];
  for (const [from, to] of findGaps(fragments)) {
    if (from.river !== to.river) {
      const river = [...from.river, ...to.river];
      river.forEach(fragment => (fragment.river = river));
      from.neighbours.push(to);
      to.neighbours.push(from);
      links.push([from, to]);
    }
  }
  return (
    links
      .filter(([from]) => from.river.length >= MIN_FRAGMENT_COUNT)
      // Drops the ends, so that a side channel of one fragment leaves no spur.
      .filter(link => link.every(({neighbours}) => neighbours.length > 1))
      .map(link => ({
        type: 'Feature',
        properties: {},
        geometry: {
          type: 'LineString',
          coordinates: link.map(getSmoothedPosition),
        },
      }))
  );
}
