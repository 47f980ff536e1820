import type {Exercise} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Icon, RowText, Text, type Glyph} from '@/components/kit';
import {ExerciseThumbnail} from '@/components/workouts/ExerciseThumbnail';
import {joinParts} from '@/i18n/format';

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
      <RowText>
        <Text variant="strong">{exercise.title}</Text>
        <Text variant="detail">
          {joinParts(
            t(`common:bodyArea.${exercise.bodyArea}`),
            exercise.ownerId !== null && t('library.own'),
          )}
        </Text>
      </RowText>
      <Icon icon={icon} color="muted" />
    </Card>
  );
}
