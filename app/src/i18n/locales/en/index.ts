import account from './account.json';
import appointment from './appointment.json';
import booking from './booking.json';
import calendar from './calendar.json';
import common from './common.json';
import home from './home.json';
import search from './search.json';
import services from './services.json';
import sync from './sync.json';

export const en = {
  account,
  appointment,
  booking,
  calendar,
  common,
  home,
  search,
  services,
  sync,
};
