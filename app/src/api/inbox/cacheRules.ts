import type {Tag} from '../baseApi';

export const INBOX_STALE_TAGS = {} satisfies Record<string, Tag[]>;

export const INBOX_KEPT_RESULTS = {};
