import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import type {
  BBox,
  Feature,
  FeatureCollection,
  GeometryCollection,
  MultiPolygon,
  Polygon,
  Position,
} from 'geojson';

import type {Coordinates} from '../../src/adapters/types';
import {traceRivers} from './traceRivers';

type Rings = Position[][];

/** A pond of fewer positions is drawn as a stray triangle or quadrangle. */
const MIN_LAKE_POSITION_COUNT = 7;
const RIVER_CELL_DEGREES = 0.04;

export function createPolygon(coordinates: Rings): Feature {
  return {
    type: 'Feature',
    properties: {},
    geometry: {type: 'Polygon', coordinates},
  };
}

function getBounds([outerRing = []]: Rings): [number, number, number, number] {
  return outerRing.reduce<[number, number, number, number]>(
    ([west, south, east, north], [lng = 0, lat = 0]) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

function intersectsBounds(rings: Rings, bounds: BBox): boolean {
  const [west, south, east, north] = getBounds(rings);
  return (
    west <= bounds[2] &&
    east >= bounds[0] &&
    south <= bounds[3] &&
    north >= bounds[1]
  );
}

/**
 * world-atlas is spherical, so a ring can jump from 180 to -180. Such a polygon
 * becomes one continuous copy on each side, for the caller to clip.
 */
function splitAtAntimeridian(rings: Rings): Rings[] {
  const [west, , east] = getBounds(rings);
  if (east - west < 180) {
    return [rings];
  }
  return [0, -360].map(offset =>
    rings.map(ring =>
      ring.map(([lng = 0, lat = 0]) => [((lng + 360) % 360) + offset, lat]),
    ),
  );
}

export function readCountries(
  packagesDirectory: string,
  scale: string,
): {land: Feature[]; borders: Feature[]} {
  const runTool = (name: string, args: string[], input: string): string =>
    execFileSync(path.join(packagesDirectory, '.bin', name), args, {
      input,
      encoding: 'utf8',
      maxBuffer: Infinity,
    });
  const topology = fs.readFileSync(
    path.join(packagesDirectory, `world-atlas/countries-${scale}.json`),
    'utf8',
  );
  const countries = JSON.parse(
    runTool('topo2geo', ['countries=-'], topology),
  ) as FeatureCollection<Polygon | MultiPolygon>;
  const mesh = runTool(
    'topomerge',
    ['--mesh', '--filter', 'a !== b', 'borders=countries'],
    topology,
  );
  return {
    land: countries.features
      // Its ring encircles the pole, which has no planar equivalent.
      .filter(({properties}) => properties?.name !== 'Antarctica')
      .flatMap(({geometry}) =>
        geometry.type === 'Polygon'
          ? [geometry.coordinates]
          : geometry.coordinates,
      )
      .flatMap(splitAtAntimeridian)
      .map(createPolygon),
    borders: (
      JSON.parse(runTool('topo2geo', ['borders=-'], mesh)) as FeatureCollection
    ).features,
  };
}

/** The centre of a river fragment, or one centre per grid cell of a long one. */
function getCenters([outerRing = []]: Rings): Coordinates[] {
  const [west, south] = getBounds([outerRing]);
  const cells = new Map<string, Position[]>();
  for (const [lng = 0, lat = 0] of outerRing) {
    const key = [lng - west, lat - south]
      .map(offset => Math.floor(offset / RIVER_CELL_DEGREES))
      .join();
    cells.set(key, [...(cells.get(key) ?? []), [lng, lat]]);
  }
  return [...cells.values()].map(positions => {
    const bounds = getBounds([positions]);
    return {lat: (bounds[1] + bounds[3]) / 2, lng: (bounds[0] + bounds[2]) / 2};
  });
}

/** The water that reaches into `bounds`, not yet clipped. */
export function readWater(
  packagesDirectory: string,
  bounds: BBox,
): {areas: Feature[]; rivers: Feature[]} {
  const inputPath = path.join(
    packagesDirectory,
    '@geo-maps/earth-waterbodies-25m/map.geo.json',
  );
  const {geometries} = JSON.parse(
    fs.readFileSync(inputPath, 'utf8'),
  ) as GeometryCollection<MultiPolygon>;
  const [rivers = [], lakes = [], seas = []] = geometries.map(({coordinates}) =>
    coordinates
      .filter(rings => intersectsBounds(rings, bounds))
      .map(rings => rings.filter(ring => intersectsBounds([ring], bounds))),
  );
  const recognisableLakes = lakes.filter(
    ([outerRing = []]) => outerRing.length >= MIN_LAKE_POSITION_COUNT,
  );
  return {
    areas: [...recognisableLakes, ...seas].map(createPolygon),
    rivers: traceRivers(rivers.flatMap(getCenters)),
  };
}
