import type {ReactElement} from 'react';
import {View} from 'react-native';
import {classes} from '../classes';
import {Field, type FieldProps} from '../fields/Field';
import {Chip} from './Chip';
import type {Option, OptionValue} from './option';

export interface ChipGroupProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...field
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className="flex-row flex-wrap gap-2">
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            aria-label={option['aria-label']}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

export interface MultiChipGroupProps<
  Value extends OptionValue,
> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  /** Gets the chosen values in the order of the options. */
  onChange: (value: Value[]) => void;
  /** Fits a week on one line. */
  compact?: boolean;
}

export function MultiChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  compact,
  ...field
}: MultiChipGroupProps<Value>): ReactElement {
  function toggle(pressed: Value): void {
    onChange(
      options
        .map(option => option.value)
        .filter(each => value.includes(each) !== (each === pressed)),
    );
  }

  return (
    <Field {...field}>
      <View
        role="group"
        aria-label={field.label}
        className={classes('flex-row flex-wrap', compact ? 'gap-1' : 'gap-2')}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="checkbox"
            compact={compact}
            label={option.label}
            aria-label={option['aria-label']}
            selected={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
