import type {ReactElement} from 'react';
import {View} from 'react-native';
import {classes} from '../classes';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import type {Option, OptionValue} from './option';

interface Props<Value extends OptionValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Use `tab` when the choice swaps the content below it. */
  role?: 'radio' | 'tab';
}

export function Segmented<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: Props<Value>): ReactElement {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap">
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option['aria-label']}
            aria-selected={role === 'tab' ? selected : undefined}
            aria-checked={role === 'radio' ? selected : undefined}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow justify-center">
            <View
              className={classes(
                'items-center rounded-full px-1 py-[9px]',
                selected ? 'bg-tint' : 'bg-transparent',
              )}>
              <Text
                variant="label"
                color={selected ? 'accentText' : 'muted'}
                weight={selected ? 'medium' : 'regular'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
