import {readFile} from 'node:fs/promises';

import sharp from 'sharp';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {
  createInference,
  type Inference,
} from '../../src/adapters/inference/createInference.js';
import {
  InferenceSaturatedError,
  type InferencePriority,
  type RecognizedLine,
} from '../../src/adapters/inference/types.js';
import {judgePhotoScore} from '../../src/contentRules/judgePhotoScore.js';
import {extractOcrResult} from '../../src/ocr/extractOcrResult.js';
import type {OcrResult} from '../../src/ocr/schemas.js';

let inference: Inference;

beforeAll(async () => {
  inference = await createInference();
});
afterAll(() => inference.close());

function readFixture(name: string): Promise<Buffer> {
  return readFile(new URL(`../ocr/fixtures/${name}-sign.jpg`, import.meta.url));
}

function createBlankJpeg(width: number, height: number): Promise<Buffer> {
  return sharp({create: {width, height, channels: 3, background: 'grey'}})
    .jpeg()
    .toBuffer();
}

function recognizeText(
  jpeg: Buffer,
  priority: InferencePriority = 'interactive',
): Promise<RecognizedLine[]> {
  return inference.textRecognizer.recognizeText(jpeg, {
    priority,
    languageHint: 'en',
  });
}

async function readSign(jpeg: Buffer, region: string): Promise<OcrResult> {
  return extractOcrResult(await recognizeText(jpeg), {region});
}

describe('text recognizer', () => {
  it('reads the contacts, title and category of a sign', async () => {
    expect(await readSign(await readFixture('english'), 'GB')).toMatchObject({
      phones: ['+441134960296', '+442079460083'],
      emails: ['jobs@example.co.uk'],
      suggestedTitle: 'Experienced barista needed',
      suggestedCategory: 'hospitality',
    });
  });

  it.each([
    ['hungarian', 'Teljes és részmunkaidőben\nÉrdeklődni az üzletben'],
    ['polish', 'Możliwość pracy w późnych godzinach'],
  ])('reads %s accents although the hint is English', async (name, text) => {
    expect((await readSign(await readFixture(name), 'GB')).text).toContain(
      text,
    );
  });

  it.each([90, 180, 270])('reads a photo turned by %i°', async angle => {
    const jpeg = await sharp(await readFixture('polish'))
      .rotate(angle)
      .toBuffer();

    expect(await readSign(jpeg, 'PL')).toMatchObject({
      phones: ['+48602473873'],
      emails: ['rekrutacja@example.com.pl'],
      suggestedTitle: 'PRACA OD ZARAZ',
    });
  });

  it('reads a greyscale JPEG', async () => {
    const jpeg = await sharp(await readFixture('polish'))
      .toColourspace('b-w')
      .toBuffer();

    expect((await readSign(jpeg, 'PL')).phones).toEqual(['+48602473873']);
  });

  it.each([
    [1, 1],
    [2048, 2],
    [800, 600],
  ])('returns no lines for a blank %i × %i photo', async (width, height) => {
    expect(await recognizeText(await createBlankJpeg(width, height))).toEqual(
      [],
    );
  });

  it('rejects bytes that are no image', async () => {
    await expect(recognizeText(Buffer.from('no image'))).rejects.toThrow(
      'unsupported image format',
    );
  });

  it('refuses the excess of an interactive burst and still accepts moderation', async () => {
    const jpeg = await createBlankJpeg(960, 32);
    const burst = Promise.allSettled(
      Array.from({length: 20}, () => recognizeText(jpeg)),
    );

    await expect(recognizeText(jpeg, 'moderation')).resolves.toEqual([]);
    expect((await burst).at(-1)).toEqual({
      status: 'rejected',
      reason: expect.any(InferenceSaturatedError),
    });
  });
});

describe('photo classifier', () => {
  it('passes a job sign', async () => {
    const jpeg = await readFixture('hungarian');

    const score = await inference.photoClassifier.classifyPhoto(jpeg);

    expect(judgePhotoScore(score)).toBe('pass');
  });
});
