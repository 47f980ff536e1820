import type {Plan} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useObservable} from '@/hooks/useObservable';
import type {ScreenProps} from '@/navigation/routes';
import {look} from '@/store/appearance';
import {DarkScope} from '@/themes/DarkScope';
import {QueryState} from '@/components/sync/QueryState';
import {usePlan} from '@/hooks/workouts/usePlans';
import {Stage} from './components/Stage';
import {Workout} from './components/Workout';

export function PlayerScreen({route}: ScreenProps<'Player'>): ReactElement {
  const {t} = useTranslation('workouts');
  const {accent} = useObservable(look);
  const query = usePlan(route.params.planId);
  // Held from the start, so that no later read can end a session midway.
  const [plan, setPlan] = useState<Plan>();
  if (!plan && query.currentData) setPlan(query.currentData);

  return (
    <DarkScope accent={accent}>
      {plan ? (
        <Workout plan={plan} />
      ) : (
        <Stage title={t('title')}>
          <QueryState query={query} />
        </Stage>
      )}
    </DarkScope>
  );
}
