import type {Exercise} from '@physio/contract';
import {
  useListExercisesQuery,
  useListMyPlansQuery,
} from '@/api/workouts/queries';
import {useMe, type QueryResult} from '@/hooks';

/** From a specialist's library or a patient's plans, both of which are kept offline. */
export function useExercise(id: string): {
  query: QueryResult<unknown>;
  exercise: Exercise | undefined;
} {
  const isPatient = useMe().role === 'patient';
  const library = useListExercisesQuery(undefined, {skip: isPatient});
  const plans = useListMyPlansQuery(undefined, {skip: !isPatient});
  const exercises =
    library.currentData ??
    plans.currentData?.flatMap(plan => plan.items.map(item => item.exercise));
  return {
    query: isPatient ? plans : library,
    exercise: exercises?.find(exercise => exercise.id === id),
  };
}
