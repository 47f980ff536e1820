import type {ColorToken} from '@physio/client';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useColors} from '@/themes';

export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  color?: ColorToken;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({
  icon: Shape,
  color = 'ink',
  size = 20,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} />
    </View>
  );
}
