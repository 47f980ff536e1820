import type {Plan} from '@physio/contract';
import Archive from 'lucide-react-native/icons/archive';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isGone} from '@/api/http/replies';
import {
  useListActivePlansQuery,
  useListEndedPlansInfiniteQuery,
} from '@/api/workouts/queries';
import {
  Button,
  Card,
  Disclosure,
  Section,
  ShortList,
  Text,
  useConfirm,
} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {WriteCard} from '@/components/sync/WriteCard';
import {PlanSummary} from '@/components/workouts/PlanSummary';
import {announce, useOutbox, usePagedRows, useWrite} from '@/hooks';
import {useAppNavigation} from '@/navigation/routes';

export const PLAN_WRITES = ['createPlan', 'archivePlan'] as const;

interface Props {
  patientId: string;
  today: string;
}

export function PatientPlans({patientId, today}: Props): ReactElement {
  const {t} = useTranslation('plans');
  const navigation = useAppNavigation();
  const write = useWrite();
  const confirm = useConfirm();
  const query = useListActivePlansQuery(patientId);
  const ended = useListEndedPlansInfiniteQuery(patientId);
  const active = query.currentData ?? [];
  const earlier = usePagedRows(ended);
  const plans = [...active, ...earlier.data];
  const unsent = useOutbox({names: PLAN_WRITES}).filter(item =>
    item.name === 'createPlan'
      ? item.request.body.patientId === patientId
      : plans.some(plan => plan.id === item.request.params.id),
  );

  async function archive({id, title}: Plan): Promise<void> {
    const confirmed = await confirm({
      title: t('archive.title'),
      message: t('archive.message', {title}),
      confirmLabel: t('archive.action'),
      danger: true,
    });
    if (!confirmed) return;
    const outcome = await write(
      'archivePlan',
      {params: {id}, body: {status: 'archived'}},
      {summary: t('archive.summary', {title})},
    );
    announce(outcome, {done: t('archive.done')});
  }

  const show = (plan: Plan): ReactElement => (
    <View key={plan.id}>
      <Card
        surface="well"
        onPress={() => navigation.navigate('Plan', {planId: plan.id})}>
        <PlanSummary plan={plan} today={today} />
      </Card>
      {plan.status !== 'archived' && (
        <Button
          variant="ghost"
          icon={Archive}
          label={t('archive.action')}
          aria-label={t('archive.summary', {title: plan.title})}
          className="-mb-1.5 self-end"
          onPress={() => void archive(plan)}
        />
      )}
    </View>
  );

  return (
    <>
      {unsent.map(item => (
        <WriteCard key={item.clientId} item={item} />
      ))}
      <Section title={t('patient.plans')}>
        <QueryState query={query}>
          {() =>
            active.length > 0 ? (
              active.map(show)
            ) : (
              <Text variant="detail">{t('patient.noPlans')}</Text>
            )
          }
        </QueryState>
      </Section>
      {earlier.data.length > 0 && !isGone(ended.error) && (
        <Disclosure
          title={
            ended.hasNextPage
              ? t('patient.earlier')
              : t('patient.earlierPlans', {count: earlier.data.length})
          }>
          <ShortList
            title={t('patient.earlier')}
            rows={earlier}
            renderRow={show}
          />
        </Disclosure>
      )}
    </>
  );
}
