import {BODY_AREAS, exerciseInput, exerciseLimits} from '@physio/contract';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {FormSelectField, FormTextField} from '@/components/kit';

export const exerciseText = exerciseInput.pick({
  title: true,
  bodyArea: true,
  instructions: true,
});

/** Inside a FormProvider whose values hold those of `exerciseText`. */
export function ExerciseFields(): ReactElement {
  const {t} = useTranslation(['plans', 'common']);
  const {control} = useFormContext<z.output<typeof exerciseText>>();
  return (
    <>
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
    </>
  );
}
