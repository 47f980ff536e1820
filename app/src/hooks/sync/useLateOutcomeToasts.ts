import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {firstVisitOf, isBooking} from '@/api';
import {showToast} from '@/components/kit';
import {formatTime} from '@/i18n/format';
import {lateOutcome} from '@/store/sync';
import {endsQuietly} from '@/store/writes';

/** Tells, on whatever screen is open, how a write that had waited ended. */
export function useLateOutcomeToasts(): void {
  const {t} = useTranslation('sync');
  useEffect(
    () =>
      lateOutcome.subscribe(item => {
        if (!item) return;
        const {summary, error} = item;
        const payBy =
          isBooking(item) && firstVisitOf(item.reply)?.holdExpiresAt;
        if (error) showToast(t('late.refused', {summary}), 'danger');
        else if (payBy)
          showToast(
            t('late.held', {summary, time: formatTime(payBy)}),
            'warning',
          );
        else if (!endsQuietly(item))
          showToast(t('late.done', {summary}), 'info');
      }),
    [t],
  );
}
