import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {classes} from './classes';
import {Touchable} from './Touchable';

const surfaces = {card: 'bg-card', well: 'bg-well', tint: 'bg-tint'};
const paddings = {
  regular: 'p-3.5',
  rows: 'px-3.5 py-1',
  tight: 'p-1',
  none: '',
};

interface Props extends ViewProps {
  surface?: keyof typeof surfaces;
  padding?: keyof typeof paddings;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
}

export function Card({
  surface = 'card',
  padding = 'regular',
  className,
  onPress,
  ...rest
}: Props): ReactElement {
  const look = classes(
    'rounded-2xl',
    surfaces[surface],
    paddings[padding],
    className,
  );
  return onPress ? (
    <Touchable className={look} onPress={onPress} {...rest} />
  ) : (
    <View className={look} {...rest} />
  );
}
