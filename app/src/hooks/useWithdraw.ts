import {useTranslation} from 'react-i18next';
import {isBooking, type OutboxItem} from '@/api';
import {showToast, useConfirm} from '@/components/kit';
import {redraftSurvey} from '@/hooks/booking/surveyDraft';
import {outbox} from '@/store/sync';

/** Asks, then takes a waiting write out of the outbox. */
export function useWithdraw(): (item: OutboxItem) => Promise<void> {
  const {t} = useTranslation('sync');
  const confirm = useConfirm();
  return async ({clientId, summary, mayHaveArrived}) => {
    const confirmed = await confirm({
      title: t('withdraw.title'),
      message: t(mayHaveArrived ? 'withdraw.unsure' : 'withdraw.unsent', {
        summary,
      }),
      confirmLabel: t('withdraw.action'),
      cancelLabel: t('withdraw.keep'),
      danger: true,
    });
    // It may have gone out while the question was open; its outcome must then stay.
    const item = outbox.items.get().find(it => it.clientId === clientId);
    if (!confirmed || item?.status !== 'waiting') return;
    if (isBooking(item) && item.request.body.survey) {
      redraftSurvey(item);
      showToast(
        t(
          item.surveyPhotos?.length
            ? 'withdraw.answersButNoPhotos'
            : 'withdraw.answersKept',
        ),
        'info',
      );
    }
    await outbox.remove(clientId);
  };
}
