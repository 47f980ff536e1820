import type {Appointment} from '@physio/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, dayOf, ListRow} from '@/components/kit';
import {useOutbox} from '@/hooks';
import {useOpenTab} from '@/navigation/routes';
import {StatusBadge} from '@/components/appointment/StatusBadge';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {formatStart, practiceTimeNote} from '@/domain/picker/practiceClock';
import {VisitSummary} from './VisitSummary';

interface Props {
  visit: Appointment;
  later: Appointment[];
}

export function NextVisitCard({visit, later}: Props): ReactElement {
  const {t} = useTranslation(['home', 'common']);
  const {buttonFor} = useAppointmentActions();
  const openTab = useOpenTab();
  const unsent = useOutbox({
    names: ['changeAppointment'],
    appointmentId: visit.id,
    status: 'waiting',
  });
  const {start, mode, address, specialistName: name} = visit;
  const place = (mode === 'in_person' && address) || t(`common:mode.${mode}`);
  const [following] = later;

  return (
    <>
      <VisitSummary
        visit={visit}
        label={t('next.title')}
        title={formatStart(start)}
        badge={<StatusBadge appointment={visit} />}
        lines={[
          practiceTimeNote(start, visit.practiceOffsetMin),
          t('next.line', {name, place}),
        ]}>
        {visit.actions.includes('join') && (
          <Button {...buttonFor('join', visit)} />
        )}
        {visit.actions.includes('reschedule') && unsent.length === 0 && (
          <Button variant="tinted" {...buttonFor('reschedule', visit)} />
        )}
      </VisitSummary>
      {following && (
        <Card padding="rows">
          <ListRow
            icon={CalendarDays}
            label={t('next.more', {count: later.length})}
            onPress={() => openTab('Calendar', {date: dayOf(following.start)})}
          />
        </Card>
      )}
    </>
  );
}
