import {
  isLowAdherence,
  LOW_ADHERENCE_PERCENT,
  type Tally,
} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Text} from '@/components/kit';
import {Ring} from '@/components/workouts/Ring';
import {formatPercent} from '@/domain/workouts/describe';

interface Props {
  adherence: Tally;
}

export function AdherenceRing({adherence}: Props): ReactElement {
  const {t} = useTranslation('plans');
  const {percent} = adherence;
  const label =
    percent === null ? t('adherence.none') : t('adherence.spoken', {percent});
  return (
    <View accessible role="img" aria-label={label}>
      <Ring
        size={56}
        percent={percent ?? 0}
        color={isLowAdherence(adherence) ? 'danger' : 'accent'}>
        <Text
          variant="detail"
          color="ink"
          weight="medium"
          allowFontScaling={false}>
          {percent === null ? t('adherence.dash') : formatPercent(percent)}
        </Text>
      </Ring>
    </View>
  );
}

export function AdherenceFlag({adherence}: Props): ReactElement | null {
  const {t} = useTranslation('plans');
  if (!isLowAdherence(adherence)) return null;
  return (
    <Badge
      tone="danger"
      className="mt-1 self-start"
      label={t('adherence.low', {percent: LOW_ADHERENCE_PERCENT})}
    />
  );
}
