import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isGone} from '@/api/http/replies';
import {Banner, Card, Page, Section} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {PlanSummary} from '@/components/workouts/PlanSummary';
import {describeWorkout} from '@/domain/workouts/describe';
import {stageOf} from '@/domain/workouts/workoutDays';
import {useMe} from '@/hooks';
import {usePlan} from '@/hooks/workouts/usePlans';
import {useToday} from '@/hooks/workouts/useToday';
import type {ScreenProps} from '@/navigation/routes';
import {DownloadCard} from './components/DownloadCard';
import {PlanItemRow} from './components/PlanItemRow';
import {StartBar} from './components/StartBar';
import {WeekTiles} from './components/WeekTiles';

export function PlanScreen({
  route,
  navigation,
}: ScreenProps<'Plan'>): ReactElement {
  const {t} = useTranslation('workouts');
  const isPatient = useMe().role === 'patient';
  const query = usePlan(route.params.planId);
  const today = useToday();
  const [openItemId, setOpenItemId] = useState<string>();
  const shown = isGone(query.error) ? undefined : query.currentData;
  const stage = shown && stageOf(shown, today);

  return (
    <Page
      title={t('plan.title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      onRefresh={query.refetch}
      footer={isPatient && shown && <StartBar plan={shown} today={today} />}>
      <QueryState query={query}>
        {plan => (
          <>
            {isPatient &&
              plan.archivedOn &&
              plan.archivedOn <= plan.endDate && (
                <Banner
                  tone="warning"
                  message={t('plan.stopped', {name: plan.specialistName})}
                />
              )}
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
