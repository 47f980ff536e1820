import type {Accent, Scheme} from './colors';

export type Gradient = readonly [string, string, string, string];

export const GRADIENT_STOPS = [0.15, 0.25, 0.6, 1] as const;

export const gradients: Record<Accent, Record<Scheme, Gradient>> = {
  blue: {
    light: ['#ABEBEB', '#78D0FF', '#C8FAF2', '#C2EBF2'],
    dark: ['#3BC4C4', '#1785C2', '#1B1E24', '#1F2929'],
  },
  purple: {
    light: ['#E8D3E5', '#C398ED', '#FAE1F4', '#E0D1EB'],
    dark: ['#C985BA', '#9668D2', '#201B24', '#271F29'],
  },
  green: {
    light: ['#E8FAC3', '#7AF09D', '#EDFCCC', '#D1EDDE'],
    dark: ['#A8BF6B', '#33934D', '#181F1C', '#14261B'],
  },
  red: {
    light: ['#F5E0C6', '#F5989D', '#FCE7CC', '#EDD1D5'],
    dark: ['#DB8A57', '#D6555B', '#241B1B', '#241818'],
  },
};
