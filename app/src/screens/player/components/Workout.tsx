import type {Plan} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast, useConfirm} from '@/components/kit';
import {useLeaveGuard} from '@/hooks';
import {useAppNavigation} from '@/navigation/routes';
import {useRatingForm} from '../useRatingForm';
import {useSession} from '../useSession';
import {ExerciseStage} from './ExerciseStage';
import {RatingStage} from './RatingStage';

/** One session, from the first exercise to the saved log. */
export function Workout({plan}: {plan: Plan}): ReactElement {
  const {t} = useTranslation(['workouts', 'sync']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const {date, session, onStep} = useSession(plan);
  const form = useRatingForm();
  const allowLeaving = useLeaveGuard(true, () =>
    confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.action'),
      cancelLabel: t('leave.stay'),
      danger: true,
    }),
  );

  function onSaved(sent: boolean): void {
    if (sent) showToast(t('rating.saved'));
    else showToast(t('sync:queued'), 'info');
    allowLeaving();
    // The user may have left while the log was on its way.
    if (navigation.isFocused()) navigation.goBack();
  }

  const item = plan.items[session.index];
  return item ? (
    <ExerciseStage {...{item, session, onStep}} />
  ) : (
    <RatingStage {...{plan, date, session, form, onStep, onSaved}} />
  );
}
