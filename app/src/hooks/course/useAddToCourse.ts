import type {Course} from '@physio/contract';
import {useAppNavigation} from '@/navigation/routes';

/** Opens the planner on the weeks after a course's last visit. With `replacesId`, it adds one visit for that cancelled one. */
export function useAddToCourse(
  course: Course | undefined,
): ((replacesId?: string) => void) | undefined {
  const navigation = useAppNavigation();
  const last = course?.appointments.at(-1);
  const canBook = course?.appointments.some(
    ({actions}) =>
      actions.includes('book_again') || actions.includes('book_next'),
  );
  if (!course || !last || !canBook) return undefined;
  const {specialistId, serviceId, patientId} = last;
  return replacesId =>
    navigation.navigate('CoursePlanner', {
      specialistId,
      serviceId,
      patientId,
      courseId: course.id,
      starts: course.nextStarts.join(),
      replacesId,
      againFromId: last.id,
    });
}
