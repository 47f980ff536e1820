import type {Endpoint} from './endpoint';

export const notificationEndpoints = {} as const satisfies Record<
  string,
  Endpoint
>;
