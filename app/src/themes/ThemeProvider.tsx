import type {Accent} from '@physio/client';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {paperTheme} from './paperTheme';
import {createTheme, ThemeContext} from './theme';
import {ThemeScope} from './ThemeScope';

export const THEME_MODES = ['light', 'dark', 'system'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

interface Props {
  accent?: Accent;
  mode?: ThemeMode;
  children: ReactNode;
}

export function ThemeProvider({
  accent = 'blue',
  mode = 'system',
  children,
}: Props): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? systemScheme : mode;
  const theme = useMemo(() => createTheme(accent, scheme), [accent, scheme]);
  const paper = useMemo(() => paperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      {/* The gradient starts light in the dark themes too. */}
      <StatusBar barStyle="dark-content" />
      <ThemeScope>
        <PaperProvider theme={paper}>{children}</PaperProvider>
      </ThemeScope>
    </ThemeContext>
  );
}
