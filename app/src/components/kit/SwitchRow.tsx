import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {useColors} from '@/themes';
import {Text} from './Text';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  detail,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View className="flex-row items-center gap-3">
      {/* Widens the touch area; assistive technology uses the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="min-h-12 flex-1 justify-center py-2">
        <Text>{label}</Text>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
      </Pressable>
      <Switch
        aria-label={label}
        color={colors.accent}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
      />
    </View>
  );
}
