import type {Appointment} from '@physio/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBadge} from '@/components/appointment/StatusBadge';
import {CourseProgress} from '@/components/course/CourseProgress';
import {Button, Card, ListRow} from '@/components/kit';
import {courseNote, dependantNote} from '@/domain/appointment/parties';
import {formatStart, practiceTimeNote} from '@/domain/picker/practiceClock';
import {useOutbox} from '@/hooks';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {dial} from '@/hooks/dial';
import {joinParts} from '@/i18n/format';
import {useAppNavigation, useOpenTab} from '@/navigation/routes';
import {HomeCard} from './HomeCard';

interface Props {
  visit: Appointment;
  later: Appointment[];
}

export function NextVisitCard({visit, later}: Props): ReactElement {
  const {t} = useTranslation(['home', 'common', 'appointment']);
  const navigation = useAppNavigation();
  const {buttonFor} = useAppointmentActions();
  const openTab = useOpenTab();
  const unsent = useOutbox({
    names: ['changeAppointment'],
    appointmentId: visit.id,
    status: 'waiting',
  });
  const {
    start,
    mode,
    address,
    course,
    otherPhone,
    specialistName: name,
  } = visit;
  const place = (mode === 'in_person' && address) || t(`common:mode.${mode}`);

  return (
    <>
      <HomeCard
        visit={visit}
        label={joinParts(t('next.title'), dependantNote(visit, 'patient'))}
        picture={
          course?.number && (
            <CourseProgress number={course.number} size={course.size} />
          )
        }
        title={formatStart(start)}
        badge={<StatusBadge appointment={visit} />}
        lines={[
          practiceTimeNote(start, visit.practiceOffsetMin),
          joinParts(name, place, courseNote(visit)),
        ]}>
        {visit.actions.includes('join') && (
          <Button {...buttonFor('join', visit)} />
        )}
        {visit.actions.includes('reschedule') && unsent.length === 0 && (
          <Button variant="tinted" {...buttonFor('reschedule', visit)} />
        )}
        {otherPhone && (
          <Button
            variant="tinted"
            label={t('appointment:phone.call')}
            onPress={() => dial(otherPhone)}
          />
        )}
        {course && (
          <Button
            variant="tinted"
            label={t('appointment:course.all')}
            onPress={() => navigation.navigate('Course', {courseId: course.id})}
          />
        )}
      </HomeCard>
      {later.length > 0 && (
        <Card padding="rows">
          <ListRow
            icon={CalendarDays}
            label={t('next.more', {count: later.length})}
            onPress={() => openTab('Calendar', {view: 'coming'})}
          />
        </Card>
      )}
    </>
  );
}
