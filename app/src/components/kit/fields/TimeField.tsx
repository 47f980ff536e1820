import type {ReactElement} from 'react';
import {DateTimeInput} from './DateTimeInput';
import type {MinuteStep} from './DateTimeInput/types';
import {Field, type FieldProps} from './Field';

export interface TimeFieldProps extends FieldProps {
  /** 'HH:mm', or '' while there is none. */
  value: string;
  onChange: (time: string) => void;
  minuteStep?: MinuteStep;
}

export function TimeField({
  value,
  onChange,
  minuteStep = 5,
  ...field
}: TimeFieldProps): ReactElement {
  return (
    <Field {...field}>
      <DateTimeInput
        kind="time"
        label={field.label}
        invalid={Boolean(field.error)}
        {...{value, onChange, minuteStep}}
      />
    </Field>
  );
}
