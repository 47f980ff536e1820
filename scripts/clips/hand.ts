import {at, between, mix, offset, type Point} from './geometry';
import {FAR, NEAR, placed, taper} from './shapes';

const ORIGIN: Point = [0, 0];
const PHALANGES = [
  {length: 19, curl: 82},
  {length: 13, curl: 98},
  {length: 10, curl: 58},
];
/** From the little finger, furthest away, to the index. */
const FINGERS = [
  {spread: -21, size: 0.82, fill: '#B47552'},
  {spread: -12, size: 0.98, fill: FAR.skin},
  {spread: -3, size: 1.06, fill: '#D1916C'},
  {spread: 7, size: 1, fill: NEAR.skin},
];

function drawFinger(
  {spread, size, fill}: (typeof FINGERS)[number],
  grip: number,
): string {
  let joint: Point = [40, -2 + (spread * (1 - grip)) / 5];
  let angle = spread * (1 - grip);
  return PHALANGES.map(({length, curl}, index) => {
    const from = joint;
    angle += curl * grip;
    joint = at(from, angle, length * size);
    return taper(from, joint, 5.4 - index * 0.5, 4.9 - index * 0.5, fill);
  }).join('');
}

/** A close-up from the thumb's side. `grip` runs from open, 0, to a fist, 1. */
export function closeUpHand(wrist: Point, angle: number, grip: number): string {
  const base: Point = [9, 5];
  const knuckle = at(base, mix(42, 44, grip), 20);
  const thumbTip = offset(knuckle, [19, 0], mix(30, -4, grip));
  return placed(wrist, angle, [
    ...FINGERS.map(finger => drawFinger(finger, grip)),
    taper(ORIGIN, [36, 0], 10, 9, NEAR.skin),
    taper(knuckle, thumbTip, 6.6, 5.4, FAR.skin),
    taper(base, knuckle, 9, 6, NEAR.skin),
    taper(knuckle, thumbTip, 6, 4.8, NEAR.skin),
  ]);
}

/** The arm behind a close-up hand, from the sleeve to the wrist. */
export function closeUpArm(
  shoulder: Point,
  elbow: Point,
  wrist: Point,
): string {
  const cuff = between(shoulder, elbow, 0.45);
  return (
    taper(shoulder, elbow, 20, 16, NEAR.skin) +
    taper(elbow, wrist, 16, 10, NEAR.skin) +
    taper(shoulder, cuff, 25, 22, NEAR.shirt)
  );
}
