import {zodResolver} from '@hookform/resolvers/zod';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isGone} from '@/api/http/replies';
import {useListActivePlansQuery} from '@/api/workouts/queries';
import {
  ActionBar,
  Banner,
  EmptyState,
  FormTextField,
  Page,
  Section,
  showToast,
} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {announce, useLeaveGuard, useRefusal, useWrite} from '@/hooks';
import {usePatient} from '@/hooks/patients/usePatient';
import type {ScreenProps} from '@/navigation/routes';
import {ItemList} from './components/ItemList';
import {ScheduleFields} from './components/ScheduleFields';
import {newPlan, planForm} from './planForm';

export function PlanBuilderScreen({
  route: {params},
  navigation,
}: ScreenProps<'PlanBuilder'>): ReactElement {
  const {t} = useTranslation('plans');
  const write = useWrite();
  const {patient, today} = usePatient(params.patientId);
  // A specialist who may have no plans learns it here, before building one.
  const plans = useListActivePlansQuery(params.patientId);
  const name = patient?.displayName ?? t('builder.someone');
  const form = useForm({
    resolver: zodResolver(planForm),
    defaultValues: newPlan(params.patientId, today),
  });
  const {control} = form;
  const {isDirty, isSubmitting} = form.formState;
  const refusal = useRefusal(form);
  const allowLeave = useLeaveGuard(isDirty);

  const assign = form.handleSubmit(
    async body => {
      const summary = t('builder.summary', {title: body.title, name});
      const outcome = await write('createPlan', {body}, {summary});
      const done = t('builder.done');
      if (!announce(outcome, {done, onRefusal: refusal.show})) return;
      allowLeave();
      navigation.goBack();
    },
    // The field at fault may be far down the page.
    () => showToast(t('builder.incomplete'), 'danger'),
  );

  if (patient?.kind === 'record' || isGone(plans.error))
    return (
      <Page title={t('builder.title')} onBack={navigation.goBack}>
        <QueryState query={plans}>
          {() => (
            <EmptyState
              icon={Dumbbell}
              title={t('builder.record.title')}
              message={t('builder.record.message', {name})}
            />
          )}
        </QueryState>
      </Page>
    );

  return (
    <Page
      title={t('builder.title')}
      onBack={navigation.goBack}
      banner={
        <>
          <OfflineBanner message={t('builder.offline')} />
          {refusal.message !== undefined && (
            <Banner tone="danger" message={refusal.message} />
          )}
        </>
      }
      footer={
        <ActionBar
          action={{
            label: t('builder.assign'),
            busy: isSubmitting,
            onPress: () => void assign(),
          }}
        />
      }>
      <Section title={t('builder.for', {name})}>
        <FormTextField
          control={control}
          name="title"
          label={t('title')}
          placeholder={t('builder.titleExample')}
        />
      </Section>
      <ItemList control={control} />
      <ScheduleFields control={control} today={today} />
    </Page>
  );
}
