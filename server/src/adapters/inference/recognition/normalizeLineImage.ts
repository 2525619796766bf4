import {Image} from 'paddleocr';

/** Keeps noise from being amplified into strokes where there is no text. */
const MIN_CONTRAST_RATIO = 0.3;

interface Levels {
  darkest: number;
  median: number;
  lightest: number;
}

function measureLevels(image: Image, left: number, right: number): Levels {
  const x = Math.max(0, left);
  const width = Math.min(image.width, right) - x;
  const values = new Uint8Array(width * image.height);
  for (let row = 0; row < image.height; row++) {
    const start = row * image.width + x;
    values.set(image.data.subarray(start, start + width), row * width);
  }
  values.sort();
  const getPercentile = (share: number): number =>
    values[Math.floor(values.length * share)] ?? 0;
  return {
    darkest: getPercentile(0.02),
    median: getPercentile(0.5),
    lightest: getPercentile(0.98),
  };
}

function interpolateValue(values: number[], position: number): number {
  const index = Math.floor(position);
  const left = values[index] ?? 0;
  return left + ((values[index + 1] ?? left) - left) * (position - index);
}

/**
 * Returns a grey line as black on white. Levels are measured in a window that
 * moves along the line, which evens out glare and shadow.
 */
export function normalizeLineImage(greyLine: Image): Image {
  const {width, height, data} = greyLine;
  const windows = Array.from({length: Math.ceil(width / height)}, (_, index) =>
    measureLevels(greyLine, (index - 1) * height, (index + 1) * height),
  );
  // The background covers most pixels, so the median is on its side.
  const isDarkText =
    windows.reduce(
      (skew, {darkest, median, lightest}) =>
        skew + 2 * median - darkest - lightest,
      0,
    ) > 0;
  const backgrounds = windows.map(({median}) => median);
  const contrasts = windows.map(({darkest, median, lightest}) =>
    isDarkText ? median - darkest : lightest - median,
  );
  const minContrast = Math.max(1, Math.max(...contrasts) * MIN_CONTRAST_RATIO);

  const pixels = new Uint8ClampedArray(data.length);
  for (let column = 0; column < width; column++) {
    const background = interpolateValue(backgrounds, column / height);
    const contrast = interpolateValue(contrasts, column / height);
    const gain = (isDarkText ? 235 : -235) / Math.max(contrast, minContrast);
    for (let index = column; index < data.length; index += width) {
      pixels[index] = 245 + ((data[index] ?? 0) - background) * gain;
    }
  }
  return new Image(width, height, 1, new Uint8Array(pixels.buffer));
}
