import {
  MAX_NEWS_ENTRIES,
  MAX_REMINDERS,
  shiftDate,
  type News,
} from '@physio/contract';
import {listAppointments} from '../appointments/lists';
import {readSettings} from '../notifications/settings';
import type {Caller, Context} from '../platform/context';
import type {Db, Row} from '../platform/database/schema';
import {dateIn, plansOf} from '../workouts/planViews';
import type {NewsReader} from './newsTickets';

function newEntries(
  db: Db,
  reader: Caller,
  since: string | undefined,
): Promise<Row<'notifications'>[]> {
  return db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', reader.id)
    .where('readAt', 'is', null)
    .where('sentAt', '>', new Date(since ?? 0))
    .where('kind', '<>', 'reminder')
    .where('event', '<>', 'workout_due')
    .orderBy('seq', 'desc')
    .limit(MAX_NEWS_ENTRIES)
    .execute();
}

async function runningPlans(
  {db, clock}: Context,
  patient: Caller,
): Promise<News['plans']> {
  // No zone's date is more than a day behind UTC's.
  const from = shiftDate(dateIn('UTC', clock.now()), -1);
  return plansOf(db, patient, {from, to: 'infinity'})
    .where('archivedOn', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();
}

/** The reply's schema drops every field that would name someone. */
export async function newsFor(
  ctx: Context,
  reader: NewsReader,
  since: string | undefined,
): Promise<News> {
  const {role, pushEnabled} = reader;
  const visits = await listAppointments(ctx, reader, {
    view: 'upcoming',
    limit: MAX_REMINDERS,
  });
  const entries = await newEntries(ctx.db, reader, since);
  return {
    role,
    toggles: {...(await readSettings(ctx, reader)), pushEnabled},
    visits: visits.items,
    plans: role === 'patient' ? await runningPlans(ctx, reader) : [],
    entries: entries.map(entry => ({
      ...entry,
      start: entry.startsAt?.toISOString() ?? null,
      sentAt: entry.sentAt.toISOString(),
    })),
  };
}
