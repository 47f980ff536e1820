import type {ColorToken} from '@physio/client';
import type {ReactElement, ReactNode} from 'react';
import {CircularProgress} from 'react-native-circular-progress';
import {useColors} from '@/themes';

interface Props {
  size: number;
  percent: number;
  color?: ColorToken;
  children: ReactNode;
}

export function Ring({
  size,
  percent,
  color = 'accent',
  children,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <CircularProgress
      size={size}
      width={Math.round(size / 12)}
      fill={percent}
      rotation={0}
      lineCap="round"
      tintColor={colors[color]}
      backgroundColor={colors.neutralSoft}>
      {() => children}
    </CircularProgress>
  );
}
