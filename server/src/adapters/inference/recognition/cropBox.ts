import {Image} from 'paddleocr';

import type {OrientedBox} from './orientedBox.js';

function clampValue(value: number, maximum: number): number {
  return Math.min(Math.max(value, 0), maximum);
}

/**
 * Straightens and scales `box` in one bilinear pass. The library's own crop
 * samples at the source resolution, which is several times slower.
 */
export function cropBox(
  image: Image,
  box: OrientedBox,
  width: number,
  height: number,
): Image {
  const {channels, data} = image;
  const rowLength = image.width * channels;
  const cosine = Math.cos(box.angle);
  const sine = Math.sin(box.angle);
  const pixels = new Uint8Array(width * height * channels);
  let outputIndex = 0;

  for (let row = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * box.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * box.width;
      const sourceX = box.centerX + along * cosine - across * sine;
      const sourceY = box.centerY + along * sine + across * cosine;
      const x = clampValue(sourceX, image.width - 1);
      const y = clampValue(sourceY, image.height - 1);
      const weightX = x % 1;
      const weightY = y % 1;
      const firstIndex = Math.floor(y) * rowLength + Math.floor(x) * channels;

      for (let index = firstIndex; index < firstIndex + channels; index++) {
        const top =
          (data[index] ?? 0) * (1 - weightX) +
          (data[index + channels] ?? 0) * weightX;
        const bottom =
          (data[index + rowLength] ?? 0) * (1 - weightX) +
          (data[index + rowLength + channels] ?? 0) * weightX;
        pixels[outputIndex++] = top * (1 - weightY) + bottom * weightY + 0.5;
      }
    }
  }
  return new Image(width, height, channels, pixels);
}
