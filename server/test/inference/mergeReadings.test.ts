import {describe, expect, it} from 'vitest';

import {mergeReadings} from '../../src/adapters/inference/recognition/mergeReadings.js';
import type {Reading} from '../../src/adapters/inference/recognition/reading.js';

function createReading(text: string, probability: number): Reading {
  return {text, probabilities: Array<number>(text.length).fill(probability)};
}

function mergeTexts(
  paddleText: string,
  tesseractText: string,
  tesseractProbability = 0.9,
): string {
  return mergeReadings(
    createReading(paddleText, 0.95),
    createReading(tesseractText, tesseractProbability),
  );
}

describe('mergeReadings', () => {
  it("adds Tesseract's accents and spaces", () => {
    expect(mergeTexts('Petnyetat w todzi', 'Pełny etat w Łodzi')).toBe(
      'Pełny etat w Łodzi',
    );
  });

  it('keeps a letter that PP-OCR read with more confidence', () => {
    expect(mergeTexts('staff', 'ctaff')).toBe('staff');
  });

  it("keeps PP-OCR's contacts", () => {
    expect(
      mergeTexts(
        'Hivj: 798 praca@example.com',
        'Hívj: +98 pracaQexample.com',
        1,
      ),
    ).toBe('Hívj: 798 praca@example.com');
  });

  it('ignores a doubtful word that has little in common', () => {
    expect(mergeTexts('WANTED', 'ŐÁNŰŰ', 0.2)).toBe('WANTED');
  });
});
