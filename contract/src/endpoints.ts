import {accountEndpoints} from './accounts';
import {appointmentEndpoints} from './appointments';
import {diaryEndpoints} from './diary';
import {mediaEndpoints} from './media';
import {reviewEndpoints} from './reviews';
import {searchEndpoints} from './search';
import {serverEndpoints} from './server';
import {serviceEndpoints} from './services';
import {slotEndpoints} from './slots';
import {specialistEndpoints} from './specialists';

export const endpoints = {
  ...serverEndpoints,
  ...accountEndpoints,
  ...specialistEndpoints,
  ...serviceEndpoints,
  ...diaryEndpoints,
  ...searchEndpoints,
  ...slotEndpoints,
  ...appointmentEndpoints,
  ...mediaEndpoints,
  ...reviewEndpoints,
};
export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
