import type {Accent} from '@physio/client';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {createTheme, ThemeContext} from './theme';
import {ThemeScope} from './ThemeScope';

interface Props {
  accent: Accent;
  children: ReactNode;
}

/** For a screen that is dark whatever the mode. */
export function DarkScope({accent, children}: Props): ReactElement {
  const theme = useMemo(() => createTheme(accent, 'dark'), [accent]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle="light-content" />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
