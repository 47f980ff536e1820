import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {
  ChipGroup,
  MultiChipGroup,
  type ChipGroupProps,
  type MultiChipGroupProps,
} from '../choices/ChipGroup';
import type {OptionValue} from '../choices/option';
import {DateField, type DateFieldProps} from './DateField';
import {SelectField, type SelectFieldProps} from './SelectField';
import {SliderField, type SliderFieldProps} from './SliderField';
import {TextField, type TextFieldProps} from './TextField';
import {TimeField, type TimeFieldProps} from './TimeField';

/** A field's props, with its value and error taken from a react-hook-form control. */
type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<
  Omit<TextFieldProps, 'ref' | 'onBlur'>,
  Values,
  Output
>): ReactElement {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<SelectFieldProps<OptionValue>, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<DateFieldProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <DateField
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<TimeFieldProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TimeField
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormSliderField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<SliderFieldProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <SliderField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<ChipGroupProps<OptionValue>, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <ChipGroup
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormMultiChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<MultiChipGroupProps<OptionValue>, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <MultiChipGroup
      value={field.value ?? []}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
