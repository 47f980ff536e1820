// Angles are degrees on the screen: 0 points right, 90 down and -90 up.

export type Point = readonly [x: number, y: number];

const RADIANS = Math.PI / 180;

export function at([x, y]: Point, angle: number, length: number): Point {
  return [
    x + length * Math.cos(angle * RADIANS),
    y + length * Math.sin(angle * RADIANS),
  ];
}

/** An offset from `origin`, in a frame that is turned by `angle`. */
export function offset(origin: Point, [x, y]: Point, angle = 0): Point {
  return at(at(origin, angle, x), angle + 90, y);
}

export function direction(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]) / RADIANS;
}

export function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

export function between(from: Point, to: Point, share: number): Point {
  return [mix(from[0], to[0], share), mix(from[1], to[1], share)];
}

export type Bones = readonly [upper: number, lower: number];

export interface Limb {
  root: Point;
  joint: Point;
  end: Point;
  /** The direction of the hand or foot. */
  tip: number;
}

/** A free limb, from its joint angles. */
export function posed(
  root: Point,
  bones: Bones,
  upper: number,
  lower: number,
  tip: number,
): Limb {
  const joint = at(root, upper, bones[0]);
  return {root, joint, end: at(joint, lower, bones[1]), tip};
}

/** A limb whose end stays on a support. It throws rather than stretch a bone. */
export function planted(
  root: Point,
  [upper, lower]: Bones,
  end: Point,
  bend: 1 | -1,
  tip = 0,
): Limb {
  const span = Math.hypot(end[0] - root[0], end[1] - root[1]);
  if (span > upper + lower + 0.01)
    throw new Error(`A limb cannot reach its support at ${end.join(', ')}`);
  const cosine = (upper ** 2 + span ** 2 - lower ** 2) / (2 * upper * span);
  const turn = Math.acos(Math.min(1, cosine)) / RADIANS;
  const joint = at(root, direction(root, end) + bend * turn, upper);
  return {root, joint, end, tip};
}
