import type {ReactElement} from 'react';
import {View} from 'react-native';
import Code from 'react-native-qrcode-svg';

interface Props {
  value: string;
  /** Says what the code leads to. */
  label: string;
  size?: number;
}

/** Black on white in every theme, with the clear margin that scanners need. */
export function QrCode({value, label, size = 220}: Props): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center overflow-hidden rounded-2xl">
      <Code value={value} size={size} quietZone={size / 8} />
    </View>
  );
}
