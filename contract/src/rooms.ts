import type {Endpoint} from './endpoint';

export const roomEndpoints = {} as const satisfies Record<string, Endpoint>;
