import type {Plan} from '@physio/contract';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isGone} from '@/api/http/replies';
import {EmptyState} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {stageOf} from '@/domain/workouts/workoutDays';
import {useObservable} from '@/hooks/useObservable';
import {useUnfinishedWorkout} from '@/hooks/workouts/unfinishedWorkout';
import {usePlan} from '@/hooks/workouts/usePlans';
import {useToday} from '@/hooks/workouts/useToday';
import type {ScreenProps} from '@/navigation/routes';
import {look} from '@/store/appearance';
import {DarkScope} from '@/themes/DarkScope';
import {Stage} from './components/Stage';
import {Workout} from './components/Workout';

export function PlayerScreen({route}: ScreenProps<'Player'>): ReactElement {
  const {t} = useTranslation('workouts');
  const {accent} = useObservable(look);
  const query = usePlan(route.params.planId);
  // Held from the start, so that no later read can end a session midway.
  const [plan, setPlan] = useState<Plan>();
  const today = useToday();
  const unfinished = useUnfinishedWorkout();
  const read = isGone(query.error) ? undefined : query.currentData;
  if (!plan && read && (stageOf(read, today) === 'running' || unfinished(read)))
    setPlan(read);

  return (
    <DarkScope accent={accent}>
      {plan ? (
        <Workout plan={plan} />
      ) : (
        <Stage title={t('title')}>
          <QueryState query={query}>
            {() => (
              <EmptyState icon={Dumbbell} title={t('player.notRunning')} />
            )}
          </QueryState>
        </Stage>
      )}
    </DarkScope>
  );
}
