import type {PhoneNumber} from 'libphonenumber-js/max';

import {createNoticeBodyBodyMax} from '@/api/generated/validators';
import type {Contacts, ValidNoticeValues} from '@/offline/types';

import {createEmailPattern, createPhonePattern} from './contactPatterns';
import {parseEmail, parsePhone} from './contactRules';

interface Contact {
  /** The canonical form, which is equal for equal contacts. */
  text: string;
  pattern: RegExp;
}

interface Replacement {
  pattern: RegExp;
  /** Empty for a contact that was removed. */
  correction: string;
}

function countEqualCharacters(first: string, second: string): number {
  return [...first].filter((character, index) => character === second[index])
    .length;
}

/** Each new contact corrects the outdated one that it resembles most. */
function listReplacements(
  previousContacts: Contact[],
  currentTexts: string[],
): Replacement[] {
  const outdatedContacts = previousContacts.filter(
    ({text}) => !currentTexts.includes(text),
  );
  const unusedTexts = new Set(currentTexts);
  previousContacts.forEach(({text}) => unusedTexts.delete(text));

  const candidates = outdatedContacts
    .flatMap(contact =>
      [...unusedTexts].map(text => ({
        contact,
        text,
        similarity: countEqualCharacters(contact.text, text),
      })),
    )
    .sort((first, second) => second.similarity - first.similarity);
  const corrections = new Map<Contact, string>();
  for (const {contact, text} of candidates) {
    if (!corrections.has(contact) && unusedTexts.delete(text)) {
      corrections.set(contact, text);
    }
  }
  return outdatedContacts.map(contact => ({
    pattern: contact.pattern,
    correction: corrections.get(contact) ?? '',
  }));
}

/** An occurrence whose correction would exceed the body's length limit is removed. */
function applyReplacement(
  body: string,
  {pattern, correction}: Replacement,
): string {
  let spareLength = createNoticeBodyBodyMax - body.length;

  const replaceInLine = (line: string): string =>
    line.replace(pattern, (match: string, offset: number) => {
      const leadingSpace = match.slice(0, -match.trimStart().length);
      const touchesNumber = /[\d+]/.test(line.charAt(offset + match.length));
      const text = leadingSpace + correction + (touchesNumber ? ' ' : '');
      const isWritten =
        correction !== '' && text.length - match.length <= spareLength;
      const result = isWritten ? text : '';
      spareLength -= result.length - match.length;
      return result;
    });

  return body
    .split('\n')
    .flatMap(line => {
      const result = replaceInLine(line);
      // A line that held nothing but the contact is dropped.
      return result === line ? [line] : result.trim() || [];
    })
    .join('\n');
}

/**
 * Returns `values` with a body in which each of `previous` that is no longer a
 * contact is replaced by its correction, or removed when it has none.
 */
export function replaceOutdatedContacts(
  values: ValidNoticeValues,
  previous: Contacts,
  region: string,
): ValidNoticeValues {
  const parsePhones = ({phones}: Contacts): PhoneNumber[] =>
    phones.flatMap(text => parsePhone(text, values.position, region) ?? []);
  const parseEmails = ({emails}: Contacts): string[] =>
    emails.flatMap(text => parseEmail(text) ?? []);

  const previousPhones = parsePhones(previous);
  const replacements = [
    ...listReplacements(
      parseEmails(previous).map(address => ({
        text: address,
        pattern: createEmailPattern(address),
      })),
      parseEmails(values),
    ),
    ...listReplacements(
      previousPhones.map(phone => ({
        text: phone.formatInternational(),
        pattern: createPhonePattern(phone, previousPhones),
      })),
      parsePhones(values).map(phone => phone.formatInternational()),
    ),
  ];
  const body = replacements.reduce(applyReplacement, values.body).trim();
  return {...values, body};
}
