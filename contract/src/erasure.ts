import type {Endpoint} from './endpoint';

export const erasureEndpoints = {} as const satisfies Record<string, Endpoint>;
