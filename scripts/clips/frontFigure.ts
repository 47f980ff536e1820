import {at, offset, posed, type Limb, type Point} from './geometry';
import {ANKLE_HEIGHT, ARM, drawArm, drawTrouserLeg, LEG, TORSO} from './limbs';
import {WIDTH} from './movement';
import {FLOOR} from './props';
import {disc, FAR, NEAR, PAINT, path, placed, stroke, taper} from './shapes';

/** -1 is the left of the picture. */
export type Side = -1 | 1;
export const SIDES: readonly Side[] = [-1, 1];

const PELVIS: Point = [WIDTH / 2, FLOOR - ANKLE_HEIGHT - LEG[0] - LEG[1]];
export const COLLAR = at(PELVIS, -90, TORSO + 10);

export function shoulderOn(side: Side): Point {
  return offset(COLLAR, [side * 31, 13]);
}

/** Angles are given for the right of the picture, and mirrored for the left. */
export function armOn(side: Side, upper: number, lower: number): Limb {
  const mirror = (angle: number): number => 90 + side * (angle - 90);
  const forearm = mirror(lower);
  return posed(shoulderOn(side), ARM, mirror(upper), forearm, forearm);
}

export function legOn(side: Side, lift = 0): Limb {
  const angle = 90 - side * lift;
  return posed(offset(PELVIS, [side * 14, 0]), LEG, angle, angle, angle);
}

const FACE = [
  disc([0, -56], 9, PAINT.hair),
  ...SIDES.map(side => disc([side * 18, -27], 4, FAR.skin)),
  path('M-18,-32C-18,-58 18,-58 18,-32C18,0 -18,0 -18,-32Z', NEAR.skin),
  path(
    'M-19,-29C-24,-62 24,-62 19,-29Q15,-39 5,-43Q-6,-36 -15,-37Z',
    PAINT.hair,
  ),
  ...SIDES.map(side => disc([side * 7, -29], 1.6, PAINT.hair)),
  stroke('M-1.5,-22Q0,-21 1.5,-22', 1.1, FAR.skin),
  stroke('M-4.5,-17Q0,-14 4.5,-17', 1.1, PAINT.hair),
];

const SHIRT = [
  path(
    'M-11,-3L-32,2L-31,40Q-23,78 -30,106Q0,112 30,106Q23,78 31,40L32,2L11,-3Z',
    NEAR.shirt,
  ),
  path('M-10,-3.5C-8,11 8,11 10,-3.5Z', NEAR.skin),
];

function drawLeg(leg: Limb): string {
  const {end, tip} = leg;
  return (
    taper(at(end, tip, -10), at(end, tip, 3), 6, 10, NEAR.socks) +
    drawTrouserLeg(leg, NEAR.trousers)
  );
}

interface FrontPose {
  arms?: Limb[];
  legs?: Limb[];
  headTilt?: number;
}

/** A standing person who faces the viewer. */
export function frontFigure({
  arms = SIDES.map(side => armOn(side, 80, 86)),
  legs = SIDES.map(side => legOn(side)),
  headTilt = 0,
}: FrontPose): string {
  const nape = at(COLLAR, headTilt / 2 - 90, 6);
  return [
    ...legs.map(drawLeg),
    taper(COLLAR, at(nape, headTilt - 90, 14), 9, 7.5, NEAR.skin),
    placed(COLLAR, 0, SHIRT),
    placed(nape, headTilt, FACE),
    ...arms.map(arm => drawArm(arm, NEAR)),
  ].join('');
}
