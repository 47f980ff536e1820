import type {Tag} from '../baseApi';

export const ACCOUNT_STALE_TAGS = {} satisfies Record<string, Tag[]>;
