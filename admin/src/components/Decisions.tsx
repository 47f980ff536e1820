import type {Judgement, SpecialistDossier} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {describeBookability} from '../describeBookability';
import {Dialog} from './Dialog';
import {DialogButtons} from './DialogButtons';
import {RejectDialog} from './RejectDialog';
import {SubscriptionForm} from './SubscriptionForm';
import {announce} from './Toast';

export function Decisions({
  dossier,
}: {
  dossier: SpecialistDossier;
}): ReactElement {
  const {t} = useTranslation();
  const [judge, {isLoading}] = api.useJudgeMutation();
  const [asking, setAsking] = useState<'reject' | 'verify'>();
  const {id, displayName: name, status, subscription, specialty, npi} = dossier;
  const close = (): void => setAsking(undefined);

  async function decide(
    judgement: Judgement,
    outcome: 'verified' | 'subscriptionSet',
  ): Promise<void> {
    const result = await judge({id, ...judgement});
    const bookability = result.data && describeBookability(result.data);
    announce(result, t(`specialists.${outcome}`, {name, bookability}));
  }

  function verify(): void {
    close();
    const seen = {specialty, npi, displayName: name};
    void decide({status: 'verified', seen}, 'verified');
  }

  return (
    <div className="row decisions">
      <SubscriptionForm
        key={subscription}
        saved={subscription}
        busy={isLoading}
        onSave={chosen =>
          void decide({subscription: chosen}, 'subscriptionSet')
        }
      />
      <div className="row">
        {status !== 'rejected' && (
          <button
            className="danger"
            disabled={isLoading}
            onClick={() => setAsking('reject')}>
            {t('specialists.reject')}
          </button>
        )}
        {status !== 'verified' && dossier.email !== null && (
          <button
            className="filled"
            disabled={isLoading}
            onClick={dossier.needsCode ? () => setAsking('verify') : verify}>
            {t('specialists.verify')}
          </button>
        )}
      </div>
      {asking === 'reject' && (
        <RejectDialog dossier={dossier} onClose={close} />
      )}
      {asking === 'verify' && (
        <Dialog
          title={t('specialists.verifyTitle', {name})}
          message={t('specialists.verifyMessage')}
          onClose={close}>
          <DialogButtons
            action={t('specialists.verifyAnyway')}
            busy={isLoading}
            onCancel={close}
            onConfirm={verify}
          />
        </Dialog>
      )}
    </div>
  );
}
