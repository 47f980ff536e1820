import type {ColorToken} from '@physio/client';
import type {ReactElement} from 'react';
import {classes} from './classes';
import {Icon, type Glyph} from './Icon';
import {Touchable} from './Touchable';

const variants = {
  card: 'rounded-full bg-card',
  well: 'rounded-[14px] bg-well',
  plain: 'rounded-full',
};

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  /** `card` stands on the gradient; `well` and `plain` stand inside a card. */
  variant?: keyof typeof variants;
  color?: ColorToken;
  disabled?: boolean;
  repeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'card',
  color,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={classes(
        'h-11 w-11 items-center justify-center',
        variants[variant],
      )}
      {...rest}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
