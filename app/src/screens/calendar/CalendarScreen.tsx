import type {ReactElement} from 'react';
import {useMe} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {PatientCalendar} from './PatientCalendar';
import {SpecialistCalendar} from './SpecialistCalendar';

export function CalendarScreen(props: ScreenProps<'Calendar'>): ReactElement {
  return useMe().role === 'specialist' ? (
    <SpecialistCalendar {...props} />
  ) : (
    <PatientCalendar {...props} />
  );
}
