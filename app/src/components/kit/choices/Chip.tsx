import type {ReactElement} from 'react';
import {classes} from '../classes';
import {Icon, type Glyph} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import type {ChoiceProps} from './option';

interface Props extends ChoiceProps {
  /** A `button` chip opens something, and `selected` only highlights it. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: Glyph;
  compact?: boolean;
  /** It stands on a coloured panel, where grey would not show. */
  onTone?: boolean;
}

export function Chip({
  label,
  selected = false,
  role = 'button',
  icon,
  compact = false,
  onTone = false,
  className,
  ...rest
}: Props): ReactElement {
  const color = selected ? 'accentText' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      className={classes(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-[22px] border-2 py-1',
        compact ? 'px-1' : 'px-3',
        selected ? 'border-accent' : 'border-transparent',
        selected ? 'bg-tint' : onTone ? 'bg-card' : 'bg-well',
        className,
      )}
      {...rest}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text
        variant="detail"
        color={color}
        weight={selected ? 'medium' : 'regular'}
        className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
