// Rebuilds the committed map data. docs/map-data.md lists the prerequisites.
import fs from 'node:fs';
import path from 'node:path';

import {buildCityList} from './buildCityList';
import {buildOverview} from './buildOverview';
import {buildPinSprites} from './buildPinSprites';
import {readPlaces} from './readPlaces';

/** First code points of the Latin, Greek, Cyrillic and punctuation ranges. */
const GLYPH_RANGE_STARTS = [0, 256, 512, 768, 1024, 7680, 8192];

const rootDirectory = path.resolve(__dirname, '../..');
const mapDirectory = path.join(rootDirectory, 'map-assets/map');

function copyGlyphs(packagesDirectory: string): void {
  for (const start of GLYPH_RANGE_STARTS) {
    const fileName = `${start}-${start + 255}.pbf`;
    fs.copyFileSync(
      path.join(packagesDirectory, 'smp-noto-glyphs/fixtures/glyphs', fileName),
      path.join(rootDirectory, 'map-assets/fonts/NotoSans', fileName),
    );
  }
}

async function buildMapData(packagesDirectory?: string): Promise<void> {
  if (!packagesDirectory) {
    throw new Error(
      'Missing argument: the node_modules directory of the data packages.',
    );
  }
  const places = readPlaces(packagesDirectory);
  copyGlyphs(packagesDirectory);
  buildCityList(places, path.join(rootDirectory, 'src/assets/cities'));
  await buildPinSprites(packagesDirectory, mapDirectory);
  buildOverview(
    packagesDirectory,
    places,
    path.join(mapDirectory, 'overview.pmtiles'),
  );
}

void buildMapData(process.argv[2]);
