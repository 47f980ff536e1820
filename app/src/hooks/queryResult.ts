import type {Failure} from '@physio/client';
import type {Page} from '@physio/contract';
import type {SerializedError} from '@reduxjs/toolkit';

export {isGone} from '@/api/http/replies';

/** The part of an RTK Query hook's result that screens draw from. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: Failure | SerializedError;
  isFetching: boolean;
  refetch: () => unknown;
}

export interface PagedQuery<Item> extends QueryResult<{pages: Page<Item>[]}> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}
