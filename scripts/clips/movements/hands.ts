import {at, offset, type Point} from '../geometry';
import {closeUpArm, closeUpHand} from '../hand';
import type {Movement} from '../movement';
import {table} from '../props';
import {working} from '../shapes';

const TABLE_TOP = 290;
const ELBOW: Point = [240, TABLE_TOP - 16];
const FOREARM = 108;

export const wristBend: Movement = {
  seconds: 4,
  view: [190, 175, 270],
  draw({swing}) {
    const wrist = at(ELBOW, 3.2, FOREARM);
    const angle = -52 * swing;
    return [
      table(150, TABLE_TOP, 188),
      closeUpArm(at(ELBOW, -115, 120), ELBOW, wrist),
      closeUpHand(wrist, angle, 0.08),
      working(
        [offset(wrist, [-14, 0]), wrist, at(wrist, angle, 9)],
        8,
        Math.abs(swing),
      ),
    ];
  },
};

export const fistAndOpen: Movement = {
  seconds: 3.5,
  view: [160, 82, 290],
  draw({effort}) {
    const angle = -66;
    const wrist = at(ELBOW, angle, FOREARM);
    return [
      table(150, TABLE_TOP, 280),
      closeUpArm(at(ELBOW, -150, 150), ELBOW, wrist),
      closeUpHand(wrist, angle, effort),
      working([at(wrist, angle, 14), at(wrist, angle, 32)], 7, effort),
    ];
  },
};
