import {joinLineFragments} from './arrangeBoxes.js';
import {decodePhoto, type DecodedPhoto} from './decodePhoto.js';
import {fitBoxToText} from './fitBoxToText.js';
import {CONDENSED_VIEW, cropLine, DEFAULT_VIEW} from './lineViews.js';
import {
  flipBox,
  getQuarterTurns,
  isVertical,
  scaleBox,
  type OrientedBox,
} from './orientedBox.js';
import type {PaddleModels} from './paddleModels.js';
import {getConfidence, type Reading} from './reading.js';

/** Bounds the time spent on a page of small print. The largest lines are kept. */
const MAX_LINE_COUNT = 40;
/** Upside-down text is rarely read with this confidence. */
const CONFIDENT_LINE_PROBABILITY = 0.9;
/** In characters: about one word. */
const MIN_PAGE_LEGIBILITY = 7;

export interface DetectedLine {
  box: OrientedBox;
  reading: Reading;
}

interface LineDirections {
  forward: DetectedLine;
  best: DetectedLine;
}

interface Page {
  photo: DecodedPhoto;
  lines: DetectedLine[];
  quarterTurns: number;
  /** The further quarter turns that would make the text upright. */
  remainingTurns: number;
  legibility: number;
}

/** Counts the characters that were read with near certainty. */
function measureLegibility({reading}: DetectedLine): number {
  return reading.probabilities.reduce((sum, value) => sum + value ** 4, 0);
}

function selectMoreLegible(
  first: DetectedLine,
  second: DetectedLine,
): DetectedLine {
  return measureLegibility(first) >= measureLegibility(second) ? first : second;
}

/** Tries the opposite direction and a wider view only when the text is doubtful. */
async function readBothDirections(
  paddle: PaddleModels,
  photo: DecodedPhoto,
  forwardBox: OrientedBox,
): Promise<LineDirections> {
  const readBox = async (
    box: OrientedBox,
    view = DEFAULT_VIEW,
  ): Promise<DetectedLine> => ({
    box,
    reading: await paddle.readLine(cropLine(photo.colour, box, view)),
  });
  const isConfident = ({reading}: DetectedLine): boolean =>
    getConfidence(reading) >= CONFIDENT_LINE_PROBABILITY;

  let forward = await readBox(forwardBox);
  if (isConfident(forward) && !isVertical(forwardBox)) {
    return {forward, best: forward};
  }
  const backward = await readBox(flipBox(forwardBox));
  if (!isConfident(forward) && !isConfident(backward)) {
    forward = selectMoreLegible(
      forward,
      await readBox(forwardBox, CONDENSED_VIEW),
    );
  }
  return {forward, best: selectMoreLegible(forward, backward)};
}

async function readAllBoxes(
  paddle: PaddleModels,
  photo: DecodedPhoto,
): Promise<LineDirections[]> {
  const scale = photo.colour.width / photo.reduced.width;
  const boxes = joinLineFragments(await paddle.detectBoxes(photo.reduced))
    .slice(0, MAX_LINE_COUNT)
    .map(box => fitBoxToText(photo.grey, scaleBox(box, scale)));
  const lines: LineDirections[] = [];
  for (const box of boxes) {
    lines.push(await readBothDirections(paddle, photo, box));
  }
  return lines;
}

/** Large words decide, so that a row of tear-off strips cannot turn the photo. */
function findPageTurns(lines: DetectedLine[]): number {
  const weights = [0, 1, 2, 3].map(quarterTurns =>
    lines
      .filter(({box}) => getQuarterTurns(box) === quarterTurns)
      .reduce((total, line) => {
        const wordWeight = /\p{L}{4}/u.test(line.reading.text) ? 1 : 0.1;
        return total + wordWeight * line.box.height * measureLegibility(line);
      }, 0),
  );
  return weights.indexOf(Math.max(...weights));
}

async function readPage(
  paddle: PaddleModels,
  jpeg: Uint8Array,
  quarterTurns: number,
): Promise<Page> {
  const photo = await decodePhoto(jpeg, quarterTurns % 4);
  const lines = await readAllBoxes(paddle, photo);
  const bestLines = lines.map(({best}) => best);
  return {
    photo,
    lines: lines.map(({forward, best}) =>
      isVertical(forward.box) ? best : forward,
    ),
    quarterTurns,
    remainingTurns: findPageTurns(bestLines),
    legibility: bestLines.reduce(
      (sum, line) => sum + measureLegibility(line),
      0,
    ),
  };
}

/** A sideways or upside-down photo is turned upright and read again. */
export async function readUprightLines(
  paddle: PaddleModels,
  jpeg: Uint8Array,
): Promise<{photo: DecodedPhoto; lines: DetectedLine[]}> {
  let page = await readPage(paddle, jpeg, 0);
  if (page.legibility < MIN_PAGE_LEGIBILITY) {
    // The detector can miss large sideways letters altogether.
    const turnedPage = await readPage(paddle, jpeg, 1);
    page = turnedPage.legibility > page.legibility ? turnedPage : page;
  }
  return page.remainingTurns === 0
    ? page
    : readPage(paddle, jpeg, page.quarterTurns + page.remainingTurns);
}
