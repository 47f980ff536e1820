import {limits} from '@physio/contract';
import {sql} from 'kysely';
import type {Db} from '../platform/database/schema';
import {Refusal} from '../platform/errors';
import {dateOfDay} from '../scheduling/days';
import {zoneNamed, type Zone} from '../scheduling/zones';

export interface PracticeDay {
  zone: Zone;
  /** The date on the practice's clock. */
  today: string;
}

export async function practiceDay(
  db: Db,
  specialistId: string,
  now: Date,
): Promise<PracticeDay> {
  const profile = await db
    .selectFrom('specialistProfiles')
    .select('timeZone')
    .where('userId', '=', specialistId)
    .executeTakeFirst();
  const zone = zoneNamed(profile?.timeZone ?? 'UTC');
  return {zone, today: dateOfDay(zone.dayAt(now.getTime()))};
}

/** Keeps a diary small enough to load whole. */
export async function requireUnderEntryLimit(
  db: Db,
  specialistId: string,
  endColumn: 'timeOff.endDate' | 'extraHours.date' | 'blocks.endsAt',
  since: Date | string,
): Promise<void> {
  const {rows} = await sql<{count: number}>`
    select count(*) from ${sql.table(endColumn.split('.')[0]!)}
    where specialist_id = ${specialistId} and ${sql.ref(endColumn)} >= ${since}
  `.execute(db);
  if (rows[0]!.count >= limits.diaryEntries) {
    throw new Refusal(
      'limit_reached',
      `A diary holds at most ${limits.diaryEntries} of these. Remove one first`,
    );
  }
}
