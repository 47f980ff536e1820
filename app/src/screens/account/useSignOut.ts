import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '@/components/kit';
import {MeContext} from '@/hooks/useMe';
import {signOut} from '@/store/session';
import {outbox} from '@/store/sync';

/** Signs out, asking first if that would lock the user out or throw away unsent writes. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation('account');
  const confirm = useConfirm();
  const me = useContext(MeContext);
  return async () => {
    const staysIn =
      me?.email === null &&
      !(await confirm({
        title: t('signOut.noEmailTitle'),
        message: t('email.missing.message'),
        confirmLabel: t('signOut.anyway'),
        cancelLabel: t('signOut.stay'),
        danger: true,
      }));
    if (staysIn) return;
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
