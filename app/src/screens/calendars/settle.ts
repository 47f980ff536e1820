import type {Result} from '@physio/client';
import {showToast} from '@/components/kit';
import {refetch} from '@/store/cache';

/**
 * Shows a refusal, and reads the calendars again. These writes are not queued:
 * a link that its owner believes turned off must not go on working.
 */
export async function settle<Data>(
  write: Promise<Result<Data>>,
): Promise<Result<Data>> {
  const result = await write;
  if (result.error) showToast(result.error.message, 'danger');
  refetch(['Calendars']);
  return result;
}
