import type {ReactElement} from 'react';
import {View} from 'react-native';
import {classes} from './classes';
import {Text} from './Text';

const MOST_SHOWN = 99;

interface Props {
  value: number;
  /** For the corner of an icon. */
  small?: boolean;
  /** What it counts, where the control around it does not say. */
  label?: string;
}

/** A filled circle with a number. */
export function Count({
  value,
  small = false,
  label,
}: Props): ReactElement | null {
  if (value === 0) return null;
  return (
    <View
      {...(label ? {role: 'img', 'aria-label': label} : {'aria-hidden': true})}
      className={classes(
        'items-center justify-center rounded-full bg-primary',
        small ? 'min-h-[18px] min-w-[18px] px-1' : 'min-h-6 min-w-6 px-1.5',
      )}>
      <Text
        variant={small ? 'tiny' : 'label'}
        color="onFill"
        weight="medium"
        maxFontSizeMultiplier={1.3}>
        {value > MOST_SHOWN ? `${MOST_SHOWN}+` : value}
      </Text>
    </View>
  );
}
