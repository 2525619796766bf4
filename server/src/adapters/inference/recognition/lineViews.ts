import type {Image} from 'paddleocr';

import {cropBox} from './cropBox.js';
import type {OrientedBox} from './orientedBox.js';
import {LINE_HEIGHT} from './paddleModels.js';

const MAX_LINE_WIDTH = 2400;

/** One way to present a line to an engine. */
export interface LineView {
  /** The crop's height, in text heights. */
  heightRatio: number;
  /** Widening helps with condensed letters. */
  stretch: number;
}

export const DEFAULT_VIEW: LineView = {heightRatio: 1.5, stretch: 1};

export const CONDENSED_VIEW: LineView = {heightRatio: 1.5, stretch: 1.9};

export function cropLine(
  image: Image,
  box: OrientedBox,
  view: LineView,
): Image {
  const height = box.height * view.heightRatio;
  const width = Math.ceil((LINE_HEIGHT * view.stretch * box.width) / height);
  return cropBox(
    image,
    {...box, height},
    Math.min(Math.max(width, LINE_HEIGHT), MAX_LINE_WIDTH),
    LINE_HEIGHT,
  );
}
