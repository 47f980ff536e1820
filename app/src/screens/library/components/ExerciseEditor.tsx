import {zodResolver} from '@hookform/resolvers/zod';
import type {Exercise} from '@physio/contract';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActionBar, Banner, Card, Page, Text} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {announce, useLeaveGuard, useRefusal, useWrite} from '@/hooks';
import {useAppNavigation} from '@/navigation/routes';
import {ExerciseFields, exerciseText} from './ExerciseFields';

export function ExerciseEditor({exercise}: {exercise: Exercise}): ReactElement {
  const {t} = useTranslation('plans');
  const navigation = useAppNavigation();
  const write = useWrite();
  const {id, title, bodyArea, instructions} = exercise;
  const form = useForm({
    resolver: zodResolver(exerciseText),
    defaultValues: {title, bodyArea, instructions},
  });
  const {isDirty, isSubmitting} = form.formState;
  const refusal = useRefusal(form);
  const allowLeave = useLeaveGuard(isDirty);

  const save = form.handleSubmit(async body => {
    const summary = t('exercise.editSummary', {title: body.title});
    const outcome = await write(
      'updateExercise',
      {params: {id}, body},
      {summary},
    );
    const done = t('exercise.edited');
    if (!announce(outcome, {done, onRefusal: refusal.show})) return;
    allowLeave();
    navigation.goBack();
  });

  return (
    <Page
      title={t('exercise.edit')}
      onBack={navigation.goBack}
      banner={
        <>
          <OfflineBanner />
          {refusal.message !== undefined && (
            <Banner tone="danger" message={refusal.message} />
          )}
        </>
      }
      footer={
        <ActionBar
          action={{
            label: t('exercise.save'),
            busy: isSubmitting,
            onPress: () => void save(),
          }}
        />
      }>
      <Card className="gap-3">
        <FormProvider {...form}>
          <ExerciseFields />
        </FormProvider>
        <Text variant="detail">{t('exercise.editNote')}</Text>
      </Card>
    </Page>
  );
}
