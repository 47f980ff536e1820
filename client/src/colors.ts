export const ACCENTS = ['blue', 'purple', 'green', 'red'] as const;
export const TONES = [
  'success',
  'warning',
  'danger',
  'neutral',
  'info',
] as const;

export type Accent = (typeof ACCENTS)[number];
export type Tone = (typeof TONES)[number];
export type Scheme = 'light' | 'dark';

interface AccentColors {
  /** Rings and dots. Too light for text. */
  accent: string;
  accentText: string;
  /** Filled controls, under `onFill` text. */
  primary: string;
  tint: string;
}

interface SharedColors extends Record<Tone | `${Tone}Soft`, string> {
  card: string;
  well: string;
  line: string;
  scrim: string;
  ink: string;
  muted: string;
  onFill: string;
  /** Readable on the top of the gradient only; lower text belongs on a card. */
  onPage: string;
  dangerFill: string;
  star: string;
}

export type Colors = AccentColors & SharedColors;
export type ColorToken = keyof Colors;

const shared: Record<Scheme, SharedColors> = {
  light: {
    card: '#FFFFFF',
    well: '#ECF1F3',
    line: '#CBD3D8',
    scrim: '#00000099',
    ink: '#111111',
    muted: '#5D5D5D',
    onFill: '#FFFFFF',
    onPage: '#2B2B2B',
    dangerFill: '#C62828',
    star: '#C77700',
    success: '#0B6B35',
    successSoft: '#D2FCE3',
    warning: '#7A4A00',
    warningSoft: '#FFEBCC',
    danger: '#B3261E',
    dangerSoft: '#FFE5E3',
    neutral: '#4A4F55',
    neutralSoft: '#E4E9EC',
    info: '#0050D4',
    infoSoft: '#DFF2FF',
  },
  dark: {
    card: '#252525',
    well: '#171717',
    line: '#484D52',
    scrim: '#000000B3',
    ink: '#FFFFFF',
    muted: '#B9C0CA',
    onFill: '#FFFFFF',
    onPage: '#111111',
    dangerFill: '#C62828',
    star: '#FFC24B',
    success: '#86EFAC',
    successSoft: '#2A4234',
    warning: '#FFD08A',
    warningSoft: '#4A3A1E',
    danger: '#FFA39B',
    dangerSoft: '#4D2A28',
    neutral: '#D0D5DC',
    neutralSoft: '#3A3D41',
    info: '#8AD0FF',
    infoSoft: '#313E47',
  },
};

const accented: Record<Accent, Record<Scheme, AccentColors>> = {
  blue: {
    light: {
      accent: '#0091FF',
      accentText: '#0057E6',
      primary: '#0061FF',
      tint: '#DFF2FF',
    },
    dark: {
      accent: '#0091FF',
      accentText: '#5DBFFF',
      primary: '#0061FF',
      tint: '#313E47',
    },
  },
  purple: {
    light: {
      accent: '#882DFF',
      accentText: '#6200EA',
      primary: '#6A00FF',
      tint: '#EEDFFF',
    },
    dark: {
      accent: '#AC69FF',
      accentText: '#CDA5FF',
      primary: '#8338EC',
      tint: '#3D3449',
    },
  },
  green: {
    light: {
      accent: '#12A43C',
      accentText: '#0A6E2C',
      primary: '#0B7F33',
      tint: '#D2FCE3',
    },
    dark: {
      accent: '#3DDB4A',
      accentText: '#6FE896',
      primary: '#0B7F33',
      tint: '#2E4034',
    },
  },
  red: {
    light: {
      accent: '#F72039',
      accentText: '#BD0F2E',
      primary: '#D41134',
      tint: '#FFEBEC',
    },
    dark: {
      accent: '#F73B45',
      accentText: '#FF9EA3',
      primary: '#D41134',
      tint: '#473334',
    },
  },
};

export function colorsFor(accent: Accent, scheme: Scheme): Colors {
  return {...shared[scheme], ...accented[accent][scheme]};
}

/** A token's name in classes and CSS variables: accentText is "accent-text". */
export function cssName(token: string): string {
  return token.replace(/[A-Z]/g, capital => `-${capital.toLowerCase()}`);
}
