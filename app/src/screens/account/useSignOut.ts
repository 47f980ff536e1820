import {useTranslation} from 'react-i18next';
import {useConfirm} from '@/components/kit';
import {signOut} from '@/store/session';
import {outbox} from '@/store/sync';

/** Signs out, asking first if that would throw away writes that were not made. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation('account');
  const confirm = useConfirm();
  return async () => {
    const count = outbox.items.get().filter(it => it.status !== 'done').length;
    const agreed =
      count === 0 ||
      (await confirm({
        title: t('signOut.title'),
        message: t('signOut.unsent', {count}),
        confirmLabel: t('signOut.anyway'),
        cancelLabel: t('signOut.stay'),
        danger: true,
      }));
    if (agreed) await signOut();
  };
}
