import {containsOffensiveText} from '../contentRules/containsOffensiveText.js';
import type {FieldErrors} from './errors.js';

export function findOffensiveFields(
  fields: Record<string, string | null | undefined>,
): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const [name, text] of Object.entries(fields)) {
    if (text && containsOffensiveText(text)) {
      fieldErrors[name] = 'offensiveText';
    }
  }
  return fieldErrors;
}
