import type {AccountSummary} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDateTime} from '../format';
import {CorrectEmailDialog} from './CorrectEmailDialog';
import {Facts} from './Facts';
import {FreeEmailDialog} from './FreeEmailDialog';
import {IssueLinkDialog} from './IssueLinkDialog';

export function AccountCard({
  account,
}: {
  account: AccountSummary;
}): ReactElement {
  const {t} = useTranslation();
  const [open, setOpen] = useState<'correct' | 'free' | 'link'>();
  const {displayName, email, emailConfirmed, role} = account;
  const dialog = {account, onClose: () => setOpen(undefined)};
  const [tone, state] =
    email === null
      ? (['danger', 'missing'] as const)
      : emailConfirmed
        ? (['success', 'confirmed'] as const)
        : (['warning', 'unconfirmed'] as const);

  return (
    <article className="card stack" aria-label={displayName}>
      <div className="row">
        <div className="grow">
          <h2>{displayName}</h2>
          <p className="muted">{t(`accounts.role.${role}`)}</p>
        </div>
        <span className={`badge ${tone}`}>{t(`emailState.${state}`)}</span>
      </div>
      <Facts
        facts={[
          {label: t('specialists.email'), value: email},
          {
            label: t('specialists.joined'),
            value: formatDateTime(account.createdAt),
          },
          {label: t('accounts.comingVisits'), value: account.comingVisits},
          ...(role === 'patient'
            ? [
                {label: t('accounts.birthYear'), value: account.birthYear},
                {label: t('specialists.city'), value: account.city},
              ]
            : []),
        ]}
      />
      <div className="row decisions">
        <button onClick={() => setOpen('link')}>
          {t('accounts.link.open')}
        </button>
        <button onClick={() => setOpen('correct')}>
          {t(
            email === null ? 'accounts.correct.give' : 'accounts.correct.open',
          )}
        </button>
        {email !== null && (
          <button className="danger" onClick={() => setOpen('free')}>
            {t('accounts.free.action')}
          </button>
        )}
      </div>
      {open === 'correct' && <CorrectEmailDialog {...dialog} />}
      {open === 'free' && <FreeEmailDialog {...dialog} />}
      {open === 'link' && <IssueLinkDialog {...dialog} />}
    </article>
  );
}
