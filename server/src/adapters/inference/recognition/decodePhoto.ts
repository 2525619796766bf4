import {Image} from 'paddleocr';
import sharp, {type Sharp} from 'sharp';

const MAX_SIDE_LENGTH = 2048;
const DETECTION_SIDE_LENGTH = 960;

export interface DecodedPhoto {
  colour: Image;
  grey: Image;
  /** For the detector, whose cost grows with the pixel count. */
  reduced: Image;
}

async function renderImage(pipeline: Sharp): Promise<Image> {
  const {data, info} = await pipeline.raw().toBuffer({resolveWithObject: true});
  return new Image(info.width, info.height, info.channels, data);
}

/** Decodes `jpeg` and turns it counter-clockwise by `quarterTurns`. */
export async function decodePhoto(
  jpeg: Uint8Array,
  quarterTurns: number,
): Promise<DecodedPhoto> {
  const colour = await renderImage(
    sharp(jpeg)
      .rotate(-90 * quarterTurns)
      .resize(MAX_SIDE_LENGTH, MAX_SIDE_LENGTH, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .toColourspace('srgb')
      .removeAlpha(),
  );
  const raw = {
    width: colour.width,
    height: colour.height,
    channels: 3,
  } as const;
  return {
    colour,
    grey: await renderImage(sharp(colour.data, {raw}).greyscale()),
    reduced: await renderImage(
      sharp(colour.data, {raw}).resize(
        DETECTION_SIDE_LENGTH,
        DETECTION_SIDE_LENGTH,
        {fit: 'inside'},
      ),
    ),
  };
}
