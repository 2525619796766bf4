import type {RecognizedLine} from '../adapters/inference/types.js';
import {suggestCategory} from '../vocabulary/suggestCategory.js';
import {findEmails} from './emailAddresses.js';
import {findPhones} from './findPhones.js';
import {listPhoneCountries} from './phoneNumbers.js';
import type {PhotoLocale} from './photoLocale.js';
import type {OcrResult} from './schemas.js';
import {selectContacts} from './selectContacts.js';
import {suggestTitle} from './suggestTitle.js';

const MAX_TEXT_LENGTH = 2000;

export function joinLines(lines: RecognizedLine[]): string {
  return lines.map(line => line.text).join('\n');
}

export function extractOcrResult(
  lines: RecognizedLine[],
  locale: PhotoLocale,
): OcrResult {
  const countries = listPhoneCountries(locale);
  const text = joinLines(lines).slice(0, MAX_TEXT_LENGTH);
  const suggestedTitle = suggestTitle(lines);
  return {
    text,
    phones: selectContacts(lines, line => findPhones(line, countries)),
    emails: selectContacts(lines, findEmails),
    suggestedTitle,
    suggestedCategory: suggestCategory(`${suggestedTitle}\n${text}`),
  };
}
