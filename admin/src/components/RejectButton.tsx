import {useId, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

interface Props {
  name: string;
  disabled: boolean;
  onConfirm: () => void;
}

export function RejectButton({name, disabled, onConfirm}: Props): ReactElement {
  const {t} = useTranslation(['office', 'common']);
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  return (
    <>
      <button
        className="danger"
        disabled={disabled}
        onClick={() => dialog.current?.showModal()}>
        {t('specialists.reject')}
      </button>
      <dialog ref={dialog} aria-labelledby={titleId}>
        <form method="dialog" className="stack">
          <h2 id={titleId}>{t('specialists.rejectTitle', {name})}</h2>
          <p className="muted">{t('specialists.rejectMessage')}</p>
          <div className="row">
            <button className="grow neutral">{t('common:cancel')}</button>
            <button className="grow danger-filled" onClick={onConfirm}>
              {t('specialists.reject')}
            </button>
          </div>
        </form>
      </dialog>
    </>
  );
}
