import {
  ACCENTS,
  colorsFor,
  gradients,
  TONES,
  type ColorToken,
} from '@physio/client';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string) {
  const levels = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

const texts: ColorToken[] = ['ink', 'muted', 'accentText', ...TONES];
const surfaces: ColorToken[] = [
  'card',
  'well',
  'tint',
  ...TONES.map(tone => `${tone}Soft` as const),
];
const pairs: ColorToken[][] = [
  ...texts.flatMap(text => surfaces.map(surface => [text, surface])),
  ['onFill', 'primary'],
  ['onFill', 'dangerFill'],
];

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(
  ACCENTS.flatMap(accent => [
    [accent, 'light'] as const,
    [accent, 'dark'] as const,
  ]),
)('%s %s', (accent, scheme) => {
  const colors = colorsFor(accent, scheme);

  test('every text reaches 4.5:1 on every surface', () => {
    const weak = pairs.filter(
      ([text, surface]) => contrast(colors[text], colors[surface]) < 4.5,
    );
    expect(weak).toEqual([]);
  });

  test('titles reach 4.5:1 on the top of the gradient', () => {
    for (const stop of gradients[accent][scheme].slice(0, 2)) {
      expect(contrast(colors.onPage, stop)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('rings and dots reach 3:1 on a card', () => {
    expect(contrast(colors.accent, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
