import {CATEGORIES, type Category} from '../vocabulary/categories.js';
import {splitWords} from '../vocabulary/foldText.js';

// The labels that the app shows, in English, Hungarian and Polish.
const CATEGORY_NAMES: Record<Category, string[]> = {
  retail: splitWords('retail kereskedelem handel'),
  hospitality: splitWords('hospitality vendéglátás gastronomia'),
  kitchen: splitWords('kitchen konyha kuchnia'),
  cleaning: splitWords('cleaning takarítás sprzątanie'),
  warehouse: splitWords('warehouse raktár magazyn'),
  driving: splitWords('driving szállítás transport'),
  office: splitWords('office iroda biuro'),
  care: splitWords('care gondozás opieka'),
  trades: splitWords('trades szakmunka rzemiosło'),
  other: [],
};

/** Returns the category that `words` (from `listQueryWords`) name, when they name nothing else. */
export function findNamedCategory(words: string[]): Category | undefined {
  const name = words.join(' ');
  return CATEGORIES.find(category => CATEGORY_NAMES[category].includes(name));
}
