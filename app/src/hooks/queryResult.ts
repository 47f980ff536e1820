import type {SerializedError} from '@reduxjs/toolkit';
import type {Failure} from '@/api';

/** The part of an RTK Query hook's result that screens draw from. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: Failure | SerializedError;
  isFetching: boolean;
  refetch: () => unknown;
}

/** The server says that this is not, or no longer, the user's to see. */
export function isGone(error: QueryResult<unknown>['error']): boolean {
  return error?.code === 'not_found' || error?.code === 'forbidden';
}
