import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Bar} from 'react-native-progress';
import {Text} from '@/components/kit';
import {useColors} from '@/themes';
import {formatPercent} from '@/domain/workouts/describe';

interface Props {
  label: string;
  percent: number;
}

export function ProgressBar({label, percent}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-row items-center gap-3">
      <View className="flex-1">
        <Bar
          animated={false}
          progress={percent / 100}
          width={null}
          height={8}
          borderWidth={0}
          color={colors.accent}
          unfilledColor={colors.neutralSoft}
        />
      </View>
      <Text variant="detail" color="ink" weight="medium">
        {formatPercent(percent)}
      </Text>
    </View>
  );
}
