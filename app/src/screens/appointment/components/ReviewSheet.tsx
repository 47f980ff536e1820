import {zodResolver} from '@hookform/resolvers/zod';
import {limits, reviewInput, type Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/components/kit';
import {useWrite} from '@/hooks';
import {StarsField} from './StarsField';
import {WriteSheet} from '@/components/appointment/WriteSheet';

const reviewForm = reviewInput.pick({stars: true, text: true});

interface Props {
  appointment: Appointment;
  open: boolean;
  onClose: () => void;
}

export function ReviewSheet({appointment, ...sheet}: Props): ReactElement {
  const {t} = useTranslation('appointment');
  const write = useWrite();
  const form = useForm({
    resolver: zodResolver(reviewForm),
    defaultValues: {stars: 0, text: ''},
  });
  const stars = useController({control: form.control, name: 'stars'});
  const title = t('review.title', {name: appointment.specialistName});
  return (
    <WriteSheet
      {...sheet}
      title={title}
      message={t('review.message')}
      form={form}
      submitLabel={t('review.send')}
      doneMessage={t('review.thanks')}
      send={review =>
        write(
          'createReview',
          {body: {...review, appointmentId: appointment.id}},
          {summary: title},
        )
      }>
      <StarsField
        value={stars.field.value}
        error={stars.fieldState.error && t('review.starsMissing')}
        onChange={stars.field.onChange}
      />
      <FormTextField
        multiline
        counter
        control={form.control}
        name="text"
        label={t('review.text')}
        maxLength={limits.reviewChars}
      />
    </WriteSheet>
  );
}
