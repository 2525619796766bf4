import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type {BBox, Feature} from 'geojson';

import {findDistricts} from './findDistricts';
import {createPolygon, readCountries, readWater} from './readGeometry';
import type {Place} from './readPlaces';

/** At zoom 8, an extent of 8192 units resolves about 13 m in Budapest. */
const MAX_ZOOM = 8;
const TILE_EXTENT = 8192;

const WORLD_BOUNDS: BBox = [-180, -85, 180, 85];
/** Hungary with Poland, and Britain with Ireland. */
const DETAIL_BOUNDS: BBox[] = [
  [13.9, 45.6, 24.3, 55.1],
  [-10.9, 49.8, 1.9, 61],
];

const PLACE_MIN_ZOOMS = {metropolis: 2, city: 5, town: 7, village: 8};
type PlaceClass = keyof typeof PLACE_MIN_ZOOMS;

/** Maps each staging layer to a tile layer and its zoom range. */
const LAYER_CONFIGURATION = {
  sea: {target_name: 'sea', minzoom: 0},
  coarse_land: {target_name: 'land', minzoom: 0, maxzoom: 4},
  fine_land: {target_name: 'land', minzoom: 5},
  // The detailed water includes the sea, so it redraws the coast on these.
  detail_land: {target_name: 'land', minzoom: 7},
  water: {target_name: 'water', minzoom: 7},
  river: {target_name: 'river', minzoom: 7},
  coarse_boundary: {target_name: 'boundary', minzoom: 0, maxzoom: 4},
  fine_boundary: {target_name: 'boundary', minzoom: 5},
  ...Object.fromEntries(
    Object.entries(PLACE_MIN_ZOOMS).map(([placeClass, minzoom]) => [
      placeClass,
      {target_name: 'place', minzoom},
    ]),
  ),
};

function createRectangle([west, south, east, north]: BBox): Feature {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return createPolygon([ring]);
}

function classifyPlace(place: Place, isDistrict: boolean): PlaceClass {
  if (isDistrict || place.population < 10_000) {
    return 'village';
  }
  if (place.population >= 1_000_000) {
    return 'metropolis';
  }
  return place.isCapital || place.population >= 100_000 ? 'city' : 'town';
}

function createPlaceFeatures(places: Place[]): Feature[] {
  const districts = findDistricts(places);
  return places.map(place => ({
    type: 'Feature',
    properties: {
      name: place.name,
      class: classifyPlace(place, districts.has(place)),
      population: place.population,
    },
    geometry: {type: 'Point', coordinates: [place.lng, place.lat]},
  }));
}

function runOgr2ogr(args: (string | number)[]): void {
  execFileSync('ogr2ogr', args.map(String), {
    stdio: 'inherit',
    // An ocean polygon exceeds GDAL's default size limit for one object.
    env: {...process.env, OGR_GEOJSON_MAX_OBJ_SIZE: '0'},
  });
}

/** Collects every layer in one GeoPackage, and returns its path. */
function stageLayers(
  packagesDirectory: string,
  places: Place[],
  stagingDirectory: string,
): string {
  const stagingPath = path.join(stagingDirectory, 'layers.gpkg');
  const inputPath = path.join(stagingDirectory, 'input.json');
  const repairedPath = path.join(stagingDirectory, 'repaired.gpkg');

  function appendFeatures(
    layerName: string,
    features: Feature[],
    clipBounds: BBox = WORLD_BOUNDS,
  ): void {
    const collection = {type: 'FeatureCollection', features};
    fs.writeFileSync(inputPath, JSON.stringify(collection));
    const layerOptions = ['-append', '-nln', layerName, '-nlt', 'GEOMETRY'];
    // In one pass, ogr2ogr clips before it repairs, and drops invalid polygons.
    runOgr2ogr(['-makevalid', '-nlt', 'GEOMETRY', repairedPath, inputPath]);
    runOgr2ogr([
      ...layerOptions,
      '-clipdst',
      ...clipBounds,
      stagingPath,
      repairedPath,
    ]);
  }

  appendFeatures('sea', [createRectangle(WORLD_BOUNDS)]);
  appendFeatures('detail_land', DETAIL_BOUNDS.map(createRectangle));

  for (const [prefix, scale] of Object.entries({coarse: '50m', fine: '10m'})) {
    const {land, borders} = readCountries(packagesDirectory, scale);
    appendFeatures(`${prefix}_land`, land);
    appendFeatures(`${prefix}_boundary`, borders);
  }

  for (const bounds of DETAIL_BOUNDS) {
    const {areas, rivers} = readWater(packagesDirectory, bounds);
    appendFeatures('water', areas, bounds);
    appendFeatures('river', rivers, bounds);
  }

  const placeFeatures = createPlaceFeatures(places);
  for (const placeClass of Object.keys(PLACE_MIN_ZOOMS)) {
    appendFeatures(
      placeClass,
      placeFeatures.filter(({properties}) => properties?.class === placeClass),
    );
  }
  return stagingPath;
}

export function buildOverview(
  packagesDirectory: string,
  places: Place[],
  outputPath: string,
): void {
  const stagingDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'overview-'));
  try {
    const stagingPath = stageLayers(
      packagesDirectory,
      places,
      stagingDirectory,
    );
    const creationOptions = Object.entries({
      NAME: 'overview',
      MAXZOOM: MAX_ZOOM,
      EXTENT: TILE_EXTENT,
      SIMPLIFICATION: 6,
      SIMPLIFICATION_MAX_ZOOM: 1,
      CONF: JSON.stringify(LAYER_CONFIGURATION),
    }).flatMap(([name, value]) => ['-dsco', `${name}=${value}`]);
    const archivePath = path.join(stagingDirectory, 'overview.pmtiles');
    runOgr2ogr(['-f', 'PMTiles', ...creationOptions, archivePath, stagingPath]);
    fs.copyFileSync(archivePath, outputPath);
  } finally {
    fs.rmSync(stagingDirectory, {recursive: true});
  }
}
