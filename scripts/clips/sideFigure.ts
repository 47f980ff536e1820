import {
  at,
  between,
  direction,
  mix,
  offset,
  type Limb,
  type Point,
} from './geometry';
import {drawArm, drawLeg} from './limbs';
import {disc, FAR, NEAR, PAINT, path, placed, stroke, taper} from './shapes';

export interface SidePose {
  hip: Point;
  shoulder: Point;
  /** How far the middle of the back is rounded; negative hollows it. */
  round?: number;
  /** From the neck to the crown. It follows the torso unless given. */
  headAngle?: number;
  /** Moves the head forward without tipping it. */
  headShift?: number;
  arms: readonly [near: Limb, far: Limb];
  legs: readonly [near: Limb, far: Limb];
  toes?: number;
  /** Drawn on the body, behind the near arm. */
  marks?: string;
}

const SPINE_STEPS = 12;

/** Points along the torso, from the hip to the shoulder. */
export function spine(hip: Point, shoulder: Point, round = 0): Point[] {
  const back = direction(hip, shoulder) - 90;
  return Array.from({length: SPINE_STEPS + 1}, (_, step) => {
    const share = step / SPINE_STEPS;
    const bulge = 4 * share * (1 - share) * round;
    return at(between(hip, shoulder, share), back, bulge);
  });
}

function drawTorso({hip, shoulder, round}: SidePose): string {
  const radius = (step: number): number => {
    const share = step / SPINE_STEPS;
    return mix(20, 19, share) - 2.5 * Math.sin(2 * Math.PI * share);
  };
  const [, , ...points] = spine(hip, shoulder, round);
  return points
    .map((point, index) =>
      taper(
        points[index - 1] ?? point,
        point,
        radius(index + 1),
        radius(index + 2),
        NEAR.shirt,
      ),
    )
    .join('');
}

const PROFILE = [
  path(
    'M-19,-4C-19,-27 19,-28 19,-5L23.5,4Q24,6 19.5,7L19,15Q18,22 10,21.5C-4,20 -19,12 -19,-4Z',
    NEAR.skin,
  ),
  disc([-21, -14], 9, PAINT.hair),
  path(
    'M19,-10C21,-30 -22,-32 -21,-3Q-20,7 -12,12L-7,1L0,-1Q8,-6 10,-13Q15,-13 19,-10Z',
    PAINT.hair,
  ),
  disc([-3, 2], 4, FAR.skin),
  disc([13, -3], 1.6, PAINT.hair),
  stroke('M14,11.5Q16,13 18.5,12.5', 1.1, PAINT.hair),
];

/** A person who faces right when upright. */
export function sideFigure(pose: SidePose): string {
  const {hip, shoulder, arms, legs, toes, headShift = 0, marks = ''} = pose;
  const lean = direction(hip, shoulder);
  const turn = (pose.headAngle ?? lean) + 90;
  const [, , waist = hip] = spine(hip, shoulder, pose.round);
  const collar = at(shoulder, lean, 14);
  const head = offset(collar, [3 + headShift, -34], turn);
  return [
    drawArm(arms[1], FAR),
    drawLeg(legs[1], FAR, toes),
    taper(collar, offset(head, [-4, 8], turn), 9, 8, NEAR.skin),
    placed(head, turn, PROFILE),
    taper(hip, waist, 19, 17.5, NEAR.trousers),
    drawTorso(pose),
    drawLeg(legs[0], NEAR, toes),
    marks,
    drawArm(arms[0], {...NEAR, shirt: FAR.shirt}),
  ].join('');
}
