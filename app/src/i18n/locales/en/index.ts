import {commonTexts} from '@physio/client';
import account from './account.json';
import appointment from './appointment.json';
import booking from './booking.json';
import calendar from './calendar.json';
import calendars from './calendars.json';
import chat from './chat.json';
import course from './course.json';
import erasure from './erasure.json';
import family from './family.json';
import home from './home.json';
import inbox from './inbox.json';
import patients from './patients.json';
import plans from './plans.json';
import room from './room.json';
import search from './search.json';
import services from './services.json';
import sync from './sync.json';
import waitlist from './waitlist.json';
import workouts from './workouts.json';

export const en = {
  account,
  appointment,
  booking,
  calendar,
  calendars,
  chat,
  common: commonTexts,
  course,
  erasure,
  family,
  home,
  inbox,
  patients,
  plans,
  room,
  search,
  services,
  sync,
  waitlist,
  workouts,
};
