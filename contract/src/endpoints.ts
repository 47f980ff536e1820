import {accountEndpoints} from './accounts';
import {adminAccountEndpoints} from './adminAccounts';
import {appointmentEndpoints} from './appointmentEndpoints';
import {backOfficeEndpoints} from './backOffice';
import {chatEndpoints} from './chat';
import {diaryEndpoints} from './diaryEndpoints';
import {emailConfirmationEndpoints} from './emailConfirmation';
import {erasureEndpoints} from './erasure';
import {mediaEndpoints} from './media';
import {notificationEndpoints} from './notifications';
import {reviewEndpoints} from './reviews';
import {roomEndpoints} from './rooms';
import {searchEndpoints} from './search';
import {serverEndpoints} from './server';
import {serviceEndpoints} from './services';
import {signInLinkEndpoints} from './signInLinks';
import {slotEndpoints} from './slots';
import {specialistEndpoints} from './specialists';
import {workoutEndpoints} from './workouts';

export const endpoints = {
  ...serverEndpoints,
  ...accountEndpoints,
  ...emailConfirmationEndpoints,
  ...specialistEndpoints,
  ...serviceEndpoints,
  ...diaryEndpoints,
  ...searchEndpoints,
  ...slotEndpoints,
  ...appointmentEndpoints,
  ...mediaEndpoints,
  ...reviewEndpoints,
  ...signInLinkEndpoints,
  ...backOfficeEndpoints,
  ...adminAccountEndpoints,
  ...erasureEndpoints,
  ...workoutEndpoints,
  ...chatEndpoints,
  ...notificationEndpoints,
  ...roomEndpoints,
};
export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
