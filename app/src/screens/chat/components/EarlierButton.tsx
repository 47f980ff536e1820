import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button} from '@/components/kit';
import type {EarlierMessages} from '../useEarlierMessages';

export function EarlierButton({
  state,
  load,
}: EarlierMessages): ReactElement | null {
  const {t} = useTranslation(['chat', 'common']);
  if (state === 'none') return null;
  return state === 'failed' ? (
    <Banner
      tone="warning"
      message={t('thread.earlierFailed')}
      action={{label: t('common:retry'), onPress: load}}
    />
  ) : (
    <Button
      variant="tinted"
      className="self-center"
      label={t('thread.earlier')}
      busy={state === 'loading'}
      onPress={load}
    />
  );
}
