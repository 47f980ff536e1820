import {mediaApi} from '@/api/media/queries';
import type {QueryResult} from './queryResult';

/** A protected image such as a survey photo. `currentData` is a uri for an Image. */
export function useImage(url: string): QueryResult<string> {
  return mediaApi.useGetImageQuery(url, {refetchOnMountOrArgChange: false});
}
