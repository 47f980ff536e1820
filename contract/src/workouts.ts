import type {Endpoint} from './endpoint';

export const workoutEndpoints = {} as const satisfies Record<string, Endpoint>;
