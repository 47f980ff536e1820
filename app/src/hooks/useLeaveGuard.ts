import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '@/components/kit';

/** Asks whether unsaved input may be thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation('sync');
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.action'),
      cancelLabel: t('discard.keep'),
      danger: true,
    });
}

/** Asks before a dirty screen is left. Call the result after a save, to leave unasked. */
export function useLeaveGuard(
  dirty: boolean,
  ask?: () => Promise<boolean>,
): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const saved = useRef(false);
  usePreventRemove(dirty, ({data: {action}}) => {
    if (saved.current) return navigation.dispatch(action);
    void (ask ?? confirmDiscard)().then(discard => {
      if (discard) navigation.dispatch(action);
    });
  });
  return () => {
    saved.current = true;
  };
}
