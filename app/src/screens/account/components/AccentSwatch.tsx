import {colorsFor, type Accent} from '@physio/client';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {classes, Icon, Text, Touchable} from '@/components/kit';
import {useTheme} from '@/themes';

interface Props {
  accent: Accent;
  selected: boolean;
  onPress: () => void;
}

export function AccentSwatch({accent, selected, onPress}: Props): ReactElement {
  const {t} = useTranslation('account');
  const {primary} = colorsFor(accent, useTheme().scheme);
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={classes(
        'min-w-14 grow items-center gap-1.5 rounded-[18px] border-2 px-1 py-2.5',
        selected ? 'border-accent bg-tint' : 'border-transparent bg-well',
      )}>
      <View
        className="h-10 w-10 items-center justify-center rounded-full"
        style={{backgroundColor: primary}}>
        {selected && <Icon icon={Check} color="onFill" />}
      </View>
      <Text variant="label" color="ink">
        {t(`appearance.accent.${accent}`)}
      </Text>
    </Touchable>
  );
}
