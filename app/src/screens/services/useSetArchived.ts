import type {Service} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import {announce, useWrite} from '@/hooks';

/** Archives or restores a service. True unless it was refused. */
export function useSetArchived(): (
  service: Service,
  archived: boolean,
) => Promise<boolean> {
  const {t} = useTranslation('services');
  const write = useWrite();
  return async ({id, name}, archived) => {
    const change = archived ? 'archive' : 'restore';
    const outcome = await write(
      'updateService',
      {params: {id}, body: {archived}},
      {summary: t(`${change}.summary`, {name})},
    );
    return announce(outcome, {done: t(`${change}.done`)});
  };
}
