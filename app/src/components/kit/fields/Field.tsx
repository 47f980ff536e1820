import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {classes} from '../classes';
import {Text} from '../Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

interface Props extends FieldProps {
  counter?: string;
  children: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  counter,
  className,
  children,
}: Props): ReactElement {
  return (
    <View className={classes('gap-1.5', className)}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error || hint || counter ? (
        <View className="flex-row gap-3">
          <View className="flex-1">
            {error ? (
              <Text
                role="alert"
                aria-live="polite"
                variant="label"
                color="danger">
                {error}
              </Text>
            ) : (
              <Text variant="label">{hint}</Text>
            )}
          </View>
          {counter ? <Text variant="label">{counter}</Text> : null}
        </View>
      ) : null}
    </View>
  );
}
