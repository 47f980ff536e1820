import {subscriptionState, type SubscriptionState} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

interface Props {
  saved: SubscriptionState;
  busy: boolean;
  onSave: (subscription: SubscriptionState) => void;
}

/** An arrow key changes a closed select, so choosing saves nothing. */
export function SubscriptionForm({saved, busy, onSave}: Props): ReactElement {
  const {t} = useTranslation(['office', 'common']);
  const [chosen, setChosen] = useState(saved);
  return (
    <div className="row grow subscription">
      <label className="row muted">
        {t('subscription.label')}
        <select
          value={chosen}
          onChange={({target}) =>
            setChosen(subscriptionState.parse(target.value))
          }>
          {subscriptionState.options.map(state => (
            <option key={state} value={state}>
              {t(`subscription.${state}`)}
            </option>
          ))}
        </select>
      </label>
      {chosen !== saved && (
        <>
          <button disabled={busy} onClick={() => onSave(chosen)}>
            {t('common:save')}
          </button>
          <span className="badge warning">{t('subscription.unsaved')}</span>
        </>
      )}
    </div>
  );
}
