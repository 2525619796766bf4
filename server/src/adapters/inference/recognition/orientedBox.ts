import type {LineBox} from '../types.js';

export interface Point {
  x: number;
  y: number;
}

export interface OrientedBox extends LineBox {
  /** The direction of the text, in radians clockwise from the x axis. */
  angle: number;
}

/** `corners` run clockwise. The longer side becomes the box's width. */
export function createOrientedBox(
  corners: [Point, Point, Point, Point],
): OrientedBox {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const alongX = (topRight.x - topLeft.x + bottomRight.x - bottomLeft.x) / 2;
  const alongY = (topRight.y - topLeft.y + bottomRight.y - bottomLeft.y) / 2;
  const acrossX = (bottomLeft.x - topLeft.x + bottomRight.x - topRight.x) / 2;
  const acrossY = (bottomLeft.y - topLeft.y + bottomRight.y - topRight.y) / 2;
  const box = {
    centerX: (topLeft.x + topRight.x + bottomRight.x + bottomLeft.x) / 4,
    centerY: (topLeft.y + topRight.y + bottomRight.y + bottomLeft.y) / 4,
    width: Math.hypot(alongX, alongY),
    height: Math.hypot(acrossX, acrossY),
    angle: Math.atan2(alongY, alongX),
  };
  // A single upright character is slightly taller than wide.
  return box.height > 1.5 * box.width
    ? {
        ...box,
        width: box.height,
        height: box.width,
        angle: box.angle + Math.PI / 2,
      }
    : box;
}

export function flipBox(box: OrientedBox): OrientedBox {
  return {...box, angle: box.angle + Math.PI};
}

/** Returns the nearest multiple of 90° to the box's angle, from 0 to 3. */
export function getQuarterTurns({angle}: OrientedBox): number {
  return (Math.round(angle / (Math.PI / 2)) + 4) % 4;
}

export function isVertical(box: OrientedBox): boolean {
  return getQuarterTurns(box) % 2 === 1;
}

/** Returns the center of `box` in the axes of `reference`. */
export function getRelativeCenter(
  box: OrientedBox,
  reference: OrientedBox,
): Point {
  const offsetX = box.centerX - reference.centerX;
  const offsetY = box.centerY - reference.centerY;
  const cosine = Math.cos(reference.angle);
  const sine = Math.sin(reference.angle);
  return {
    x: offsetX * cosine + offsetY * sine,
    y: offsetY * cosine - offsetX * sine,
  };
}

export function scaleBox(box: OrientedBox, scale: number): OrientedBox {
  return {
    ...box,
    centerX: box.centerX * scale,
    centerY: box.centerY * scale,
    width: box.width * scale,
    height: box.height * scale,
  };
}
