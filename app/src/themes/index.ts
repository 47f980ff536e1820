export {useColors, useTheme} from './theme';
export {THEME_MODES, ThemeProvider, type ThemeMode} from './ThemeProvider';
export {ThemeScope} from './ThemeScope';
