import type {Result} from '@physio/client';
import {ERROR_STATUS} from '@physio/contract';
import type {OutboxItem} from './types';

/** After this many, the item stands aside with a retry and the rest go on. */
export const MOST_SERVER_ERRORS = 6;

/** The item after an attempt, given the item as it was before the attempt. */
export function afterAttempt(
  item: OutboxItem,
  {data, error}: Result<unknown>,
  hadNetwork: boolean,
): OutboxItem {
  if (!error) return {...item, status: 'done', reply: data} as OutboxItem;
  if (error.code === 'unreachable')
    return {...item, mayHaveArrived: item.mayHaveArrived || hadNetwork};
  if (error.code === 'rate_limited' || error.code === 'unauthenticated')
    return item;
  if (!(ERROR_STATUS[error.code] >= 500))
    return {...item, status: 'refused', error, mayHaveArrived: false};
  const failed = {
    ...item,
    mayHaveArrived: true,
    serverErrors: item.serverErrors + 1,
  };
  return failed.serverErrors < MOST_SERVER_ERRORS
    ? failed
    : {...failed, status: 'refused', error};
}
