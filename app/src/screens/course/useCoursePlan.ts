import {
  courseLimits,
  DAY_MS,
  limits,
  type CoursePreview,
  type CoursePreviewInput,
} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {serverNow, useGetCourseQuery, usePreviewCourseQuery} from '@/api';
import {phaseOf} from '@/domain/appointment/visitState';
import {visitsBy} from '@/domain/course/pattern';
import {useDiaryWatch, type QueryResult} from '@/hooks';
import {useViewer} from '@/hooks/appointment/useViewer';
import {useAppNavigation, type Routes} from '@/navigation/routes';

const USUAL_WEEKS = 6;
const WEEKS_ADDED = 2;

export const SKIP = 'skip';

export interface PlannedDate {
  /** Where the pattern puts the visit. */
  start: string;
  free: boolean;
  alternatives: string[];
  /** What will be booked: a start, `SKIP`, or nothing while a clash is unanswered. */
  choice: string | undefined;
}

export interface CoursePlan {
  firstStarts: string[];
  count: number;
  minCount: number;
  /** No more fit into the course, or into the days that can be booked. */
  maxCount: number;
  preview: QueryResult<CoursePreview>;
  dates: PlannedDate[];
  starts: string[];
  setFirstStarts: (starts: string[]) => void;
  setCount: (count: number) => void;
  choose: (date: string, choice: string | undefined) => void;
}

/** A weekly pattern and a count, every date that they give, and what the user has made of each. */
export function useCoursePlan(
  params: Routes['CoursePlanner'],
  ownChoices: Pick<CoursePreviewInput, 'durationMin' | 'outsideHours'>,
): CoursePlan {
  const {specialistId, serviceId, patientId, courseId, replacesId, lost} =
    params;
  const navigation = useAppNavigation();
  const horizonDays =
    useViewer() === 'patient'
      ? limits.bookingHorizonDays
      : limits.specialistHorizonDays;
  const booked =
    useGetCourseQuery(courseId ?? skipToken).currentData?.appointments.filter(
      visit => phaseOf(visit) !== 'off',
    ).length ?? 0;
  const [choices, setChoices] = useState<Record<string, string | undefined>>(
    {},
  );

  // The route holds the pattern, so that a reload keeps it.
  const firstStarts = params.starts ? params.starts.split(',') : [];
  const minCount = courseId ? 1 : courseLimits.minVisits;
  const maxCount = Math.min(
    courseLimits.maxVisits - booked,
    visitsBy(firstStarts, serverNow() + horizonDays * DAY_MS),
  );
  const usualCount = replacesId
    ? 1
    : firstStarts.length * (courseId ? WEEKS_ADDED : USUAL_WEEKS);
  const count = Math.min(
    Math.max(Math.trunc(Number(params.count)) || usualCount, minCount),
    maxCount,
  );

  useDiaryWatch(specialistId);
  const query = usePreviewCourseQuery(
    count < minCount
      ? skipToken
      : {serviceId, patientId, courseId, firstStarts, count, ...ownChoices},
  );
  const lostStarts = lost?.split(',') ?? [];

  // The last list stays in view while the next one loads, or every tap on plus would blank it.
  const dates = (query.data?.visits ?? []).map(
    ({start, free, alternatives}) => {
      const made = choices[start];
      const isLost = (each: string): boolean =>
        lostStarts.includes(each) && !alternatives.includes(each);
      // A date that has come free again needs no swap.
      const choice =
        made === SKIP
          ? SKIP
          : free
            ? start
            : made && !isLost(made)
              ? made
              : undefined;
      return {start, free, alternatives, choice};
    },
  );

  return {
    firstStarts,
    count,
    minCount,
    maxCount,
    preview: query,
    dates,
    starts: dates
      .flatMap(({choice}) => (choice && choice !== SKIP ? choice : []))
      .sort(),
    setFirstStarts: starts => navigation.setParams({starts: starts.join()}),
    setCount: chosen => navigation.setParams({count: String(chosen)}),
    choose: (date, choice) => setChoices({...choices, [date]: choice}),
  };
}
