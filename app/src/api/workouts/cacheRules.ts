import type {Tag} from '../baseApi';

export const WORKOUT_STALE_TAGS = {} satisfies Record<string, Tag[]>;

export const WORKOUT_KEPT_RESULTS = {};
