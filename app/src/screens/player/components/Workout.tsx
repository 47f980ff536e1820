import type {Plan} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast, useConfirm} from '@/components/kit';
import {useLeaveGuard, useOffline} from '@/hooks';
import {useDependantNote} from '@/hooks/workouts/useDependantNote';
import {useAppNavigation} from '@/navigation/routes';
import {useRatingForm} from '../useRatingForm';
import {useSession} from '../useSession';
import {ExerciseStage} from './ExerciseStage';
import {RatingStage} from './RatingStage';
import {StageNote} from './Stage';

/** One session, from the first exercise to the saved log. */
export function Workout({plan}: {plan: Plan}): ReactElement {
  const {t} = useTranslation(['workouts', 'sync']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const {date, isOver, session, onStep, end} = useSession(plan);
  const offline = useOffline();
  const dependant = useDependantNote(plan);
  const form = useRatingForm();
  const allowLeaving = useLeaveGuard(true, async () => {
    const leaves = await confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.action'),
      cancelLabel: t('leave.stay'),
      danger: true,
    });
    if (leaves) end();
    return leaves;
  });

  function onSaved(): void {
    end();
    if (offline) showToast(t('sync:queued'), 'info');
    else showToast(t('rating.saved'));
    allowLeaving();
    navigation.goBack();
  }

  const item = plan.items[session.index];
  return (
    <StageNote value={dependant}>
      {item ? (
        <ExerciseStage {...{item, session, onStep}} />
      ) : (
        <RatingStage
          {...{plan, date, isOver, session, form, onStep, onSaved}}
        />
      )}
    </StageNote>
  );
}
