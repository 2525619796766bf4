import {describe, expect, it} from 'vitest';

import {suggestTitle} from '../../src/ocr/suggestTitle.js';
import {createRecognizedLines} from './createRecognizedLines.js';

function suggestFromTexts(...texts: string[]): string {
  return suggestTitle(createRecognizedLines(texts));
}

describe('suggestTitle', () => {
  it('prefers the line that names the job to the headline', () => {
    expect(suggestFromTexts('NOW HIRING', 'Good pay', 'Weekend barista')).toBe(
      'Weekend barista',
    );
  });

  it('prefers a hiring phrase to larger window text', () => {
    expect(suggestFromTexts('WYPRZEDAŻ -50%', 'Przyjmę do pracy')).toBe(
      'Przyjmę do pracy',
    );
  });

  it('falls back to the largest line', () => {
    expect(suggestFromTexts('Corner Market', 'Open daily')).toBe(
      'Corner Market',
    );
  });

  it('joins a headline that is set one word a line', () => {
    const lines = ['WE', 'ARE', 'HIRING'].map((text, index) => ({
      text,
      confidence: 1,
      box: {centerX: 300, centerY: 110 * index, width: 400, height: 100},
    }));

    expect(suggestTitle(lines)).toBe('WE ARE HIRING');
  });

  it('leaves contacts out', () => {
    expect(suggestFromTexts('Zatrudnię kelnerkę, tel. 512 345 678')).toBe(
      'Zatrudnię kelnerkę',
    );
  });

  it('cuts a long line between words, within 80 characters', () => {
    expect(suggestFromTexts('waiter '.repeat(20))).toBe(
      'waiter '.repeat(11).trim(),
    );
  });

  it('is empty when no line has a word', () => {
    expect(suggestFromTexts('0-24', '601 234 567')).toBe('');
  });
});
