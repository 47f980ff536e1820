import type {ReactElement} from 'react';
import {DateTimeInput} from './DateTimeInput';
import {Field, type FieldProps} from './Field';

export interface DateFieldProps extends FieldProps {
  /** 'YYYY-MM-DD', or '' while there is none. */
  value: string;
  onChange: (date: string) => void;
  /** These bound the picker. A browser still lets any date be typed. */
  min?: string;
  max?: string;
}

export function DateField({
  value,
  onChange,
  min,
  max,
  ...field
}: DateFieldProps): ReactElement {
  return (
    <Field {...field}>
      <DateTimeInput
        kind="date"
        label={field.label}
        invalid={Boolean(field.error)}
        {...{value, onChange, min, max}}
      />
    </Field>
  );
}
