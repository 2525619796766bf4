import '@tensorflow/tfjs-backend-wasm';

import * as tf from '@tensorflow/tfjs';
import {load} from 'nsfwjs/core';
import {MobileNetV2MidModel} from 'nsfwjs/models/mobilenet_v2_mid';
import sharp from 'sharp';

export {recognizeText} from './recognitionWorker.js';

// The package's own type for this does not resolve under NodeNext.
interface Prediction {
  className: string;
  probability: number;
}

const INPUT_SIZE = 224;
const SEXUAL_CLASSES = ['Porn', 'Hentai'];

tf.enableProdMode();
await tf.setBackend('wasm');
const model = await load('MobileNetV2Mid', {
  modelDefinitions: [MobileNetV2MidModel],
});

export async function classifyPhoto(jpeg: Uint8Array): Promise<number> {
  const pixels = await sharp(jpeg)
    .resize(INPUT_SIZE, INPUT_SIZE, {fit: 'fill'})
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const tensor = tf.tensor3d(pixels, [INPUT_SIZE, INPUT_SIZE, 3], 'int32');
  try {
    const predictions: Prediction[] = await model.classify(tensor);
    return predictions
      .filter(({className}) => SEXUAL_CLASSES.includes(className))
      .reduce((total, {probability}) => total + probability, 0);
  } finally {
    tensor.dispose();
  }
}
