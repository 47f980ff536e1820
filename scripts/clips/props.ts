import {WIDTH} from './movement';
import {box, PAINT, stroke} from './shapes';

export const FLOOR = 430;
export const MAT = FLOOR - 8;
export const SEAT = 351;
export const CHAIR_TOP = 226;

export function room(): string {
  return (
    box([0, 0], [WIDTH, FLOOR], PAINT.wall, 0) +
    box([0, FLOOR], [WIDTH, FLOOR], PAINT.floor, 0)
  );
}

export function mat(): string {
  return box([100, MAT], [440, FLOOR - MAT], PAINT.mat);
}

/** Seen from the side, with its back at `x`. */
export function chair(x: number, facing: 1 | -1 = 1): string {
  const foot = FLOOR - 4;
  const front = x + facing * 84;
  return stroke(
    `M${x},${CHAIR_TOP + 4}V${foot}M${x},${SEAT + 4}H${front}V${foot}M${x},${SEAT + 44}H${front}`,
    8,
    PAINT.furniture,
  );
}

export function table(left: number, top: number, width: number): string {
  const legs = [left + 24, left + width - 24]
    .map(x => `M${x},${top + 6}V${FLOOR - 4}`)
    .join('');
  return (
    stroke(legs, 8, PAINT.furniture) +
    box([left, top], [width, 10], PAINT.furniture)
  );
}
