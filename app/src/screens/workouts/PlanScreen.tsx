import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, Card, Page, Section} from '@/components/kit';
import {useMe} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {DownloadCard} from './components/DownloadCard';
import {PlanItemRow} from './components/PlanItemRow';
import {PlanSummary} from '@/components/workouts/PlanSummary';
import {WeekTiles} from './components/WeekTiles';
import {describeWorkout} from '@/domain/workouts/describe';
import {usePlan} from '@/hooks/workouts/usePlans';
import {useStartButton} from '@/hooks/workouts/useStartButton';
import {useToday} from '@/hooks/workouts/useToday';
import {stageOf} from '@/domain/workouts/workoutDays';

export function PlanScreen({
  route,
  navigation,
}: ScreenProps<'Plan'>): ReactElement {
  const {t} = useTranslation('workouts');
  const isPatient = useMe().role === 'patient';
  const query = usePlan(route.params.planId);
  const today = useToday();
  const [openItemId, setOpenItemId] = useState<string>();
  const shown = query.currentData;
  const startButton = useStartButton();
  const start = isPatient && shown && startButton(shown, today);
  const stage = shown && stageOf(shown, today);

  return (
    <Page
      title={t('plan.title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      onRefresh={query.refetch}
      footer={start && <ActionBar action={start} />}>
      <QueryState query={query}>
        {plan => (
          <>
            <Card>
              <PlanSummary
                plan={plan}
                today={today}
                detail={
                  isPatient
                    ? t('plan.from', {name: plan.specialistName})
                    : t('plan.for', {name: plan.patientName})
                }
              />
            </Card>
            <WeekTiles key={plan.id} plan={plan} today={today} />
            <Section
              title={t('plan.exercises')}
              note={describeWorkout(plan.items)}>
              {plan.items.map(item => (
                <PlanItemRow
                  key={item.id}
                  item={item}
                  open={item.id === openItemId}
                  onToggle={() =>
                    setOpenItemId(item.id === openItemId ? undefined : item.id)
                  }
                />
              ))}
            </Section>
            {isPatient && (
              <DownloadCard
                plan={plan}
                ended={stage === 'finished' || stage === 'archived'}
              />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
