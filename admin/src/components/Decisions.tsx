import {
  subscriptionState,
  type Judgement,
  type SpecialistDossier,
} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {RejectButton} from './RejectButton';
import {announce} from './Toast';

export function Decisions({
  dossier,
}: {
  dossier: SpecialistDossier;
}): ReactElement {
  const {t} = useTranslation();
  const [judge, {isLoading}] = api.useJudgeMutation();
  const {id, displayName: name, status, subscription, specialty, npi} = dossier;

  function decide(judgement: Judgement, success: string): void {
    void judge({id, ...judgement}).then(result => announce(result, success));
  }

  function verify(): void {
    const outcome =
      subscription === 'active' ? 'verified' : 'verifiedUnsubscribed';
    decide(
      {status: 'verified', seen: {specialty, npi}},
      t(`specialists.${outcome}`, {name}),
    );
  }

  return (
    <div className="row decisions">
      <label className="row grow muted">
        {t('subscription.label')}
        <select
          value={subscription}
          disabled={isLoading}
          onChange={({target}) =>
            decide(
              {subscription: subscriptionState.parse(target.value)},
              t('specialists.subscriptionSet', {name}),
            )
          }>
          {subscriptionState.options.map(state => (
            <option key={state} value={state}>
              {t(`subscription.${state}`)}
            </option>
          ))}
        </select>
      </label>
      <div className="row">
        {status !== 'rejected' && (
          <RejectButton
            name={name}
            disabled={isLoading}
            onConfirm={() =>
              decide({status: 'rejected'}, t('specialists.rejected', {name}))
            }
          />
        )}
        {status !== 'verified' && (
          <button className="filled" disabled={isLoading} onClick={verify}>
            {t('specialists.verify')}
          </button>
        )}
      </div>
    </div>
  );
}
