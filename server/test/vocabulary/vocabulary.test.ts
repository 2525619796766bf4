import {describe, expect, it} from 'vitest';

import {findSynonyms} from '../../src/vocabulary/findSynonyms.js';
import {foldText, splitWords} from '../../src/vocabulary/foldText.js';
import {suggestCategory} from '../../src/vocabulary/suggestCategory.js';
import {containsTerm} from '../../src/vocabulary/terms.js';

describe('foldText', () => {
  it('removes case and accents, the stroke of ł included', () => {
    expect(foldText('Łódź, GYŐR, Straße')).toBe('lodz, gyor, strasse');
  });
});

describe('suggestCategory', () => {
  it.each([
    ['ELADÓT KERESÜNK', 'retail'],
    ['Zatrudnię kelnerkę', 'hospitality'],
    ['Kitchen porter for weekends', 'kitchen'],
    ['takaritonot felveszunk', 'cleaning'],
    ['Operator wózka widłowego', 'warehouse'],
    ['Sofőrt keresünk', 'driving'],
    ['Przyjmę księgową', 'office'],
    ['Night care assistant', 'care'],
    ['Praca dla spawaczy', 'trades'],
    ['Fodrászt keresek', 'other'],
  ])('suggests the category of "%s"', (text, category) => {
    expect(suggestCategory(text)).toBe(category);
  });

  it('prefers the job to an earlier workplace', () => {
    expect(suggestCategory('Hotel seeks a cleaner')).toBe('cleaning');
  });

  it('uses the workplace when no job is named', () => {
    expect(suggestCategory('Praca w magazynie')).toBe('warehouse');
  });

  it('does not match a short name inside a longer word', () => {
    expect(suggestCategory('Cookies and barbecue')).toBeNull();
  });
});

describe('findSynonyms', () => {
  it.each([
    ['waiter', 'Felszolgálót keresünk'],
    ['waiter', 'Zatrudnię kelnerkę'],
    ['kelnerkę', 'Waitress wanted'],
    ['eladót', 'Shop assistants needed'],
    ['kitchen porter', 'Pomocy kuchennej szukamy'],
  ])('expands "%s" to terms that match "%s"', (query, text) => {
    const terms = findSynonyms(splitWords(query)).flatMap(match => match.terms);

    expect(containsTerm(terms, splitWords(text))).toBe(true);
  });

  it('reports the longest phrase once', () => {
    expect(findSynonyms(['weekend', 'delivery', 'driver'])).toMatchObject([
      {startIndex: 1, wordCount: 2},
    ]);
  });
});
