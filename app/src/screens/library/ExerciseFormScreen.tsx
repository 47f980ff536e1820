import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useRef, type ReactElement} from 'react';
import {FormProvider, useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {ActionBar, Banner, Card, Page, useConfirm} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {dismissWrite, queueWrite, useLeaveGuard, useOutbox} from '@/hooks';
import {i18n} from '@/i18n';
import {discardVideo} from '@/lib/videoPicker';
import type {PickedVideo} from '@/lib/videoPicker/types';
import type {ScreenProps} from '@/navigation/routes';
import {ExerciseFields, exerciseText} from './components/ExerciseFields';
import {VideoField} from './components/VideoField';

const exerciseForm = exerciseText.extend({
  video: z.custom<PickedVideo>(Boolean, {
    error: () => i18n.t('plans:video.missing'),
  }),
});

export function ExerciseFormScreen({
  navigation,
  route,
}: ScreenProps<'ExerciseForm'>): ReactElement {
  const {t} = useTranslation(['plans', 'common', 'sync']);
  const confirm = useConfirm();
  const refused = useOutbox({
    names: ['createExercise'],
    status: 'refused',
  }).find(item => item.clientId === route.params?.refusedId);
  const form = useForm({
    resolver: zodResolver(exerciseForm),
    defaultValues: {title: '', instructions: '', ...refused?.request.body},
  });
  const {control} = form;
  const {isDirty, isSubmitting, errors} = form.formState;
  const {field, fieldState} = useController({control, name: 'video'});
  const picked: PickedVideo | undefined = field.value;
  const allowLeave = useLeaveGuard(isDirty);

  // The files are this form's to delete until the outbox has them.
  const queued = useRef(false);
  useEffect(
    () => () => {
      if (picked && !queued.current) void discardVideo(picked);
    },
    [picked],
  );

  const save = form.handleSubmit(async ({video, ...body}) => {
    const savesAnyway = (): Promise<boolean> =>
      confirm({
        title: t('video.codec.title'),
        message: t('video.codec.message'),
        confirmLabel: t('video.codec.save'),
        cancelLabel: t('video.codec.keep'),
      });
    if (video.format !== 'h264' && !(await savesAnyway())) return;
    queued.current = true;
    queued.current = await queueWrite(
      'createExercise',
      {body},
      {summary: t('exercise.summary', {title: body.title})},
      // The small file goes first, so that the progress ends with the video's.
      {thumbnailId: video.thumbnailUri, videoId: video.uri},
    );
    if (!queued.current)
      return form.setError('root', {message: t('sync:notStored')});
    if (refused) await dismissWrite(refused);
    allowLeave();
    navigation.goBack();
  });

  return (
    <Page
      title={t('exercise.new')}
      onBack={navigation.goBack}
      banner={
        <>
          <OfflineBanner />
          {errors.root?.message !== undefined && (
            <Banner tone="danger" message={errors.root.message} />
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
      {refused?.error && !picked && (
        <Banner
          tone="warning"
          title={refused.error.message}
          message={t('exercise.refused')}
        />
      )}
      <Card className="gap-3">
        <VideoField
          value={picked}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
        <FormProvider {...form}>
          <ExerciseFields />
        </FormProvider>
      </Card>
    </Page>
  );
}
