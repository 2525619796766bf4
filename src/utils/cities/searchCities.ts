import {createCity, getCityRows} from './cityList';
import {foldName} from './foldName';
import type {City} from './types';

const MAX_RESULT_COUNT = 30;

const SUGGESTED_QUERIES = [
  'Budapest',
  'Warszawa',
  'London',
  'Kraków',
  'Debrecen',
  'Manchester',
  'Dublin',
];

function findMatches(foldedQuery: string): City[] {
  const keyPrefix = `|${foldedQuery}`;
  const wordPrefix = ` ${foldedQuery}`;
  const exactMatches: City[] = [];
  const nameMatches: City[] = [];
  const otherMatches: City[] = [];
  getCityRows().forEach((row, index) => {
    const searchKeys = row[5];
    if (!searchKeys.includes(keyPrefix) && !searchKeys.includes(wordPrefix)) {
      return;
    }
    const city = createCity(row, index);
    if (`${searchKeys}|`.includes(`${keyPrefix}|`)) {
      exactMatches.push(city);
    } else if (searchKeys.startsWith(keyPrefix)) {
      nameMatches.push(city);
    } else {
      otherMatches.push(city);
    }
  });
  return [...exactMatches, ...nameMatches, ...otherMatches];
}

/**
 * Matches the start of a name, alternate name or later word, ignoring accents
 * and case. Text after a comma (a typed country) is ignored, and a blank query
 * returns suggestions.
 */
export function searchCities(query: string): City[] {
  if (query.trim() === '') {
    return SUGGESTED_QUERIES.flatMap(name => searchCities(name).slice(0, 1));
  }
  const foldedQuery = foldName(query.split(',', 1).join());
  return foldedQuery === ''
    ? []
    : findMatches(foldedQuery).slice(0, MAX_RESULT_COUNT);
}
