import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActionBar, Banner, type ButtonProps} from '@/components/kit';
import {formatStart} from '@/domain/picker/practiceClock';
import type {ChosenTime} from '@/hooks/picker/useChosenTime';

export interface BarContent {
  detail?: string;
  /** Stands above the bar, where it cannot be missed. */
  warning?: string;
  action: ButtonProps;
  secondary?: ButtonProps;
}

interface Props {
  chosen: ChosenTime;
  content: (start: string) => BarContent;
}

/** A Page's footer: the chosen time with its action, or the news that it has gone. */
export function ChosenTimeBar({chosen, content}: Props): ReactElement | null {
  const {start, notice} = chosen;
  if (notice !== null) return <Banner tone="warning" message={notice} />;
  if (start === null) return null;
  const {warning, ...bar} = content(start);
  return (
    <View pointerEvents="box-none" className="gap-1.5">
      {warning !== undefined && <Banner tone="warning" message={warning} />}
      <ActionBar title={formatStart(start)} {...bar} />
    </View>
  );
}
