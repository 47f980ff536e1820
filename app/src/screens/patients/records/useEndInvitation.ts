import type {LinkedPatient} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import {announce, useWrite} from '@/hooks';

/** Ends a record's invitation, and turns down whoever has answered it. */
export function useEndInvitation({
  id,
  displayName: name,
}: LinkedPatient): () => Promise<void> {
  const {t} = useTranslation('patients');
  const write = useWrite();
  return async () => {
    const outcome = await write(
      'withdrawInvitation',
      {params: {id}},
      {summary: t('invitation.summary', {name})},
    );
    announce(outcome, {done: t('invitation.withdrawn')});
  };
}
