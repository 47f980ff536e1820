import {
  at,
  between,
  direction,
  mix,
  offset,
  planted,
  posed,
  type Point,
} from '../geometry';
import {ANKLE_HEIGHT, ARM, LEG, TORSO} from '../limbs';
import type {Movement} from '../movement';
import {mat, MAT} from '../props';
import {box, disc, PAINT, working} from '../shapes';
import {sideFigure, spine, type SidePose} from '../sideFigure';

const WHOLE_MAT = [90, 140, 460] as const;
const PILLOW = box([138, MAT - 9], [62, 9], PAINT.panel);

/** Face up with bent knees. `lift` tilts the torso, raising the hips. */
function lying(lift = 0): SidePose {
  const shoulder: Point = [220, MAT - 21];
  const hip = at(shoulder, -lift, TORSO);
  const arm = posed(shoulder, ARM, 12, 2, 0);
  const footAt = (x: number): Point => [x, MAT - ANKLE_HEIGHT];
  return {
    hip,
    shoulder,
    headAngle: 192 + lift * 0.4,
    arms: [arm, arm],
    legs: [
      planted(hip, LEG, footAt(425), -1),
      planted(hip, LEG, footAt(436), -1),
    ],
  };
}

function onAllFours(): SidePose {
  const hip: Point = [275, MAT - 12 - LEG[0]];
  const shoulder = at(hip, -12, TORSO);
  const arm = planted(shoulder, ARM, [shoulder[0] + 2, MAT - 6], 1);
  const leg = posed(hip, LEG, 90, 178, 160);
  return {hip, shoulder, arms: [arm, arm], legs: [leg, leg]};
}

/** A stretch of the back, in twelfths of the torso from the hip. */
function back(pose: SidePose, from: number, to: number): Point[] {
  const outward = direction(pose.hip, pose.shoulder) - 90;
  return spine(pose.hip, pose.shoulder, pose.round)
    .slice(from, to + 1)
    .map(point => at(point, outward, 9));
}

export const bridge: Movement = {
  seconds: 4.5,
  view: WHOLE_MAT,
  draw({effort}) {
    const pose = lying(22 * effort);
    const {root, joint} = pose.legs[0];
    const buttock = [root, between(root, joint, 0.25)].map(point =>
      offset(point, [2, 3]),
    );
    return [
      mat(),
      PILLOW,
      sideFigure({...pose, marks: working(buttock, 16, effort)}),
    ];
  },
};

export const kneeToChest: Movement = {
  seconds: 5,
  view: WHOLE_MAT,
  draw({effort}) {
    const pose = lying();
    const [rest, far] = pose.legs;
    const leg = posed(
      pose.hip,
      LEG,
      mix(direction(rest.root, rest.joint), -132, effort),
      mix(direction(rest.joint, rest.end), 2, effort),
      -55 * effort,
    );
    const reach = effort ** 2;
    const forearm = mix(2, -88, reach);
    const arm = posed(
      pose.shoulder,
      ARM,
      mix(12, -8, reach),
      forearm,
      forearm - 15 * reach,
    );
    return [
      mat(),
      PILLOW,
      sideFigure({
        ...pose,
        arms: [arm, arm],
        legs: [leg, far],
        marks: working(back(pose, 1, 4), 11, effort),
      }),
    ];
  },
};

export const lyingElbowExtension: Movement = {
  seconds: 4,
  view: WHOLE_MAT,
  draw({effort}) {
    const pose = lying();
    const forearm = mix(-200, -94, effort);
    const arm = posed(pose.shoulder, ARM, -92, forearm, forearm);
    const triceps = [0.58, 0.88].map(share =>
      between(arm.root, arm.joint, share),
    );
    return [
      mat(),
      PILLOW,
      sideFigure({...pose, arms: [arm, pose.arms[1]]}),
      working(triceps, 9, effort),
    ];
  },
};

export const catCow: Movement = {
  seconds: 6,
  view: [120, 160, 400],
  draw({swing}) {
    const pose = {
      ...onAllFours(),
      round: 5 + 17 * swing,
      headAngle: -4 + 42 * swing,
    };
    const marks = working(back(pose, 5, 10), 10, Math.abs(swing));
    return [mat(), sideFigure({...pose, marks})];
  },
};

export const birdDog: Movement = {
  seconds: 5,
  view: [60, 100, 520],
  draw({effort}) {
    const pose = onAllFours();
    const [support] = pose.arms;
    const reach = (from: Point, to: Point): number =>
      mix(direction(from, to), -8, effort);
    const arm = posed(
      pose.shoulder,
      ARM,
      reach(support.root, support.joint),
      reach(support.joint, support.end),
      -8 * effort,
    );
    const leg = posed(
      pose.hip,
      LEG,
      mix(90, 178, effort),
      178,
      mix(160, 115, effort),
    );
    return [
      mat(),
      sideFigure({
        ...pose,
        arms: [support, arm],
        legs: [leg, pose.legs[1]],
        marks: working(back(pose, 2, 6), 11, effort),
      }),
    ];
  },
};

export const anklePump: Movement = {
  seconds: 3,
  view: [400, 325, 160],
  draw({swing}) {
    const pose = lying();
    const leg = posed(pose.hip, LEG, -3, -3, -72 - 36 * swing);
    const towel: Point = [468, MAT - 10];
    return [
      mat(),
      disc(towel, 10, PAINT.panel),
      disc(towel, 4, PAINT.floor),
      sideFigure({
        ...pose,
        legs: [leg, leg],
        marks: working(
          [between(leg.joint, leg.end, 0.8), leg.end],
          5,
          Math.abs(swing),
        ),
      }),
    ];
  },
};
