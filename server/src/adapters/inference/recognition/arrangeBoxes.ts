import {
  getRelativeCenter,
  isVertical,
  type OrientedBox,
} from './orientedBox.js';

const MAX_ANGLE_DIFFERENCE = 0.15;

/** Whether the detector split one line into `left` and `right` at a space. */
function isSameLine(left: OrientedBox, right: OrientedBox): boolean {
  const {x, y} = getRelativeCenter(right, left);
  const height = Math.min(left.height, right.height);
  const gap = Math.abs(x) - (left.width + right.width) / 2;
  return (
    Math.abs(Math.sin(left.angle - right.angle)) < MAX_ANGLE_DIFFERENCE &&
    Math.max(left.height, right.height) < 1.5 * height &&
    Math.abs(y) < 0.3 * height &&
    gap < 0.3 * height
  );
}

function joinBoxes(first: OrientedBox, second: OrientedBox): OrientedBox {
  const {x, y} = getRelativeCenter(second, first);
  const start = Math.min(-first.width / 2, x - second.width / 2);
  const end = Math.max(first.width / 2, x + second.width / 2);
  const along = (start + end) / 2;
  const secondShare = second.width / (first.width + second.width);
  const across = y * secondShare;
  const cosine = Math.cos(first.angle);
  const sine = Math.sin(first.angle);
  return {
    centerX: first.centerX + along * cosine - across * sine,
    centerY: first.centerY + along * sine + across * cosine,
    width: end - start,
    height: Math.max(first.height, second.height),
    angle: first.angle + Math.sin(second.angle - first.angle) * secondShare,
  };
}

/** Joins the fragments of each line. Returns the largest box first. */
export function joinLineFragments(boxes: OrientedBox[]): OrientedBox[] {
  const lines: OrientedBox[] = [];
  for (const box of boxes.toSorted((a, b) => a.centerX - b.centerX)) {
    const line = lines.find(candidate => isSameLine(candidate, box));
    if (line) {
      lines[lines.indexOf(line)] =
        line.width > box.width ? joinBoxes(line, box) : joinBoxes(box, line);
    } else {
      lines.push(box);
    }
  }
  return lines.sort((a, b) => b.width * b.height - a.width * a.height);
}

/** Sorts top to bottom, then left to right, along the axes of the largest line. */
export function sortByReadingOrder<Line extends {box: OrientedBox}>(
  linesLargestFirst: Line[],
): Line[] {
  const reference = linesLargestFirst.find(({box}) => !isVertical(box))?.box;
  if (!reference) {
    return linesLargestFirst;
  }
  return linesLargestFirst.toSorted(({box: first}, {box: second}) => {
    const firstCenter = getRelativeCenter(first, reference);
    const secondCenter = getRelativeCenter(second, reference);
    const offsetY = firstCenter.y - secondCenter.y;
    return Math.abs(offsetY) < Math.min(first.height, second.height) / 2
      ? firstCenter.x - secondCenter.x
      : offsetY;
  });
}
