import type {RecognizedLine} from '../../src/adapters/inference/types.js';

/** Lays `texts` out as a sign whose first line is the headline. */
export function createRecognizedLines(texts: string[]): RecognizedLine[] {
  return texts.map((text, index) => ({
    text,
    confidence: 0.99,
    box: {
      centerX: 500,
      centerY: 100 + index * 120,
      width: 800,
      height: index === 0 ? 100 : 50,
    },
  }));
}
