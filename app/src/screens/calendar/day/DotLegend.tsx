import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {classes, Text} from '@/components/kit';

const DOTS = [
  {label: 'day.visitsDot', look: 'bg-accent'},
  {label: 'workouts.title', look: 'border border-success'},
] as const;

/** Hidden from screen readers, since each day says what it holds. */
export function DotLegend(): ReactElement {
  const {t} = useTranslation('calendar');
  return (
    <View
      aria-hidden
      className="flex-row flex-wrap justify-center gap-x-4 pt-1.5">
      {DOTS.map(({label, look}) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className={classes('h-1.5 w-1.5 rounded-full', look)} />
          <Text variant="caption">{t(label)}</Text>
        </View>
      ))}
    </View>
  );
}
