import {describe, expect, it} from 'vitest';

import {containsOffensiveText} from '../../src/contentRules/containsOffensiveText.js';
import {judgePhotoScore} from '../../src/contentRules/judgePhotoScore.js';

describe('containsOffensiveText', () => {
  it.each([
    'FUCK this job',
    'What an asshole!',
    'sh\u200bit pay',
    'Escort girls wanted',
    'Kurva jó munka',
    'Spierdalaj',
    'gówno',
    'gowno',
    'nice 🖕',
  ])('flags "%s"', text => {
    expect(containsOffensiveText(text)).toBe(true);
  });

  it.each([
    'Marha pörkölt',
    'Escort driver wanted',
    'Class assistant in Scunthorpe',
    'Open to all regardless of sex',
    'Cook cum cleaner',
    'Uniform sizes S, M and XXX-L',
    'Piña colada and pina colada',
    'Száraz szár, baromfi',
    'Ügyes srácot keresünk, srac vagy lány',
    'Ferma kur, paki do 10 kg',
    'Negro cukorka',
    'Shitake mushrooms',
    '',
  ])('passes "%s"', text => {
    expect(containsOffensiveText(text)).toBe(false);
  });
});

describe('judgePhotoScore', () => {
  it.each([
    [0.49, 'pass'],
    [0.5, 'uncertain'],
    [0.84, 'uncertain'],
    [0.85, 'reject'],
    [NaN, 'uncertain'],
  ])('maps %d to %s', (score, verdict) => {
    expect(judgePhotoScore(score)).toBe(verdict);
  });
});
