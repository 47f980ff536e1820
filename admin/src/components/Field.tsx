import {useId, type ReactElement} from 'react';

interface Props {
  label: string;
  error?: string;
  /** The control, which takes the attributes that tie it to its error. */
  children: (aria: {
    'aria-invalid': boolean;
    'aria-describedby': string;
  }) => ReactElement;
}

export function Field({label, error, children}: Props): ReactElement {
  const errorId = useId();
  return (
    <div>
      <label className="field">
        {label}
        {children({
          'aria-invalid': error !== undefined,
          'aria-describedby': errorId,
        })}
      </label>
      <p id={errorId} className="field-error" aria-live="polite">
        {error}
      </p>
    </div>
  );
}
