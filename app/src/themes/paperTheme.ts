import {
  MD3DarkTheme,
  MD3LightTheme,
  configureFonts,
  type MD3Theme,
} from 'react-native-paper';
import type {Theme} from './theme';

const fonts = configureFonts({
  config: {fontFamily: 'Rubik-Regular', fontWeight: '400'},
});

/** Paper ignores CSS variables, so it gets the same tokens as values. */
export function paperTheme({scheme, colors}: Theme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onFill,
      primaryContainer: colors.tint,
      onPrimaryContainer: colors.accentText,
      background: colors.well,
      onBackground: colors.ink,
      surface: colors.card,
      onSurface: colors.ink,
      surfaceVariant: colors.well,
      onSurfaceVariant: colors.muted,
      outline: colors.muted,
      outlineVariant: colors.line,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}
