import type {ReactElement} from 'react';
import {useGetAvailabilityQuery} from '@/api';
import {ClockNote} from '@/components/calendar/ClockNote';
import {QueryState} from '@/components/sync/QueryState';
import {TimeOffCard} from '../timeOff/TimeOffCard';
import {BookingSettingsCard} from './BookingSettingsCard';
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
            <TimeOffCard today={today} />
            <ExtraHoursCard today={today} />
            <BufferCard />
            <BookingSettingsCard />
          </>
        )}
      </QueryState>
    </>
  );
}
