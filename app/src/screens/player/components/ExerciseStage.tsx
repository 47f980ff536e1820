import type {PlanItem} from '@physio/contract';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, classes, Text} from '@/components/kit';
import {useKeepAwake} from '@/lib/keepAwake';
import {ExerciseClip} from '@/components/workouts/ExerciseClip';
import {isDone, type Session, type Step} from '../session';
import {Controls} from './Controls';
import {SetStatus} from './SetStatus';
import {Stage} from './Stage';

function Segments({session}: {session: Session}): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-1">
      {session.items.map((_, index) => (
        <View
          key={index}
          className={classes(
            'h-1 flex-1 rounded-full',
            index === session.index
              ? 'bg-accent'
              : isDone(session, index)
                ? 'bg-success'
                : 'bg-line',
          )}
        />
      ))}
    </View>
  );
}

interface Props {
  item: PlanItem;
  session: Session;
  onStep: (step: Step) => void;
}

export function ExerciseStage({item, session, onStep}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const {exercise} = item;
  const tick = useCallback(
    () => onStep({type: 'tick', now: Date.now()}),
    [onStep],
  );
  useKeepAwake();
  return (
    <Stage
      title={t('player.position', {
        number: session.index + 1,
        total: session.items.length,
      })}
      progress={<Segments session={session} />}
      footer={
        <Card className="gap-3">
          <SetStatus item={item} session={session} onTimerEnd={tick} />
          <Controls session={session} onStep={onStep} />
        </Card>
      }>
      <ExerciseClip exercise={exercise} />
      <View className="gap-1.5 px-1">
        <Text role="heading" aria-level={2} variant="title">
          {exercise.title}
        </Text>
        <Text>{exercise.instructions}</Text>
        <Text variant="detail">{t('player.safety')}</Text>
      </View>
    </Stage>
  );
}
