import {planProgress} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Text} from '@/components/kit';
import {describeWeekdays} from '@/domain/workouts/describe';
import {stageOf, type TrackedPlan} from '@/domain/workouts/workoutDays';
import {useDependantNote} from '@/hooks/workouts/useDependantNote';
import {formatDate, formatDateRange} from '@/i18n/format';
import {ProgressBar} from './ProgressBar';

interface Props {
  plan: TrackedPlan;
  today: string;
  detail?: string;
}

export function PlanSummary({plan, today, detail}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const stage = stageOf(plan, today);
  const dependant = useDependantNote(plan);
  return (
    <View className="gap-2">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="heading" className="max-w-full">
            {plan.title}
          </Text>
          {stage !== 'running' && (
            <Badge
              tone={stage === 'upcoming' ? 'info' : 'neutral'}
              label={t(`plan.${stage}`, {date: formatDate(plan.startDate)})}
            />
          )}
        </View>
        {dependant && <Text variant="strong">{dependant}</Text>}
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
        <Text variant="detail">{describeWeekdays(plan.weekdays)}</Text>
        <Text variant="detail">
          {formatDateRange(plan.startDate, plan.endDate)}
        </Text>
      </View>
      <ProgressBar
        label={t('plan.progress', {title: plan.title})}
        percent={planProgress(plan).percent ?? 0}
      />
    </View>
  );
}
