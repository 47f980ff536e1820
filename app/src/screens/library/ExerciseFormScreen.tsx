import {zodResolver} from '@hookform/resolvers/zod';
import {BODY_AREAS, exerciseInput, exerciseLimits} from '@physio/contract';
import {useEffect, useRef, type ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  ActionBar,
  Banner,
  Card,
  FormSelectField,
  FormTextField,
  Page,
} from '@/components/kit';
import {queueWrite, useLeaveGuard} from '@/hooks';
import {i18n} from '@/i18n';
import {discardVideo} from '@/lib/videoPicker';
import type {PickedVideo} from '@/lib/videoPicker/types';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {VideoField} from './components/VideoField';

const exerciseForm = exerciseInput
  .pick({title: true, bodyArea: true, instructions: true})
  .extend({
    video: z.custom<PickedVideo>(Boolean, {
      error: () => i18n.t('plans:video.missing'),
    }),
  });

export function ExerciseFormScreen({
  navigation,
}: ScreenProps<'ExerciseForm'>): ReactElement {
  const {t} = useTranslation(['plans', 'common', 'sync']);
  const form = useForm({
    resolver: zodResolver(exerciseForm),
    defaultValues: {title: '', instructions: ''},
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
      <Card className="gap-3">
        <VideoField
          value={picked}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
        <FormTextField control={control} name="title" label={t('title')} />
        <FormSelectField
          control={control}
          name="bodyArea"
          label={t('exercise.bodyArea')}
          placeholder={t('common:choose')}
          options={BODY_AREAS.map(value => ({
            value,
            label: t(`common:bodyArea.${value}`),
          }))}
        />
        <FormTextField
          multiline
          counter
          control={control}
          name="instructions"
          label={t('exercise.instructions')}
          maxLength={exerciseLimits.instructionChars}
        />
      </Card>
    </Page>
  );
}
