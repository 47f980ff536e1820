import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {downloads, videosOf} from '@/api/videos/Downloads';
import {useListMyPlansQuery} from '@/api/workouts/queries';
import {useMe} from '@/hooks/useMe';
import {drafts, setDraft} from '@/store/drafts';

/** Removes from the device what it kept for plans that have been erased. */
export function useWorkoutUpkeep(): void {
  const isPatient = useMe().role === 'patient';
  const plans = useListMyPlansQuery(
    isPatient ? undefined : skipToken,
  ).currentData;

  useEffect(() => {
    if (!plans) return;
    for (const planId of Object.keys(drafts.get().workouts ?? {}))
      if (!plans.some(plan => plan.id === planId))
        setDraft('workouts', planId, undefined);
    downloads
      .keepOnly(plans.map(videosOf))
      .catch((error: unknown) =>
        console.warn('Videos were not removed', error),
      );
  }, [plans]);
}
