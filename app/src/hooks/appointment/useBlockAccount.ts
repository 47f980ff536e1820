import type {Appointment} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '@/components/kit';
import {blockQuestion} from '@/domain/appointment/questions';
import {announce} from '@/hooks/announce';
import {useWrite} from '@/hooks/useWrite';

/** Asks, then declines all the requests of the visit's account and blocks it. */
export function useBlockAccount(): (visit: Appointment) => Promise<void> {
  const {t} = useTranslation('appointment');
  const confirm = useConfirm();
  const write = useWrite();
  return async visit => {
    const {accountId, accountName: name} = visit;
    if (!accountId || !(await confirm(blockQuestion(visit)))) return;
    const outcome = await write(
      'blockAccount',
      {body: {accountId}},
      {summary: t('block.summary', {name})},
    );
    announce(outcome, {done: t('block.done', {name})});
  };
}
