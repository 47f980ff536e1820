import type {AccountSummary} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {Dialog} from './Dialog';
import {DialogButtons} from './DialogButtons';
import {announce} from './Toast';

interface Props {
  account: AccountSummary;
  onClose: () => void;
}

export function FreeEmailDialog({account, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {id, displayName: name, email, role, comingVisits: count} = account;
  const [setEmail, {isLoading}] = api.useSetEmailMutation();

  async function free(): Promise<void> {
    const result = await setEmail({id, email: null, seenEmail: email});
    announce(result, t('accounts.free.done', {email}));
    onClose();
  }

  return (
    <Dialog
      title={t('accounts.free.title', {email})}
      message={t('accounts.free.message', {name})}
      onClose={onClose}>
      {count > 0 && (
        <p className="banner warning">{t('accounts.free.visits', {count})}</p>
      )}
      {role === 'specialist' && (
        <p className="banner warning">{t('accounts.free.specialist')}</p>
      )}
      <DialogButtons
        danger
        action={t('accounts.free.action')}
        busy={isLoading}
        onCancel={onClose}
        onConfirm={() => void free()}
      />
    </Dialog>
  );
}
