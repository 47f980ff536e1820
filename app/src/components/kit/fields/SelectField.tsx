import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import type {Option, OptionValue} from '../choices/option';
import {Sheet} from '../overlays/lateSheet';
import {Field, type FieldProps} from './Field';
import {OptionList} from './OptionList';
import {PickerButton} from './PickerButton';

export interface SelectFieldProps<
  Value extends OptionValue,
> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  searchable?: boolean;
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder,
  searchable = false,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Field {...field}>
      <PickerButton
        label={field.label}
        text={options.find(option => option.value === value)?.label}
        placeholder={placeholder}
        icon={ChevronDown}
        invalid={Boolean(field.error)}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={field.label}
        tall={searchable}
        onClose={() => setOpen(false)}>
        <OptionList
          label={field.label}
          options={options}
          value={value}
          searchable={searchable}
          onChange={chosen => {
            onChange(chosen);
            setOpen(false);
          }}
        />
      </Sheet>
    </Field>
  );
}
