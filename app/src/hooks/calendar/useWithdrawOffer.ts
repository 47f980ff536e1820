import {useTranslation} from 'react-i18next';
import {useConfirm} from '@/components/kit';
import type {HeldOffer} from '@/domain/calendar/diaryDay';
import {formatStart} from '@/domain/picker/practiceClock';
import {announce} from '@/hooks/announce';
import {useWrite} from '@/hooks/useWrite';

/** Asks, then takes back the time that is held for someone on the waitlist. True unless that was called off or refused. */
export function useWithdrawOffer(): (
  offer: Pick<HeldOffer, 'id' | 'patientName' | 'start'>,
) => Promise<boolean> {
  const {t} = useTranslation('calendar');
  const confirm = useConfirm();
  const write = useWrite();
  return async ({id, patientName: name, start}) => {
    const confirmed = await confirm({
      title: t('waitlist.withdraw.title'),
      message: t('waitlist.withdraw.message', {name, when: formatStart(start)}),
      confirmLabel: t('waitlist.withdraw.action'),
      cancelLabel: t('waitlist.withdraw.keep'),
      danger: true,
    });
    if (!confirmed) return false;
    const outcome = await write(
      'withdrawOffer',
      {params: {id}},
      {summary: t('waitlist.withdraw.summary', {name})},
    );
    return announce(outcome, {done: t('waitlist.withdraw.done')});
  };
}
