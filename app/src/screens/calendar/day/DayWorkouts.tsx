import {isPlanDay} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isGone} from '@/api/http/replies';
import {
  Banner,
  Card,
  Disclosure,
  Section,
  ShortList,
  Text,
} from '@/components/kit';
import {DayBadges} from '@/components/workouts/DayBadges';
import {dependantNoteOf} from '@/domain/workouts/describe';
import {workoutOn} from '@/domain/workouts/workoutDays';
import {useMe} from '@/hooks';
import {joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';
import type {ShownDay} from './shownDay';

/** A specialist's are folded into one line, since there may be hundreds. */
export function DayWorkouts({
  day,
  today,
  plans,
}: Pick<ShownDay, 'day' | 'today' | 'plans'>): ReactElement | null {
  const {t} = useTranslation(['calendar', 'workouts', 'common']);
  const me = useMe();
  const isPatient = me.role === 'patient';
  const navigation = useAppNavigation();

  // A rejected specialist has no plans to show.
  if (isGone(plans.error)) return null;
  if (!plans.currentData)
    return plans.error && plans.error.code !== 'unreachable' ? (
      <Banner
        tone="warning"
        message={t('workouts.notLoaded')}
        action={{label: t('common:retry'), onPress: () => void plans.refetch()}}
      />
    ) : null;

  const due = plans.currentData
    .filter(plan => isPlanDay(plan, day))
    .map(plan => ({plan, workout: workoutOn(plan, day, today)}))
    .sort((a, b) => a.plan.patientName.localeCompare(b.plan.patientName));
  if (due.length === 0) return null;

  const row = ({plan, workout}: (typeof due)[number]): ReactElement => (
    <Card
      key={plan.id}
      surface="well"
      className="flex-row flex-wrap items-center gap-2"
      onPress={() => navigation.navigate('Plan', {planId: plan.id})}>
      <View className="min-w-32 flex-1">
        <Text variant="strong">
          {isPatient ? plan.title : plan.patientName}
        </Text>
        <Text variant="detail">
          {isPatient
            ? joinParts(
                dependantNoteOf(plan, me),
                t('workouts:exercises', {count: plan.itemCount}),
              )
            : plan.title}
        </Text>
      </View>
      <DayBadges day={workout} />
    </Card>
  );
  const list = (
    <View className="gap-2">
      <ShortList
        title={t('workouts.title')}
        rows={{data: due}}
        renderRow={row}
      />
    </View>
  );
  if (isPatient) return <Section title={t('workouts.title')}>{list}</Section>;

  const done = due.filter(({workout}) => workout.state === 'done').length;
  return (
    <Disclosure
      title={joinParts(
        t('workouts.ofPatients', {count: due.length}),
        day <= today && t('workouts.done', {count: done}),
      )}>
      {list}
    </Disclosure>
  );
}
