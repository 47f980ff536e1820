import {accountEndpoints} from './accounts';
import {adminAccountEndpoints} from './adminAccounts';
import {appointmentEndpoints} from './appointmentEndpoints';
import {backOfficeEndpoints} from './backOffice';
import {blockedAccountEndpoints} from './blockedAccounts';
import {calendarEndpoints} from './calendars';
import {chatEndpoints} from './chat';
import {courseEndpoints} from './courses';
import {diaryEndpoints} from './diaryEndpoints';
import {emailConfirmationEndpoints} from './emailConfirmation';
import {erasureEndpoints} from './erasure';
import {mediaEndpoints} from './media';
import {newsEndpoints} from './news';
import {notificationEndpoints} from './notifications';
import {patientRecordEndpoints} from './patientRecords';
import {reviewEndpoints} from './reviews';
import {roomEndpoints} from './rooms';
import {searchEndpoints} from './search';
import {serverEndpoints} from './server';
import {serviceEndpoints} from './services';
import {signInLinkEndpoints} from './signInLinks';
import {slotEndpoints} from './slots';
import {specialistEndpoints} from './specialists';
import {waitlistEndpoints} from './waitlist';
import {workoutEndpoints} from './workouts';

export const endpoints = {
  ...serverEndpoints,
  ...accountEndpoints,
  ...emailConfirmationEndpoints,
  ...specialistEndpoints,
  ...serviceEndpoints,
  ...diaryEndpoints,
  ...calendarEndpoints,
  ...searchEndpoints,
  ...slotEndpoints,
  ...appointmentEndpoints,
  ...blockedAccountEndpoints,
  ...courseEndpoints,
  ...waitlistEndpoints,
  ...patientRecordEndpoints,
  ...mediaEndpoints,
  ...reviewEndpoints,
  ...signInLinkEndpoints,
  ...backOfficeEndpoints,
  ...adminAccountEndpoints,
  ...erasureEndpoints,
  ...workoutEndpoints,
  ...chatEndpoints,
  ...notificationEndpoints,
  ...newsEndpoints,
  ...roomEndpoints,
};
export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
