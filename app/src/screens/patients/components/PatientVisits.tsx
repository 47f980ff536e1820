import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {serverNow} from '@/api';
import {StatusBadge} from '@/components/appointment/StatusBadge';
import {Card, dayOf, Text} from '@/components/kit';
import {describeMoney} from '@/domain/appointment/money';
import {courseNote} from '@/domain/appointment/parties';
import {formatStart} from '@/domain/picker/practiceClock';
import type {PagedQuery} from '@/hooks';
import {formatDateWithYear, joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';
import {PagedSection} from './PagedSection';

interface Props {
  coming: PagedQuery<Appointment>;
  past: PagedQuery<Appointment>;
}

function VisitWithNotes({visit}: {visit: Appointment}): ReactElement {
  const navigation = useAppNavigation();
  const {id, start, serviceName, notes} = visit;
  const isThisYear =
    dayOf(start).slice(0, 4) === dayOf(serverNow()).slice(0, 4);
  return (
    <Card
      surface="well"
      className="gap-1"
      onPress={() => navigation.navigate('Appointment', {appointmentId: id})}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="strong" className="shrink">
          {isThisYear ? formatStart(start) : formatDateWithYear(start)}
        </Text>
        <StatusBadge appointment={visit} />
      </View>
      <Text variant="detail">
        {joinParts(serviceName, courseNote(visit), describeMoney(visit))}
      </Text>
      {notes !== null && (
        <Text variant="detail" color="ink" numberOfLines={8}>
          {notes}
        </Text>
      )}
    </Card>
  );
}

const renderVisit = (visit: Appointment): ReactElement => (
  <VisitWithNotes key={visit.id} visit={visit} />
);

export function PatientVisits({coming, past}: Props): ReactElement {
  const {t} = useTranslation('patients');
  return (
    <>
      <PagedSection
        title={t('visits.coming')}
        empty={t('visits.noneComing')}
        more={t('visits.moreComing')}
        shown={2}
        query={coming}>
        {renderVisit}
      </PagedSection>
      <PagedSection
        title={t('visits.past')}
        empty={t('visits.nonePast')}
        more={t('visits.morePast')}
        shown={3}
        query={past}>
        {renderVisit}
      </PagedSection>
    </>
  );
}
