import type {Category} from './categories.js';
import {findConcepts} from './findConcepts.js';
import {splitWords} from './foldText.js';

/** Returns the category of the first job in `text`, else of its first workplace. */
export function suggestCategory(text: string): Category | null {
  const concepts = findConcepts(splitWords(text)).map(match => match.concept);
  const concept = concepts.find(({kind}) => kind === 'role') ?? concepts[0];
  return concept?.category ?? null;
}
