import {INBOX_STALE_TAGS} from '../inbox/cacheRules';
import {WORKOUT_STALE_TAGS} from '../workouts/cacheRules';
import type {Tag} from '../baseApi';
import {ACCOUNT_TAGS, appointmentTags, diaryTags} from '../tags';
import type {ItemName} from './types';

const DIARY = diaryTags();
const DIARY_AND_VISITS = [...DIARY, ...appointmentTags()];
const SURVEY: Tag[] = ['Appointment', 'AppointmentList'];

/** What to read again after each write. A refusal, too, means that the screen was stale. */
export const STALE_TAGS: Record<ItemName, Tag[]> = {
  ...INBOX_STALE_TAGS,
  ...WORKOUT_STALE_TAGS,
  updateMe: ['Account'],
  putMyProfile: [...ACCOUNT_TAGS, ...DIARY_AND_VISITS],
  setBuffer: [...ACCOUNT_TAGS, ...DIARY],
  subscribe: ACCOUNT_TAGS,
  createService: DIARY,
  updateService: DIARY,
  putAvailability: DIARY_AND_VISITS,
  addTimeOff: DIARY_AND_VISITS,
  removeTimeOff: DIARY,
  addBlock: DIARY_AND_VISITS,
  removeBlock: DIARY,
  addExtraHours: DIARY,
  removeExtraHours: DIARY_AND_VISITS,
  book: [...appointmentTags(), 'Specialist'],
  changeAppointment: appointmentTags(),
  attachPhoto: SURVEY,
  removePhoto: SURVEY,
  sendMessage: ['Threads'],
  createReview: [...SURVEY, 'Reviews', 'Search', 'Specialist'],
};
