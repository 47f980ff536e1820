import type {Tone} from '@physio/client';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {classes} from './classes';
import {Text} from './Text';
import {toneSurfaces} from './tones';

interface Props {
  label: string;
  tone?: Tone;
  className?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  className,
}: Props): ReactElement {
  return (
    <View
      className={classes(
        'rounded-full px-2.5 py-1',
        toneSurfaces[tone],
        className,
      )}>
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}
