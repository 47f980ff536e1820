import {
  armOn,
  COLLAR,
  frontFigure,
  legOn,
  shoulderOn,
  SIDES,
} from '../frontFigure';
import {at, between, mix, offset, planted} from '../geometry';
import {ARM} from '../limbs';
import type {Movement} from '../movement';
import {chair, CHAIR_TOP, FLOOR} from '../props';
import {box, PAINT, working} from '../shapes';

export const neckSideBend: Movement = {
  seconds: 6,
  view: [215, 42, 210],
  draw({swing}) {
    const stretched = swing > 0 ? -1 : 1;
    const muscle = [
      offset(COLLAR, [stretched * 7 + swing * 2, -7]),
      offset(COLLAR, [stretched * 12, 0]),
      offset(COLLAR, [stretched * 26, 4]),
    ];
    return [
      frontFigure({headTilt: 30 * swing}),
      working(muscle, 5 * Math.abs(swing), Math.abs(swing)),
    ];
  },
};

export const sideArmRaise: Movement = {
  seconds: 4,
  draw({effort}) {
    const angle = mix(80, 2, effort);
    const arms = SIDES.map(side => armOn(side, angle, angle - 2));
    return [
      frontFigure({arms}),
      ...arms.map(({root, joint}) =>
        working([root, between(root, joint, 0.25)], 12, effort),
      ),
    ];
  },
};

export const wallAngel: Movement = {
  seconds: 5,
  draw({effort}) {
    const arms = SIDES.map(side =>
      armOn(side, mix(35, -48, effort), mix(-72, -66, effort)),
    );
    return [
      box([170, -10], [300, FLOOR + 10], PAINT.panel, 0),
      box([170, FLOOR - 14], [300, 14], PAINT.furniture, 0),
      frontFigure({arms}),
      ...SIDES.map(side =>
        working(
          [offset(COLLAR, [side * 26, 14]), offset(COLLAR, [side * 12, 30])],
          10,
          1 - effort,
        ),
      ),
    ];
  },
};

export const sideLegRaise: Movement = {
  seconds: 4,
  draw({effort}) {
    const lifted = legOn(1, 32 * effort);
    const hold = planted(shoulderOn(-1), ARM, [240, CHAIR_TOP - 5], -1, 170);
    const outerHip = at(lifted.root, lifted.tip - 90, 8);
    return [
      chair(230, -1),
      frontFigure({
        arms: [hold, armOn(1, 52, 132)],
        legs: [legOn(-1), lifted],
      }),
      working([outerHip, at(outerHip, lifted.tip, 26)], 12, effort),
    ];
  },
};
