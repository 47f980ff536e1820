import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListPatientSurveysInfiniteQuery} from '@/api/workouts/queries';
import {Card, Icon, Text} from '@/components/kit';
import {formatDateWithYear, joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';
import {PagedSection} from './PagedSection';

export function Surveys({patientId}: {patientId: string}): ReactElement {
  const {t} = useTranslation(['plans', 'common']);
  const navigation = useAppNavigation();
  const query = useListPatientSurveysInfiniteQuery(patientId);
  return (
    <PagedSection
      title={t('surveys.title')}
      empty={t('surveys.empty')}
      more={t('surveys.more')}
      shown={3}
      query={query}>
      {({appointmentId, photoCount, ...survey}) => (
        <Card
          key={appointmentId}
          surface="well"
          className="flex-row items-center gap-2"
          onPress={() => navigation.navigate('Appointment', {appointmentId})}>
          <View className="flex-1 gap-0.5">
            <Text variant="strong">
              {joinParts(
                t(`common:bodyArea.${survey.bodyArea}`),
                t('pain.score', {pain: survey.pain}),
              )}
            </Text>
            {survey.description !== '' && (
              <Text variant="detail" color="ink" numberOfLines={4}>
                {survey.description}
              </Text>
            )}
            <Text variant="detail">
              {joinParts(
                t('surveys.onset', {
                  date: formatDateWithYear(survey.onsetDate),
                }),
                t('surveys.visit', {date: formatDateWithYear(survey.start)}),
                photoCount > 0 && t('surveys.photos', {count: photoCount}),
              )}
            </Text>
          </View>
          <Icon icon={ChevronRight} color="muted" />
        </Card>
      )}
    </PagedSection>
  );
}
