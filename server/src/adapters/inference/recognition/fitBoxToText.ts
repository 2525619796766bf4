import type {Image} from 'paddleocr';

import {cropBox} from './cropBox.js';
import type {OrientedBox} from './orientedBox.js';

const PROFILE_HEIGHT = 48;
/** A row belongs to the text above this share of the peak edge energy. */
const TEXT_ROW_THRESHOLD = 0.12;
const MIN_HEIGHT_RATIO = 0.25;

/** Sums the horizontal gradients of each row, which ignores underlines. */
function getEdgeProfile({width, height, data}: Image): number[] {
  return Array.from({length: height}, (_, row) => {
    let energy = 0;
    for (let index = row * width; index < (row + 1) * width - 2; index++) {
      energy += Math.abs((data[index + 2] ?? 0) - (data[index] ?? 0));
    }
    return energy;
  });
}

/**
 * Shrinks `box` to the rows that hold text. The detector pads small text by
 * more than its own height, and the recognizer then skips narrow letters.
 */
export function fitBoxToText(greyImage: Image, box: OrientedBox): OrientedBox {
  const width = Math.ceil((PROFILE_HEIGHT * box.width) / box.height);
  const profile = getEdgeProfile(
    cropBox(greyImage, box, width, PROFILE_HEIGHT),
  );
  const middleRows = profile.slice(PROFILE_HEIGHT / 3, -PROFILE_HEIGHT / 3);
  const peak = Math.max(...middleRows);
  const peakRow = PROFILE_HEIGHT / 3 + middleRows.indexOf(peak);

  const countTextRows = (rows: number[]): number => {
    const floor = Math.min(...rows);
    const threshold = floor + (peak - floor) * TEXT_ROW_THRESHOLD;
    return rows.findIndex(energy => energy <= threshold);
  };
  const top =
    peakRow + 1 - countTextRows(profile.slice(0, peakRow + 1).reverse());
  const bottom = peakRow + countTextRows(profile.slice(peakRow));
  const heightRatio = (bottom - top) / PROFILE_HEIGHT;
  if (heightRatio < MIN_HEIGHT_RATIO) {
    return box;
  }

  const offset = ((top + bottom) / 2 / PROFILE_HEIGHT - 0.5) * box.height;
  return {
    ...box,
    centerX: box.centerX - offset * Math.sin(box.angle),
    centerY: box.centerY + offset * Math.cos(box.angle),
    height: box.height * heightRatio,
  };
}
