import type {Dependant} from '@physio/contract';
import {useListDependantsQuery} from '@/api';
import {useOutbox} from '@/hooks/useOutbox';

/** The people whom the account books for, with those whose adding waits to be sent. */
export function useDependants(): Dependant[] {
  const saved = useListDependantsQuery().currentData?.items ?? [];
  const waiting = useOutbox({names: ['addDependant'], status: 'waiting'})
    .map(({request: {body}}) => ({...body, id: body.id ?? ''}))
    .filter(({id}) => !saved.some(each => each.id === id));
  return [...saved, ...waiting];
}
