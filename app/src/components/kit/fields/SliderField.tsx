import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field, type FieldProps} from './Field';
import {Slider} from './Slider';

export interface SliderFieldProps extends FieldProps {
  value: number | undefined;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  /** Words for a value; "6 of 10" unless given. */
  describe?: (value: number) => string;
}

export function SliderField({
  label,
  value,
  onChange,
  min = 0,
  max = 10,
  step = 1,
  describe,
  ...field
}: SliderFieldProps): ReactElement {
  const {t} = useTranslation();
  const valueText =
    value === undefined
      ? t('field.unset')
      : (describe?.(value) ?? t('field.outOf', {value, max}));
  return (
    <Field label={t('field.withValue', {label, value: valueText})} {...field}>
      <View className="-my-1.5">
        <Slider {...{label, value, valueText, onChange, min, max, step}} />
      </View>
    </Field>
  );
}
