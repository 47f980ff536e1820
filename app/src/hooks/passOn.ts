import {showToast} from '@/components/kit';
import {i18n} from '@/i18n';
import {share, type Shared} from '@/lib/share';

/** Opens the share sheet, and tells the user if it copied instead, or failed. */
export async function passOn(content: Shared): Promise<void> {
  try {
    if ((await share(content)) === 'copied') showToast(i18n.t('share.copied'));
  } catch {
    showToast(i18n.t('share.failed'), 'danger');
  }
}
