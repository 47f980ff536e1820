import {at, between, offset, type Limb, type Point} from './geometry';
import {path, taper, type Outfit} from './shapes';

export const ARM = [62, 56] as const;
export const LEG = [88, 84] as const;
export const TORSO = 110;
/** From the sole to the ankle. */
export const ANKLE_HEIGHT = 13;
/** From the ankle to the ball of a level foot. */
export const BALL: Point = [23, 8];

export function drawArm({root, joint, end, tip}: Limb, outfit: Outfit): string {
  const {skin, shirt} = outfit;
  const palm = at(end, tip, 8);
  return [
    taper(root, joint, 10.5, 8, skin),
    taper(joint, end, 8, 5, skin),
    taper(end, palm, 5, 6, skin),
    taper(palm, at(end, tip, 19), 6, 3.5, skin),
    taper(root, between(root, joint, 0.36), 13, 11, shirt),
  ].join('');
}

export function drawTrouserLeg({root, joint, end}: Limb, fill: string): string {
  const calf = between(joint, end, 0.3);
  return [
    taper(root, joint, 19, 12, fill),
    taper(joint, calf, 12, 12.5, fill),
    taper(calf, between(joint, end, 0.88), 12.5, 7.5, fill),
  ].join('');
}

/** From the side. The toes follow the foot unless they rest on the floor. */
export function drawLeg(leg: Limb, outfit: Outfit, toes = leg.tip): string {
  const {joint, end, tip} = leg;
  const {socks, trousers} = outfit;
  const heel = offset(end, [-3, 6], tip);
  const ball = offset(end, BALL, tip);
  return [
    taper(between(joint, end, 0.85), end, 6.5, 6.5, socks),
    path(`M${[end, heel, ball].join('L')}Z`, socks),
    taper(end, heel, 6.5, 7, socks),
    taper(end, ball, 6.5, 5, socks),
    taper(heel, ball, 7, 5, socks),
    taper(ball, offset(ball, [10, 1.5], toes), 5, 3.5, socks),
    drawTrouserLeg(leg, trousers),
  ].join('');
}

/** The middle of a bone, where its muscle is marked. */
export function belly(from: Point, to: Point): Point[] {
  return [between(from, to, 0.3), between(from, to, 0.72)];
}
