import {randomUUID} from 'node:crypto';
import {DAY_MS, id, MAX_WATCHED_DIARIES} from '@physio/contract';
import {z} from 'zod';
import type {Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import {rooms} from '../platform/live';
import {writeOpenings} from './openings';

/** Must follow every write that can alter a specialist's slots. */
export async function diaryChanged(
  change: Change,
  specialistId: string,
): Promise<void> {
  const {ctx, trx, now} = change;
  await trx
    .updateTable('specialistProfiles')
    .set({diaryVersion: randomUUID()})
    .where('userId', '=', specialistId)
    .execute();
  change.beforeCommit(`openings:${specialistId}`, () =>
    writeOpenings(trx, [specialistId], now),
  );
  change.afterCommit(`diary:${specialistId}`, () =>
    ctx.live
      .to([rooms.diary(specialistId), rooms.user(specialistId)])
      .emit('diary:changed', {specialistId}),
  );
}

/** Keeps the times that were stepped from a visit or block bookable. */
export async function rememberEnd(
  {trx}: Change,
  {specialistId, endsAt}: {specialistId: string; endsAt: Date},
  of: 'visit' | 'block',
): Promise<void> {
  await trx
    .insertInto('formerEnds')
    .values({specialistId, endsAt, ofVisit: of === 'visit'})
    .onConflict(conflict => conflict.doNothing())
    .execute();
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
