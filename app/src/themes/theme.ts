import {
  colorsFor,
  gradients,
  type Accent,
  type Colors,
  type Gradient,
  type Scheme,
} from '@physio/client';
import {createContext, useContext} from 'react';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  gradient: Gradient;
}

export function createTheme(accent: Accent, scheme: Scheme): Theme {
  return {
    scheme,
    colors: colorsFor(accent, scheme),
    gradient: gradients[accent][scheme],
  };
}

export const ThemeContext = createContext(createTheme('blue', 'light'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** For props that take a colour rather than a class. */
export function useColors(): Colors {
  return useTheme().colors;
}
