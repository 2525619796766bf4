import fs from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import {PIN_COLORS} from '../../src/components/maps/pinColors';
import {color} from '../../src/constant/theme';

const ICON_NAMES = {
  retail: 'shopping-bag',
  hospitality: 'coffee',
  kitchen: 'chef-hat',
  cleaning: 'spray-can',
  warehouse: 'package',
  driving: 'truck',
  office: 'briefcase',
  care: 'heart-handshake',
  trades: 'hammer',
  other: 'shapes',
};

/** Side in points of a sprite: a selected pin and its shadow. */
const CELL_SIZE = 60;

/** MapLibre loads `@2x` on every high-density screen, so it is drawn at 3x. */
const PIXEL_RATIOS = {pins: 1, 'pins@2x': 3};

function drawPin(iconSvg: string, fillColor: string): string {
  const iconPaths = iconSvg.replace(/^.*<svg[^>]*>|<\/svg>/gs, '');
  return `
    <circle cx="30" cy="31.5" r="24" opacity="0.3" filter="url(#blur)"/>
    <circle cx="30" cy="30" r="23.5" fill="${fillColor}" stroke="${color.white}" stroke-width="3"/>
    <g transform="translate(18 18)" fill="none" stroke="${color.white}" stroke-width="2.1"
       stroke-linecap="round" stroke-linejoin="round">${iconPaths}</g>`;
}

/** Writes a sprite sheet with one `<status>-<category>` image per pair. */
export async function buildPinSprites(
  packagesDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const cells = Object.entries(PIN_COLORS).flatMap(
    ([status, fillColor], rowIndex) =>
      Object.entries(ICON_NAMES).map(([category, iconName], columnIndex) => {
        const iconSvg = fs.readFileSync(
          path.join(packagesDirectory, `lucide-static/icons/${iconName}.svg`),
          'utf8',
        );
        return {
          name: `${status}-${category}`,
          x: columnIndex * CELL_SIZE,
          y: rowIndex * CELL_SIZE,
          svg: drawPin(iconSvg, fillColor),
        };
      }),
  );
  const width = Object.keys(ICON_NAMES).length * CELL_SIZE;
  const height = Object.keys(PIN_COLORS).length * CELL_SIZE;
  const sheet = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <filter id="blur"><feGaussianBlur stdDeviation="1.6"/></filter>
      ${cells
        .map(({x, y, svg}) => `<g transform="translate(${x} ${y})">${svg}</g>`)
        .join('')}
    </svg>`;

  for (const [fileName, pixelRatio] of Object.entries(PIXEL_RATIOS)) {
    const outputPath = path.join(outputDirectory, fileName);
    const size = CELL_SIZE * pixelRatio;
    const entries = cells.map(({name, x, y}) => [
      name,
      {
        x: x * pixelRatio,
        y: y * pixelRatio,
        width: size,
        height: size,
        pixelRatio,
      },
    ]);
    await sharp(Buffer.from(sheet), {density: 72 * pixelRatio}).toFile(
      `${outputPath}.png`,
    );
    fs.writeFileSync(
      `${outputPath}.json`,
      `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
    );
  }
}
