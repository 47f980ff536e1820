export {
  ACCENTS,
  colorsFor,
  type Accent,
  type ColorToken,
  type Tone,
} from './colors';
export {GRADIENT_STOPS} from './gradients';
export {useColors, useTheme} from './theme';
export {THEME_MODES, ThemeProvider, type ThemeMode} from './ThemeProvider';
export {ThemeScope} from './ThemeScope';
