import type {AppRole} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAddressConfirmation} from '@/components/account/useAddressConfirmation';
import {useRefusal, useWrite} from '@/hooks';
import {OnboardingPage} from './components/OnboardingPage';
import {PersonFields} from './components/PersonFields';
import {PhotoField} from './components/PhotoField';
import {PracticeFields} from './components/PracticeFields';
import {usePersonForm} from './usePersonForm';
import {usePracticeForm} from './usePracticeForm';
import {useSavePractice} from './useSavePractice';

// Neither navigates: the tabs open once the server says that the user is onboarded.

function PatientOnboarding(): ReactElement {
  const {t} = useTranslation('account');
  const write = useWrite();
  const form = usePersonForm();
  const refusal = useRefusal(form);
  const save = form.handleSubmit(async body => {
    const summary = t('summary.details');
    const outcome = await write('updateMe', {body}, {summary});
    if (outcome.status === 'refused') refusal.show(outcome.error);
  });
  return (
    <OnboardingPage
      role="patient"
      control={form.control}
      refusal={refusal.message}
      onSave={save}>
      <PersonFields form={form} />
    </OnboardingPage>
  );
}

function SpecialistOnboarding(): ReactElement {
  const form = usePracticeForm();
  const savePractice = useSavePractice(form);
  const refusal = useRefusal(form);
  const {confirm, sheet} = useAddressConfirmation('review');
  const save = form.handleSubmit(async body => {
    if (!(await confirm())) return;
    const outcome = await savePractice(body);
    if (outcome.status === 'refused') refusal.show(outcome.error);
  });
  return (
    <OnboardingPage
      role="specialist"
      control={form.control}
      refusal={refusal.message}
      onSave={save}>
      <PhotoField form={form} />
      <PracticeFields form={form} />
      {sheet}
    </OnboardingPage>
  );
}

export function OnboardingScreen({role}: {role: AppRole}): ReactElement {
  return role === 'patient' ? <PatientOnboarding /> : <SpecialistOnboarding />;
}
