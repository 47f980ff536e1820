import type {Endpoint} from './endpoint';

export const backOfficeEndpoints = {} as const satisfies Record<
  string,
  Endpoint
>;
