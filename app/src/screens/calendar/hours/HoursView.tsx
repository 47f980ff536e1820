import type {ReactElement} from 'react';
import {useGetAvailabilityQuery} from '@/api';
import {QueryState} from '@/components/sync/QueryState';
import {ClockNote} from '../components/ClockNote';
import {BufferCard} from './BufferCard';
import {ExtraHoursCard} from './ExtraHoursCard';
import {WeeklyHoursCard} from './WeeklyHoursCard';

export function HoursView({today}: {today: string}): ReactElement {
  const availability = useGetAvailabilityQuery();
  return (
    <>
      <ClockNote clock="practice" />
      <QueryState query={availability}>
        {({rules}) => (
          <>
            <WeeklyHoursCard saved={rules} />
            <BufferCard />
            <ExtraHoursCard today={today} />
          </>
        )}
      </QueryState>
    </>
  );
}
