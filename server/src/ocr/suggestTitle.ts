import type {RecognizedLine} from '../adapters/inference/types.js';
import {containsRole} from '../vocabulary/findConcepts.js';
import {splitWords} from '../vocabulary/foldText.js';
import {containsHiringPhrase} from '../vocabulary/hiringPhrases.js';

const MAX_TITLE_LENGTH = 80;
const MAX_STACKED_WORD_COUNT = 4;

// A line that names the job beats a hiring phrase, which beats mere size.
const ROLE_WEIGHT = 16;
const HIRING_PHRASE_WEIGHT = 4;

const CONTACT_PATTERN = /\S*@\S*|www\.\S*|(?:tel\W*)?\+?\d[\d ()./-]{6,}/gi;

function joinTexts(lines: RecognizedLine[]): string {
  return lines.map(line => line.text).join(' ');
}

/** Whether `line` continues a headline that is set one or two words a line. */
function continuesStack(
  stack: RecognizedLine[],
  line: RecognizedLine,
): boolean {
  const upperBox = (stack.at(-1) ?? line).box;
  const heightRatio = upperBox.height / line.box.height;
  return (
    splitWords(joinTexts([...stack, line])).length <= MAX_STACKED_WORD_COUNT &&
    heightRatio > 0.7 &&
    heightRatio < 1.4 &&
    Math.abs(line.box.centerY - upperBox.centerY) < 1.6 * upperBox.height &&
    Math.abs(line.box.centerX - upperBox.centerX) < upperBox.width
  );
}

function joinStackedLines(lines: RecognizedLine[]): RecognizedLine[] {
  const stacks: [RecognizedLine, ...RecognizedLine[]][] = [];
  for (const line of lines) {
    const stack = stacks.at(-1);
    if (stack && continuesStack(stack, line)) {
      stack.push(line);
    } else {
      stacks.push([line]);
    }
  }
  return stacks.flatMap(stack => {
    const text = joinTexts(stack);
    return containsHiringPhrase(splitWords(text))
      ? [{...stack[0], text}]
      : stack;
  });
}

function scoreTitle({text, box, confidence}: RecognizedLine): number {
  const words = splitWords(text);
  return (
    box.height *
    confidence *
    (containsRole(words) ? ROLE_WEIGHT : 1) *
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
    .filter(line => /\p{L}{2}/u.test(line.text));
  const [bestCandidate] = joinStackedLines(candidates)
    .filter(line => /\p{L}{3}/u.test(line.text))
    .map(line => ({text: line.text, score: scoreTitle(line)}))
    .sort((left, right) => right.score - left.score);
  return truncateAtWord(bestCandidate?.text ?? '');
}
