import {painScore, type Appointment, type AppRole} from '@physio/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Field, Section, Text} from '@/components/kit';
import {formatDateWithYear} from '@/i18n/format';

interface Props {
  appointment: Appointment;
  viewer: AppRole;
  /** The photos. */
  children: ReactNode;
}

export function SurveyCard({
  appointment,
  viewer,
  children,
}: Props): ReactElement | null {
  const {t} = useTranslation(['appointment', 'common', 'erasure']);
  const {survey, patientKind, patientErased} = appointment;
  // Nobody can fill in a practice record's survey.
  if (!survey && patientKind === 'record') return null;
  if (!survey)
    return (
      <Section title={t(`survey.${viewer}`)}>
        <Text color="muted">
          {t(patientErased ? 'erasure:surveyErased' : 'survey.none')}
        </Text>
      </Section>
    );
  const answers = {
    bodyArea: t(`common:bodyArea.${survey.bodyArea}`),
    pain: t('common:field.outOf', {
      value: survey.pain,
      max: painScore.maxValue,
    }),
    onset: formatDateWithYear(survey.onsetDate),
  };
  return (
    <Section title={t(`survey.${viewer}`)}>
      <View className="flex-row flex-wrap gap-2">
        {(['bodyArea', 'pain', 'onset'] as const).map(question => (
          <Card
            key={question}
            accessible
            surface="well"
            padding="none"
            className="grow px-3 py-2">
            <Text variant="label">{t(`survey.${question}`)}</Text>
            <Text variant="strong">{answers[question]}</Text>
          </Card>
        ))}
      </View>
      {survey.description !== '' && (
        <Field label={t('survey.description')}>
          <Text selectable>{survey.description}</Text>
        </Field>
      )}
      {children}
    </Section>
  );
}
