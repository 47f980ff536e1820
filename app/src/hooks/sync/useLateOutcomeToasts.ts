import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@/components/kit';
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
        if (error) showToast(t('late.refused', {summary}), 'danger');
        else if (!endsQuietly(item))
          showToast(t('late.done', {summary}), 'info');
      }),
    [t],
  );
}
