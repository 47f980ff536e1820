import type {Plan} from '@physio/contract';
import {useReducer, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {serverNow} from '@/api';
import {dayOf, showToast, useConfirm} from '@/components';
import {useLeaveGuard} from '@/hooks';
import {useAppNavigation} from '@/navigation/routes';
import {advance, startSession} from '../session';
import {useRatingForm} from '../useRatingForm';
import {ExerciseStage} from './ExerciseStage';
import {RatingStage} from './RatingStage';

/** One session, from the first exercise to the saved log. */
export function Workout({plan}: {plan: Plan}): ReactElement {
  const {t} = useTranslation(['workouts', 'sync']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  // A session that runs past midnight belongs to the day on which it began.
  const [date] = useState(() => dayOf(serverNow()));
  const [session, onStep] = useReducer(advance, plan.items, startSession);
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
