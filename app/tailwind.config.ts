import nativewind from 'nativewind/preset';
import type {Config} from 'tailwindcss';
import {colorsFor, cssName} from '../client/src/colors';

const tokens = Object.keys(colorsFor('blue', 'light')).map(cssName);

export default {
  content: {relative: true, files: ['./{src,web}/**/*.{ts,tsx}']},
  presets: [nativewind],
  theme: {
    // Tailwind's own palette is left out, so that every colour follows the theme.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(tokens.map(name => [name, `var(--${name})`])),
    },
    extend: {
      fontFamily: {
        rubik: ['Rubik-Regular', 'sans-serif'],
        'rubik-medium': ['Rubik-Medium', 'sans-serif'],
        'rubik-semibold': ['Rubik-SemiBold', 'sans-serif'],
      },
      maxWidth: {phone: '440px'},
    },
  },
} satisfies Config;
