import type {Category} from '../categories.js';

/** The names of one concept, in the notation of `parseTerms`. */
interface ConceptNames {
  en: string;
  hu: string;
  pl: string;
}

export type ConceptTable = Partial<Record<Category, ConceptNames[]>>;
