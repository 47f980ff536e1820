import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

interface Props {
  action: string;
  danger?: boolean;
  busy: boolean;
  onCancel: () => void;
  /** Left out in a form, which the button then submits. */
  onConfirm?: () => void;
}

export function DialogButtons({
  action,
  danger,
  busy,
  onCancel,
  onConfirm,
}: Props): ReactElement {
  const {t} = useTranslation('common');
  return (
    <div className="row">
      <button type="button" className="grow neutral" onClick={onCancel}>
        {t('cancel')}
      </button>
      <button
        className={`grow ${danger ? 'danger-filled' : 'filled'}`}
        disabled={busy}
        onClick={onConfirm}>
        {action}
      </button>
    </div>
  );
}
