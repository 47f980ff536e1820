import {
  at,
  between,
  mix,
  offset,
  planted,
  posed,
  type Limb,
  type Point,
} from '../geometry';
import {ANKLE_HEIGHT, ARM, BALL, belly, LEG, TORSO} from '../limbs';
import type {Movement} from '../movement';
import {chair, CHAIR_TOP, FLOOR, table} from '../props';
import {arrow, working} from '../shapes';
import {sideFigure, type SidePose} from '../sideFigure';

const ANKLE: Point = [280, FLOOR - ANKLE_HEIGHT];
const CHAIR_BACK = 356;

/** Builds the body up from planted feet. Each lean is in degrees from upright. */
function standing(
  ankle: Point,
  {shin = 0, thigh = 0, torso = 0, foot = 0} = {},
): Omit<SidePose, 'arms'> {
  const joint = at(ankle, shin - 90, LEG[1]);
  const hip = at(joint, -thigh - 90, LEG[0]);
  const leg: Limb = {root: hip, joint, end: ankle, tip: foot};
  const far = posed(offset(hip, [5, 0]), LEG, 90 - thigh, 90 + shin, foot);
  return {hip, shoulder: at(hip, torso - 90, TORSO), legs: [leg, far]};
}

function holdingChair(shoulder: Point): SidePose['arms'] {
  const arm = planted(shoulder, ARM, [CHAIR_BACK - 10, CHAIR_TOP - 5], 1, 10);
  return [arm, arm];
}

/** With the near shin at this angle; 90 rests the foot on the floor. */
function seated(shin = 90): SidePose {
  const hip: Point = [270, ANKLE[1] - LEG[1]];
  const shoulder = at(hip, -90, TORSO);
  const arm = planted(shoulder, ARM, offset(hip, [26, -20]), 1, 8);
  return {
    hip,
    shoulder,
    arms: [arm, arm],
    legs: [posed(hip, LEG, 0, shin, shin - 90), posed(hip, LEG, 0, 90, 0)],
  };
}

export const chinTuck: Movement = {
  seconds: 4,
  view: [175, 128, 200],
  draw({effort}) {
    const pose = seated();
    const headShift = mix(13, -4, effort);
    const neck = offset(pose.shoulder, [0, -20]);
    return [
      chair(244),
      sideFigure({...pose, headShift}),
      working([neck, offset(neck, [headShift / 3 - 2, -7])], 7, effort),
      arrow(offset(pose.shoulder, [32 + headShift, -32]), 180),
    ];
  },
};

export const seatedKneeExtension: Movement = {
  seconds: 4,
  view: [105, 125, 440],
  draw({effort}) {
    const pose = seated(mix(90, 3, effort));
    const {root, joint} = pose.legs[0];
    const thigh = [between(root, joint, 0.45), between(root, joint, 0.9)];
    return [
      chair(244),
      sideFigure({...pose, marks: working(thigh, 12, effort)}),
    ];
  },
};

export const elbowBend: Movement = {
  seconds: 4,
  view: [135, 45, 330],
  draw({effort}) {
    const body = standing(ANKLE);
    const forearm = mix(82, -52, effort);
    const arm = posed(body.shoulder, ARM, 88, forearm, forearm);
    const resting = posed(body.shoulder, ARM, 90, 88, 88);
    const biceps = [0.58, 0.85].map(share =>
      between(arm.root, arm.joint, share),
    );
    return [
      sideFigure({...body, arms: [arm, resting]}),
      working(biceps, 9, effort),
    ];
  },
};

export const pendulumSwing: Movement = {
  seconds: 2.5,
  view: [70, 80, 520],
  draw({swing}) {
    const hip: Point = [235, 250];
    const shoulder = at(hip, -24, TORSO);
    const hang = 90 + 17 * swing;
    return [
      table(395, 280, 150),
      sideFigure({
        hip,
        shoulder,
        arms: [
          posed(shoulder, ARM, hang, hang - 3, hang - 3),
          planted(shoulder, ARM, [410, 274], 1),
        ],
        legs: [
          planted(hip, LEG, [205, ANKLE[1]], -1),
          planted(hip, LEG, [265, ANKLE[1]], -1),
        ],
      }),
      working([shoulder, at(shoulder, hang, 10)], 14, 0.7),
    ];
  },
};

export const miniSquat: Movement = {
  seconds: 4,
  draw({effort}) {
    const body = standing(ANKLE, {
      shin: 20 * effort,
      thigh: 44 * effort,
      torso: 24 * effort,
    });
    const {root, joint} = body.legs[0];
    return [
      chair(CHAIR_BACK),
      sideFigure({
        ...body,
        arms: holdingChair(body.shoulder),
        marks: working(belly(root, joint), 14, effort),
      }),
    ];
  },
};

export const heelRaise: Movement = {
  seconds: 3.5,
  view: [200, 275, 230],
  draw({effort}) {
    const foot = 42 * effort;
    const ankle = offset(offset(ANKLE, BALL), [-BALL[0], -BALL[1]], foot);
    const body = standing(ankle, {foot});
    const knee = offset(body.legs[0].joint, [-3, -8]);
    return [
      chair(CHAIR_BACK),
      sideFigure({
        ...body,
        toes: 0,
        arms: holdingChair(body.shoulder),
        marks: working(belly(knee, offset(ankle, [-2, -14])), 9, effort),
      }),
    ];
  },
};
