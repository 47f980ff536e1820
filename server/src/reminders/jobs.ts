import type {Job} from '../platform/dueWork';

export const NOTIFICATION_JOBS: Job[] = [];
