import {randomUUID} from 'node:crypto';
import {DAY_MS, id, MAX_WATCHED_DIARIES} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {z} from 'zod';
import type {Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import {rooms} from '../platform/live';
import {writeOpenings} from './openings';
import type {Span} from './spans';
import type {FormerEnd} from './startCheck';

/** What a change has done to a diary's free time. */
export interface DiaryEffect {
  /** Starts that were stepped from these stay bookable. */
  formerEnds?: FormerEnd[];
  /** Time that has come free, which goes to the waitlist. */
  freed?: Span[];
  /** Only a deadline has changed, so Search's index is still right. */
  keepsFreeTime?: boolean;
}

/**
 * The one place that learns of a change to a diary. `appointments/store.ts`
 * calls it for visits, and `editDiary` for everything else.
 */
export async function diaryChanged(
  change: Change,
  specialistId: string,
  {formerEnds = [], freed = [], keepsFreeTime}: DiaryEffect = {},
): Promise<void> {
  const {ctx, trx, now} = change;
  const instant = (field: string): RawBuilder<Date> =>
    sql`to_timestamp(${sql.id(field)} / 1000)`;
  await sql`
    with remembered as (
      insert into former_ends (specialist_id, starts_at, ends_at, of_visit)
      select ${specialistId}, min(${instant('start')}), ${instant('end')}, "ofVisit"
      from json_to_recordset(${JSON.stringify(formerEnds)}::text::json)
        as former (start float8, "end" float8, "ofVisit" boolean)
      group by "end", "ofVisit"
      on conflict (specialist_id, ends_at, of_visit) do update set starts_at = excluded.starts_at
    ), awaited as (
      update waitlists set due_at = ${now} where specialist_id = ${specialistId}
      returning specialist_id
    ), for_waitlist as (
      insert into freed_times (specialist_id, starts_at, ends_at)
      select specialist_id, ${instant('start')}, ${instant('end')}
      from awaited, json_to_recordset(${JSON.stringify(freed)}::text::json)
        as freed (start float8, "end" float8)
    )
    update specialist_profiles set diary_version = ${randomUUID()} where user_id = ${specialistId}
  `.execute(trx);
  if (!keepsFreeTime)
    change.beforeCommit(`openings:${specialistId}`, () =>
      writeOpenings(trx, [specialistId], now),
    );
  change.afterCommit(`diary:${specialistId}`, () =>
    ctx.live
      .to([rooms.diary(specialistId), rooms.user(specialistId)])
      .emit('diary:changed', {specialistId}),
  );
}

/** An end matters only on its own date. */
export async function forgetOldEnds({db, clock}: Context): Promise<void> {
  await db
    .deleteFrom('formerEnds')
    .where('endsAt', '<', later(clock.now(), -2 * DAY_MS))
    .execute();
}

const watchList = z.object({
  specialistIds: z.array(id).max(MAX_WATCHED_DIARIES),
});

export function serveDiaryWatchers({live}: Context): void {
  live.on('connection', socket => {
    socket.on('diary:watch', (event, done) => {
      const watched = watchList.safeParse(event).data?.specialistIds ?? [];
      for (const room of socket.rooms) {
        if (room.startsWith(rooms.diary(''))) void socket.leave(room);
      }
      void socket.join(watched.map(rooms.diary));
      if (typeof done === 'function') done();
    });
  });
}
