import type {Endpoint} from './endpoint';

export const signInLinkEndpoints = {} as const satisfies Record<
  string,
  Endpoint
>;
