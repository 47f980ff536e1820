import type {Exercise} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Icon, Text, type Glyph} from '@/components/kit';
import {joinParts} from '@/i18n/format';
import {ExerciseThumbnail} from '@/components/workouts/ExerciseThumbnail';

interface Props {
  exercise: Exercise;
  /** Says what a press does. */
  icon: Glyph;
  surface?: 'card' | 'well';
  onPress: () => void;
}

export function ExerciseRow({exercise, icon, ...card}: Props): ReactElement {
  const {t} = useTranslation(['plans', 'common']);
  return (
    <Card
      padding="none"
      className="flex-row items-center gap-3 p-2.5"
      {...card}>
      <ExerciseThumbnail exercise={exercise} />
      <View className="flex-1">
        <Text variant="strong">{exercise.title}</Text>
        <Text variant="detail">
          {joinParts(
            t(`common:bodyArea.${exercise.bodyArea}`),
            exercise.ownerId !== null && t('library.own'),
          )}
        </Text>
      </View>
      <Icon icon={icon} color="muted" />
    </Card>
  );
}
