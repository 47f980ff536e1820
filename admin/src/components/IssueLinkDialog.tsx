import {ADMIN_LINK_MIN, type AccountSummary} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {formatDateTime} from '../format';
import {Dialog} from './Dialog';
import {DialogButtons} from './DialogButtons';

interface Props {
  account: AccountSummary;
  onClose: () => void;
}

function LinkToCopy({
  url,
  onClose,
}: {
  url: string;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation(['office', 'common']);
  const [copying, setCopying] = useState<'copy' | 'copied' | 'notCopied'>(
    'copy',
  );

  async function copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(url);
      setCopying('copied');
    } catch {
      // A page has no clipboard over plain HTTP.
      setCopying('notCopied');
    }
  }

  return (
    <>
      <label className="field">
        {t('accounts.link.label')}
        <textarea
          readOnly
          autoFocus
          rows={3}
          value={url}
          onFocus={({target}) => target.select()}
        />
      </label>
      <div className="row">
        <button className="grow neutral" onClick={onClose}>
          {t('common:done')}
        </button>
        <button
          className="grow filled"
          aria-live="polite"
          onClick={() => void copy()}>
          {t(`accounts.link.${copying}`)}
        </button>
      </div>
    </>
  );
}

export function IssueLinkDialog({account, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const [issue, {data: link, error, isLoading}] = api.useIssueLinkMutation();
  return (
    <Dialog
      title={t('accounts.link.title', {name: account.displayName})}
      message={
        link
          ? t('accounts.link.issued', {time: formatDateTime(link.expiresAt)})
          : t('accounts.link.message', {minutes: ADMIN_LINK_MIN})
      }
      onClose={onClose}>
      {error && (
        <p className="banner danger" role="alert">
          {error.message}
        </p>
      )}
      {link ? (
        <LinkToCopy url={link.url} onClose={onClose} />
      ) : (
        <DialogButtons
          action={t('accounts.link.action')}
          busy={isLoading}
          onCancel={onClose}
          onConfirm={() => void issue(account.id)}
        />
      )}
    </Dialog>
  );
}
