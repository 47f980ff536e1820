import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListExercisesQuery} from '@/api/workouts/queries';
import {ErrorState, Page} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import type {ScreenProps} from '@/navigation/routes';
import {ExerciseEditor} from './components/ExerciseEditor';

export function EditExerciseScreen({
  route,
  navigation,
}: ScreenProps<'EditExercise'>): ReactElement {
  const {t} = useTranslation(['plans', 'sync']);
  const query = useListExercisesQuery();
  const own = query.currentData?.find(
    ({id, ownerId}) => id === route.params.exerciseId && ownerId !== null,
  );

  if (own) return <ExerciseEditor exercise={own} />;
  return (
    <Page title={t('exercise.edit')} onBack={navigation.goBack}>
      <QueryState query={query}>
        {() => (
          <ErrorState
            title={t('sync:gone')}
            message={t('exercise.missing')}
            onRetry={() => void query.refetch()}
          />
        )}
      </QueryState>
    </Page>
  );
}
