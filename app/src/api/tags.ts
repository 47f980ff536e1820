import type {Tag} from './baseApi';

/** What goes stale when a visit changes. With no id, any visit may have. */
export function appointmentTags(id?: string): Tag[] {
  return [
    id ? {type: 'Appointment', id} : 'Appointment',
    'AppointmentList',
    'Diary',
    'Patients',
    'Rebooking',
    'Search',
    'Slots',
    'Threads',
    'Waitlist',
  ];
}

/** What goes stale when a specialist's hours, visits or services change. */
export function diaryTags(id?: string): Tag[] {
  const own: Tag[] = id
    ? [
        {type: 'Slots', id},
        {type: 'Specialist', id},
      ]
    : ['Slots', 'Specialist'];
  return [...own, 'Diary', 'Rebooking', 'Search', 'Services'];
}

export const ACCOUNT_TAGS: Tag[] = ['Account', 'Slots', 'Specialist'];

/** A patient's name shows in their visits and plans too. */
export const PATIENT_TAGS: Tag[] = [
  'Patients',
  'Appointment',
  'AppointmentList',
  'Plans',
  'Waitlist',
];
