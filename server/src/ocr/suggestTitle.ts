import type {RecognizedLine} from '../adapters/inference/types.js';
import {findConcepts} from '../vocabulary/findConcepts.js';
import {splitWords} from '../vocabulary/foldText.js';
import {containsHiringPhrase} from '../vocabulary/hiringPhrases.js';

const MAX_TITLE_LENGTH = 80;
const MAX_STACKED_WORD_COUNT = 4;

// A line that names the job beats a hiring phrase, which beats mere size.
const ROLE_WEIGHT = 16;
const HIRING_PHRASE_WEIGHT = 4;

const CONTACT_PATTERN = /\S*@\S*|www\.\S*|(?:tel\W*)?\+?\d[\d ()./-]{6,}/gi;

/** Whether `lower` continues a headline that is set one or two words a line. */
function isStackedBelow(upper: RecognizedLine, lower: RecognizedLine): boolean {
  const heightRatio = upper.box.height / lower.box.height;
  const words = splitWords(`${upper.text} ${lower.text}`);
  return (
    words.length <= MAX_STACKED_WORD_COUNT &&
    heightRatio > 0.7 &&
    heightRatio < 1.4 &&
    Math.abs(lower.box.centerY - upper.box.centerY) < 1.5 * upper.box.height &&
    Math.abs(lower.box.centerX - upper.box.centerX) < upper.box.width &&
    containsHiringPhrase(words)
  );
}

function joinStackedLines(lines: RecognizedLine[]): RecognizedLine[] {
  const joinedLines: RecognizedLine[] = [];
  for (const line of lines) {
    const previousLine = joinedLines.at(-1);
    if (previousLine && isStackedBelow(previousLine, line)) {
      joinedLines.pop();
      joinedLines.push({...line, text: `${previousLine.text} ${line.text}`});
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

function scoreTitle({text, box, confidence}: RecognizedLine): number {
  const words = splitWords(text);
  const hasRole = findConcepts(words).some(
    ({concept}) => concept.kind === 'role',
  );
  return (
    box.height *
    confidence *
    (hasRole ? ROLE_WEIGHT : 1) *
    (containsHiringPhrase(words) ? HIRING_PHRASE_WEIGHT : 1)
  );
}

function removeContacts(text: string): string {
  return text
    .replace(CONTACT_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s*•·>-]+|[\s,:;-]+$/g, '');
}

function truncateAtWord(text: string): string {
  return text.length <= MAX_TITLE_LENGTH
    ? text
    : text
        .slice(0, MAX_TITLE_LENGTH + 1)
        .replace(/\s+\S*$/, '')
        .slice(0, MAX_TITLE_LENGTH);
}

/** Returns the line that names the job, else the headline, else ''. */
export function suggestTitle(lines: RecognizedLine[]): string {
  const candidates = lines
    .map(line => ({...line, text: truncateAtWord(removeContacts(line.text))}))
    .filter(line => /\p{L}{3}/u.test(line.text));
  const [bestCandidate] = joinStackedLines(candidates)
    .map(line => ({text: line.text, score: scoreTitle(line)}))
    .sort((left, right) => right.score - left.score);
  return truncateAtWord(bestCandidate?.text ?? '');
}
