import type {SurveyInput} from '@physio/contract';
import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SurveyFields} from '@/components/booking/SurveyFields';
import {Banner, Section} from '@/components/kit';
import type {AnswerSource} from '../useBookingAnswers';
import {DraftPhotos} from './DraftPhotos';

interface Props {
  control: Control<SurveyInput>;
  today: string;
  specialistId: string;
  source: AnswerSource | undefined;
  /** The pain is asked further up. */
  withoutPain: boolean;
  isAboutDependant: boolean;
  earlierHadPhotos: boolean;
  onClear: () => void;
}

export function SurveySection({
  control,
  today,
  specialistId,
  source,
  ...survey
}: Props): ReactElement {
  const {t} = useTranslation('booking');
  return (
    <Section
      title={t(survey.isAboutDependant ? 'survey.theirTitle' : 'survey.title')}
      note={t('survey.private')}>
      {source && (
        <Banner
          tone={source === 'otherSpecialist' ? 'warning' : 'info'}
          message={t(`survey.from.${source}`)}
          action={{label: t('survey.clear'), onPress: survey.onClear}}
        />
      )}
      <SurveyFields
        control={control}
        today={today}
        withPain={!survey.withoutPain}
      />
      <DraftPhotos
        specialistId={specialistId}
        hint={survey.earlierHadPhotos ? t('survey.photosNotCopied') : undefined}
      />
    </Section>
  );
}
