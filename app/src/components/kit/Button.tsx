import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useColors} from '@/themes';
import {classes} from './classes';
import {Icon, type Glyph} from './Icon';
import {Text, type TextColor} from './Text';
import {Touchable} from './Touchable';

const variants = {
  filled: {
    box: 'min-h-12 rounded-full bg-primary px-5',
    color: 'onFill',
    weight: 'medium',
  },
  danger: {
    box: 'min-h-12 rounded-full bg-danger-fill px-5',
    color: 'onFill',
    weight: 'medium',
  },
  neutral: {
    box: 'min-h-12 rounded-full bg-well px-5',
    color: 'ink',
    weight: 'medium',
  },
  tinted: {
    box: 'min-h-11 rounded-[18px] bg-tint px-4',
    color: 'accentText',
    weight: 'regular',
  },
  dangerTinted: {
    box: 'min-h-11 rounded-[18px] bg-danger-soft px-4',
    color: 'danger',
    weight: 'regular',
  },
  ghost: {
    box: 'min-h-11 rounded-[18px] px-3',
    color: 'accentText',
    weight: 'regular',
  },
} as const satisfies Record<
  string,
  {box: string; color: TextColor; weight: string}
>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name, where several buttons share one label. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  busy = false,
  disabled = false,
  className,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {box, color, weight} = variants[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      className={classes(
        'max-w-full flex-row items-center justify-center gap-2 py-2',
        box,
        className,
      )}
      {...rest}>
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && <Icon icon={icon} color={color} size={18} />}
      <Text color={color} weight={weight} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
