import {
  assertNoFieldErrors,
  type FieldErrorCode,
  type FieldErrors,
} from '../http/errors.js';
import {normalizeTypedEmail} from '../ocr/emailAddresses.js';
import {normalizeTypedPhone} from '../ocr/phoneNumbers.js';
import type {PhotoLocale} from '../ocr/photoLocale.js';

interface Contacts {
  phones: string[];
  emails: string[];
}

/** Normalizes typed contacts and drops blank and repeated ones. Throws validationFailed with the index of each invalid one. */
export function normalizeContacts(
  {phones = [], emails = []}: Partial<Contacts>,
  locale: PhotoLocale,
): Contacts {
  const fieldErrors: FieldErrors = {};

  function normalizeList(
    field: keyof Contacts,
    texts: string[],
    normalize: (text: string) => string | null,
    errorCode: FieldErrorCode,
  ): string[] {
    const values = new Set<string>();
    for (const [index, text] of texts.entries()) {
      const value = text && normalize(text);
      if (value === null) {
        fieldErrors[`${field}.${index}`] = errorCode;
      } else if (value !== '') {
        values.add(value);
      }
    }
    return [...values];
  }

  const contacts = {
    phones: normalizeList(
      'phones',
      phones,
      text => normalizeTypedPhone(text, locale),
      'invalidPhone',
    ),
    emails: normalizeList(
      'emails',
      emails,
      normalizeTypedEmail,
      'invalidEmail',
    ),
  };
  assertNoFieldErrors(fieldErrors);
  return contacts;
}

export function haveSameContacts(first: Contacts, second: Contacts): boolean {
  const listSorted = ({phones, emails}: Contacts): string =>
    [...phones, ...emails].sort().join('\n');
  return listSorted(first) === listSorted(second);
}
