import {colorsFor} from '../../client/src/colors';
import {at, direction, type Point} from './geometry';

const theme = colorsFor('blue', 'light');

export const PAINT = {
  wall: theme.tint,
  panel: theme.card,
  floor: '#C2EBF2',
  mat: '#40E0D0',
  furniture: '#8FB4CC',
  hair: '#2B2B2B',
  working: colorsFor('blue', 'dark').star,
  cue: theme.primary,
};

export interface Outfit {
  skin: string;
  shirt: string;
  trousers: string;
  socks: string;
}

export const NEAR: Outfit = {
  skin: '#E0A07A',
  shirt: theme.accent,
  trousers: '#24406B',
  socks: theme.primary,
};

/** In shade, so that the two sides can be told apart. */
export const FAR: Outfit = {
  skin: '#C2825E',
  shirt: '#0074D1',
  trousers: '#162A4A',
  socks: '#0046B8',
};

export function disc([x, y]: Point, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function box(
  [x, y]: Point,
  [width, height]: Point,
  fill: string,
  radius = 4,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function path(outline: string, fill: string): string {
  return `<path d="${outline}" fill="${fill}"/>`;
}

export function stroke(line: string, width: number, color: string): string {
  return `<path d="${line}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** A round-ended bar whose radius changes along its length. */
export function taper(
  from: Point,
  to: Point,
  fromRadius: number,
  toRadius: number,
  fill: string,
): string {
  const side = direction(from, to) + 90;
  const corners = [
    at(from, side, fromRadius),
    at(to, side, toRadius),
    at(to, side, -toRadius),
    at(from, side, -fromRadius),
  ];
  return (
    path(`M${corners.join('L')}Z`, fill) +
    disc(from, fromRadius, fill) +
    disc(to, toRadius, fill)
  );
}

/** Places shapes that were drawn around the origin. */
export function placed(origin: Point, angle: number, shapes: string[]): string {
  return `<g transform="translate(${origin.join()}) rotate(${angle})">${shapes.join('')}</g>`;
}

/** Marks the part that works, which swells with the effort. */
export function working(line: Point[], width: number, effort: number): string {
  const outline = `M${line.join('L')}`;
  const core = width * (0.55 + 0.45 * effort);
  return (
    `<g opacity="${0.15 + 0.2 * effort}">${stroke(outline, core * 1.8, PAINT.working)}</g>` +
    stroke(outline, core, PAINT.working)
  );
}

export function arrow(tip: Point, angle: number): string {
  return placed(tip, angle, [
    stroke('M-18,0H0M-5,-5L0,0L-5,5', 2.2, PAINT.cue),
  ]);
}
