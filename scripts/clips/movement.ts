export const WIDTH = 640;
export const HEIGHT = 480;

export interface Moment {
  /** Rises from 0 to 1, pauses, and returns, once in each loop. */
  effort: number;
  /** Goes from 0 to 1, then to -1 and back, once in each loop. */
  swing: number;
}

export interface Movement {
  seconds: number;
  /** The part of the scene in view, for a close-up. */
  view?: readonly [left: number, top: number, width: number];
  /** One frame, as SVG elements from back to front. */
  draw: (moment: Moment) => string[];
}

const PAUSE = 0.14;

export function momentAt(phase: number): Moment {
  const outAndBack = 1 - Math.abs(2 * phase - 1);
  const moving = Math.min(
    1,
    Math.max(0, (outAndBack - PAUSE) / (1 - 2 * PAUSE)),
  );
  return {
    effort: (1 - Math.cos(Math.PI * moving)) / 2,
    swing: Math.sin(2 * Math.PI * phase),
  };
}
