import type {Failure, Outcome} from '@/api';
import {showToast} from '@/components';
import {i18n} from '@/i18n';

/** Shows how a save ended. True if the form has nothing left to do. */
export function reportSave(
  outcome: Outcome<unknown>,
  showRefusal: (failure: Failure) => void,
): boolean {
  if (outcome.status === 'refused') showRefusal(outcome.error);
  else if (outcome.status === 'done') showToast(i18n.t('account:saved'));
  else showToast(i18n.t('sync:queued'), 'warning');
  return outcome.status !== 'refused';
}
