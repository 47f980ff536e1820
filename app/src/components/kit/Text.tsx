import {createContext, useContext, type ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {classes} from './classes';

const weights = {
  regular: 'font-rubik',
  medium: 'font-rubik-medium',
  semibold: 'font-rubik-semibold',
};

const colors = {
  ink: 'text-ink',
  muted: 'text-muted',
  accentText: 'text-accent-text',
  onFill: 'text-on-fill',
  onPage: 'text-on-page',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  neutral: 'text-neutral',
  info: 'text-info',
};

export type TextColor = keyof typeof colors;
type Weight = keyof typeof weights;

const variants = {
  display: {
    size: 'text-[34px] leading-[40px]',
    weight: 'semibold',
    color: 'ink',
  },
  title: {size: 'text-[24px] leading-[30px]', weight: 'semibold', color: 'ink'},
  heading: {size: 'text-[20px] leading-[26px]', weight: 'medium', color: 'ink'},
  strong: {size: 'text-[16px] leading-[22px]', weight: 'medium', color: 'ink'},
  body: {size: 'text-[16px] leading-[22px]', weight: 'regular', color: 'ink'},
  detail: {
    size: 'text-[14px] leading-[19px]',
    weight: 'regular',
    color: 'muted',
  },
  label: {
    size: 'text-[13px] leading-[18px]',
    weight: 'regular',
    color: 'muted',
  },
  caption: {
    size: 'text-[12px] leading-[16px]',
    weight: 'regular',
    color: 'muted',
  },
  tiny: {size: 'text-[11px] leading-[14px]', weight: 'regular', color: 'muted'},
} satisfies Record<string, {size: string; weight: Weight; color: TextColor}>;

/** How far the phone's text setting may enlarge the texts inside. */
export const TextScaleLimit = createContext<number | undefined>(undefined);

/** Banners and footers do not scroll, so they must leave room for what does. */
export const PINNED_TEXT_SCALE = 1.4;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: TextColor;
  weight?: Weight;
}

export function Text({
  variant = 'body',
  color,
  weight,
  className,
  ...rest
}: Props): ReactElement {
  const preset = variants[variant];
  const scaleLimit = useContext(TextScaleLimit);
  return (
    <NativeText
      maxFontSizeMultiplier={scaleLimit}
      className={classes(
        preset.size,
        weights[weight ?? preset.weight],
        colors[color ?? preset.color],
        className,
      )}
      {...rest}
    />
  );
}
