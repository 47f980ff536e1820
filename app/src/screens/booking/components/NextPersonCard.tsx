import {DAY_MS, type Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetSlotsQuery} from '@/api';
import {Button, Section} from '@/components/kit';
import {formatStart} from '@/domain/picker/practiceClock';
import {allStarts} from '@/domain/picker/slotDays';
import {useDependants} from '@/hooks/family/useDependants';
import {useAppNavigation} from '@/navigation/routes';

/** After a dependant's booking: the next free time, for a brother or sister. */
export function NextPersonCard({
  visit,
}: {
  visit: Appointment;
}): ReactElement | null {
  const {t} = useTranslation('family');
  const navigation = useAppNavigation();
  const {specialistId, serviceId, end} = visit;
  const others = useDependants().filter(({id}) => id !== visit.patientId);
  const only = others.length === 1 ? others[0] : undefined;
  const list = useGetSlotsQuery({
    specialistId,
    serviceId,
    patientId: only?.id,
    from: end,
    to: new Date(Date.parse(end) + DAY_MS).toISOString(),
  }).currentData;
  const start = list && (allStarts(list)[0] ?? list.nextSlot);
  if (!start) return null;

  return (
    <Section
      note={t('next.note')}
      title={
        only ? t('next.titleFor', {name: only.displayName}) : t('next.title')
      }>
      <Button
        variant="tinted"
        label={t('next.book', {time: formatStart(start)})}
        onPress={() =>
          navigation.navigate('Booking', {
            specialistId,
            serviceId,
            start,
            patientId: only?.id,
          })
        }
      />
    </Section>
  );
}
