import {HOUR_MS, MINUTE_MS} from '@physio/contract';
import {ACCOUNT_JOBS} from './accounts/jobs';
import {forgetExpiredLinks} from './accounts/linkRequests';
import {forgetIdleSessions} from './accounts/sessions';
import {sweepLapsed} from './appointments/cancel';
import {cancelDueVisits} from './appointments/cancelMany';
import {reconcileLedger} from './appointments/pay';
import {forgetNetworks} from './appointments/quotas';
import {CALENDAR_JOBS} from './calendars/refresh';
import {deleteDiscarded} from './media/uploads';
import {forgetOldEntries} from './notifications/inbox';
import {sweepStaging} from './operations/staging';
import {forgetOldReceipts} from './platform/change';
import type {Config} from './platform/config';
import {tidyEmbedded} from './platform/database/upkeep';
import type {Job} from './platform/dueWork';
import {forgetOldCounts} from './platform/rateLimit';
import {NOTIFICATION_JOBS} from './reminders/jobs';
import {forgetOldEnds} from './scheduling/diaryChanges';
import {extendOpenings} from './scheduling/openings';
import {serveWaitlists} from './waitlist/serve';

const JOBS: Job[] = [
  {name: 'lapsed appointments', everyMs: 1000, run: sweepLapsed},
  {name: 'due cancellations', everyMs: 1000, run: ctx => cancelDueVisits(ctx)},
  {name: 'open ledger entries', everyMs: 1000, run: reconcileLedger},
  {name: 'waitlists', everyMs: 1000, run: serveWaitlists},
  {name: 'index of free time', everyMs: 10_000, run: extendOpenings},
  {name: 'discarded uploads', everyMs: MINUTE_MS, run: deleteDiscarded},
  {name: 'abandoned staging', everyMs: MINUTE_MS, run: sweepStaging},
  {name: 'old rate counts', everyMs: 10 * MINUTE_MS, run: forgetOldCounts},
  {name: 'idle sessions', everyMs: HOUR_MS, run: forgetIdleSessions},
  {name: 'expired sign-in links', everyMs: MINUTE_MS, run: forgetExpiredLinks},
  {name: 'old receipts', everyMs: HOUR_MS, run: forgetOldReceipts},
  {name: 'old visit ends', everyMs: HOUR_MS, run: forgetOldEnds},
  {name: 'old inbox entries', everyMs: HOUR_MS, run: forgetOldEntries},
  {name: 'networks of past visits', everyMs: HOUR_MS, run: forgetNetworks},
  ...ACCOUNT_JOBS,
  ...CALENDAR_JOBS,
  ...NOTIFICATION_JOBS,
];

const UPKEEP: Job = {
  name: 'embedded database upkeep',
  everyMs: MINUTE_MS,
  run: ({db}) => tidyEmbedded(db),
};

export function jobsFor({databaseUrl}: Config): Job[] {
  return databaseUrl ? JOBS : [...JOBS, UPKEEP];
}
