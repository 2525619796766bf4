import type {CountryCode, PhoneNumber} from 'libphonenumber-js/max';

import {foldText} from '../vocabulary/foldText.js';
import {maskNonPhoneNumbers} from './maskNonPhoneNumbers.js';
import {parseValidPhones} from './phoneNumbers.js';

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 17;
/** A house number or an hour can precede or follow a phone number. */
const MAX_UNRELATED_DIGIT_COUNT = 4;

const DIGIT_RUN_PATTERN = /(?:\+[ (]*)?\d(?:[ ().·•*/-]{0,3}\d)*/g;
const PHONE_LABEL_PATTERN =
  /\b(?:tel|phone|call|text|mob|kom|hiv|dzwon|zadzwon)/;

function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Undoes OCR's confusion of o with 0, s with 5 and l with 1. */
function repairLookalikes(text: string): string {
  return text
    .replace(/\b(?:(?=[os]*\d)|(?<=\d\W+)(?=[os]+\W\d))[\dos]{2,}\b/g, token =>
      token.replaceAll('o', '0').replaceAll('s', '5'),
    )
    .replace(/(?<=\d)[il](?=\d)/g, '1')
    .replace(/(?<=[a-z])0(?=[a-z])/g, 'o');
}

/** A sign omits the trunk prefix (0, 06) only from a mobile or labelled number. */
function isPlausiblyWritten(
  phone: PhoneNumber,
  digits: string,
  hasLabel: boolean,
): boolean {
  const nationalDigits = getDigits(phone.formatNational());
  return (
    digits.length >= nationalDigits.length ||
    (digits === phone.nationalNumber &&
      (hasLabel || phone.getType() === 'MOBILE'))
  );
}

type PhoneParser = (text: string) => string | undefined;

function createPhoneParser(
  countries: CountryCode[],
  hasLabel: boolean,
): PhoneParser {
  return text => {
    const digits = getDigits(text);
    if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) {
      return undefined;
    }
    const dialString = text.startsWith('+') ? `+${digits}` : digits;
    return parseValidPhones(dialString, countries).find(phone =>
      isPlausiblyWritten(phone, digits, hasLabel),
    )?.number;
  };
}

/** Returns the numbers only if every one of `groups` belongs to one of them. */
function partitionGroups(groups: string[], parsePhone: PhoneParser): string[] {
  const partitions: (string[] | undefined)[] = [[]];
  for (let end = 1; end <= groups.length; end++) {
    const firstStart = Math.max(0, end - MAX_DIGIT_COUNT);
    for (let start = firstStart; start < end && !partitions[end]; start++) {
      const previousPhones = partitions[start];
      const phone =
        previousPhones && parsePhone(groups.slice(start, end).join(''));
      if (previousPhones && phone) {
        partitions[end] = [...previousPhones, phone];
      }
    }
  }
  return partitions[groups.length] ?? [];
}

/** OCR can lose the gap between two numbers, which then have equal lengths. */
function splitInHalves(run: string): string[] {
  const digits = getDigits(run);
  const middle = digits.length / 2;
  return Number.isInteger(middle)
    ? [digits.slice(0, middle), digits.slice(middle)]
    : [];
}

function isUnrelatedNumber(group = ''): boolean {
  return (
    !group.startsWith('+') &&
    getDigits(group).length <= MAX_UNRELATED_DIGIT_COUNT
  );
}

function parseDigitRun(run: string, parsePhone: PhoneParser): string[] {
  const groups = run.match(/(?:\+[ (]*)?\d+/g) ?? [];
  const phones = partitionGroups(groups, parsePhone);
  if (phones.length > 0) {
    return phones;
  }
  const words = run.split(/ +/);
  const interpretations = [
    splitInHalves(run),
    isUnrelatedNumber(words[0]) ? words.slice(1) : [],
    isUnrelatedNumber(words.at(-1)) ? words.slice(0, -1) : [],
  ]
    .map(remainder => partitionGroups(remainder, parsePhone))
    .filter(interpretation => interpretation.length > 0);
  // With two interpretations, either could be a valid but wrong number.
  return interpretations.length === 1 ? interpretations.flat() : [];
}

/** Finds the E.164 numbers in one recognised line. */
export function findPhones(text: string, countries: CountryCode[]): string[] {
  const foldedText = foldText(text).replace(/[\p{Pd}−]/gu, '-');
  const parsePhone = createPhoneParser(
    countries,
    PHONE_LABEL_PATTERN.test(foldedText),
  );
  const maskedText = maskNonPhoneNumbers(repairLookalikes(foldedText));
  return (maskedText.match(DIGIT_RUN_PATTERN) ?? []).flatMap(run =>
    parseDigitRun(run, parsePhone),
  );
}
