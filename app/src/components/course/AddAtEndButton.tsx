import type {Appointment} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetCourseQuery} from '@/api';
import {Button, type ButtonProps} from '@/components/kit';
import {stateOf} from '@/domain/appointment/visitState';
import {useAddToCourse} from '@/hooks/course/useAddToCourse';

/** For a cancelled visit of a course that goes on, until it is made up for. It shows nothing for any other visit. */
export function AddAtEndButton({
  visit,
  ...look
}: {visit: Appointment} & Pick<
  ButtonProps,
  'variant' | 'className'
>): ReactElement | null {
  const {t} = useTranslation('course');
  const courseId =
    stateOf(visit) === 'cancelled' && !visit.isMadeUpFor && visit.course?.size
      ? visit.course.id
      : undefined;
  const course = useGetCourseQuery(courseId ?? skipToken).currentData;
  const add = useAddToCourse(course);
  return add ? (
    <Button
      variant="tinted"
      {...look}
      label={t('addAtEnd')}
      onPress={() => add(visit.id)}
    />
  ) : null;
}
