import type {Appointment} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetCourseQuery} from '@/api';
import {Button} from '@/components/kit';
import {isShortOfVisits} from '@/domain/calendar/isShortOfVisits';
import {useAppNavigation} from '@/navigation/routes';

/** For a cancelled visit of a course that goes on, until it is made up for. */
export function AddAtEndButton({
  visit,
  className,
}: {
  visit: Appointment;
  className?: string;
}): ReactElement | null {
  const {t} = useTranslation('calendar');
  const navigation = useAppNavigation();
  const courseId =
    visit.status === 'cancelled' && visit.course?.size
      ? visit.course.id
      : undefined;
  const course = useGetCourseQuery(courseId ?? skipToken).currentData;
  if (!course || !isShortOfVisits(course)) return null;
  const {specialistId, serviceId, patientId, id: replacesId} = visit;
  return (
    <Button
      variant="tinted"
      icon={CalendarPlus}
      className={className}
      label={t('course.addAtEnd')}
      onPress={() =>
        navigation.navigate('CoursePlanner', {
          specialistId,
          serviceId,
          patientId,
          courseId,
          replacesId,
          starts: course.nextStarts[0],
        })
      }
    />
  );
}
