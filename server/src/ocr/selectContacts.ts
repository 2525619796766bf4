import type {RecognizedLine} from '../adapters/inference/types.js';
import {MAX_CONTACT_COUNT} from './schemas.js';

const MIN_VOTE_COUNT = 2;
/** The minimum ratio of readings that support a contact to readings that contradict it. */
const MIN_VOTE_RATIO = 2;
/** A contact on this many lines is the text of tear-off strips. */
const MIN_REPETITION_COUNT = 3;

type ContactFinder = (text: string) => string[];

/** Each element of `readings` lists the contacts that one reading of the line contains. */
function selectMajorityContacts(readings: string[][]): string[] {
  return [...new Set(readings.flat())].filter(candidate => {
    const supportingReadings = readings.filter(reading =>
      reading.includes(candidate),
    );
    // A line can hold several contacts, which do not contradict each other.
    const compatibleContacts = supportingReadings.flat();
    const opposingReadings = readings.filter(reading =>
      reading.some(contact => !compatibleContacts.includes(contact)),
    );
    return (
      supportingReadings.length >= Math.min(MIN_VOTE_COUNT, readings.length) &&
      supportingReadings.length >= MIN_VOTE_RATIO * opposingReadings.length
    );
  });
}

/** A line of one word can be the label of the next line: REGON, Tel. */
function getLabel(previousLine: RecognizedLine | undefined): string {
  const text = previousLine?.text ?? '';
  return /^\p{L}+[.:]*$/u.test(text) ? `${text} ` : '';
}

function isMisreadingOf(contact: string, other: string): boolean {
  const differences = [...contact].filter(
    (character, index) => character !== other[index],
  );
  return differences.length === 1;
}

/** Returns the contacts that the readings agree on. Doubtful ones are dropped. */
export function selectContacts(
  lines: RecognizedLine[],
  findContacts: ContactFinder,
): string[] {
  const occurrences = lines.flatMap((line, index) =>
    selectMajorityContacts(
      (line.readings ?? [line.text]).map(text =>
        findContacts(getLabel(lines[index - 1]) + text),
      ),
    ),
  );
  const countLines = (contact: string): number =>
    occurrences.filter(occurrence => occurrence === contact).length;
  const contacts = [...new Set(occurrences)];

  return contacts
    .filter(
      contact =>
        !contacts.some(
          other =>
            isMisreadingOf(contact, other) &&
            countLines(other) >= MIN_REPETITION_COUNT &&
            countLines(other) > countLines(contact),
        ),
    )
    .slice(0, MAX_CONTACT_COUNT);
}
