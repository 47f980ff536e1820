import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from '@/components/kit';
import type {ShownAction} from '@/domain/appointment/actionLayout';

const DESTRUCTIVE: readonly ShownAction[] = [
  'cancel',
  'decline',
  'no_show',
  'block_account',
];

interface Props {
  actions: readonly ShownAction[];
  buttonFor: (action: ShownAction) => ButtonProps;
}

export function ActionButtons({
  actions,
  buttonFor,
}: Props): ReactElement | null {
  if (actions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(action => (
        <Button
          key={action}
          variant={DESTRUCTIVE.includes(action) ? 'dangerTinted' : 'tinted'}
          className="grow"
          {...buttonFor(action)}
        />
      ))}
    </View>
  );
}
