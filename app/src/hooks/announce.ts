import type {ApiError} from '@physio/contract';
import type {Outcome} from '@/api';
import {showToast} from '@/components/kit';
import {i18n} from '@/i18n';

export interface Announcement {
  /** Shown once the server has done the write. */
  done: string;
  /** Shows a refusal in place of the toast, as a form does. */
  onRefusal?: (error: ApiError) => void;
}

/** Tells the user how a write went. True unless it was refused. */
export function announce(
  outcome: Outcome<unknown>,
  {done, onRefusal}: Announcement,
): boolean {
  if (outcome.status === 'done') showToast(done);
  else if (outcome.status === 'queued')
    showToast(i18n.t('sync:queued'), 'warning');
  else if (onRefusal) onRefusal(outcome.error);
  else showToast(outcome.error.message, 'danger');
  return outcome.status !== 'refused';
}
