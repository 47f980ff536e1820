import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '@/themes';
import {inputBox} from '../inputBox';
import type {DateTimeInputProps} from './types';

export function DateTimeInput({
  kind,
  label,
  value,
  onChange,
  invalid,
  min,
  max,
  minuteStep,
}: DateTimeInputProps): ReactElement {
  const {scheme} = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View className={inputBox({invalid, focused})}>
      <input
        type={kind}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={min}
        max={max}
        step={minuteStep && minuteStep * 60}
        onChange={event => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className="h-11 min-w-0 flex-auto bg-transparent pl-3 pr-2 font-rubik text-[16px] text-ink"
        style={{colorScheme: scheme}}
      />
    </View>
  );
}
