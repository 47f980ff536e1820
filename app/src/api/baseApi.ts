import type {Failure} from '@physio/client';
import type {Page} from '@physio/contract';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

export const TAG_TYPES = [
  'Account',
  'Appointment',
  'AppointmentList',
  'Blocked',
  'Calendars',
  'Diary',
  'Exercises',
  'Inbox',
  'Messages',
  'Patients',
  'Plans',
  'Rebooking',
  'Reviews',
  'Search',
  'Server',
  'Services',
  'Slots',
  'Specialist',
  'Threads',
  'Waitlist',
] as const;

type TagType = (typeof TAG_TYPES)[number];
export type Tag = TagType | {type: TagType; id: string};

/** Reads only; each area adds its own. Writes go through the outbox. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: TAG_TYPES,
  // What is cached shows at once, and is then checked with the server.
  refetchOnMountOrArgChange: true,
  // One slow request must not delay a live update.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export const cursorPaging = {
  initialPageParam: '',
  getNextPageParam: (last: Page<unknown>): string | null => last.nextCursor,
};
