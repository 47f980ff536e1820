import {MINUTE_MS} from '@physio/contract';
import {sql} from 'kysely';
import {withDiaryEdit} from '../diary/editDiary';
import {notify} from '../notifications/notify';
import type {Change} from '../platform/change';
import type {Row} from '../platform/database/schema';
import {epochMs, listOf} from '../scheduling/diarySql';
import type {Span} from '../scheduling/spans';

type Calendar = Pick<Row<'busyCalendars'>, 'id' | 'specialistId'>;

/** Whether a span meets the busy times of one calendar, as `busy_times` holds them. */
function meets(minutes: number[], {start, end}: Span): boolean {
  let [low, high] = [0, minutes.length / 2];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (minutes[2 * middle + 1]! * MINUTE_MS <= start) low = middle + 1;
    else high = middle;
  }
  return (minutes[2 * low] ?? Infinity) * MINUTE_MS < end;
}

/** One inbox entry for the visits that these times cover, and that no calendar covered before. */
async function tellOfCoveredVisits(
  change: Change,
  specialistId: string,
  minutes: number[],
): Promise<void> {
  const {visits, earlier} = await change.trx
    .selectNoFrom([
      listOf<Span & {id: string}>(sql`
        select id, ${epochMs('starts_at')} as start, ${epochMs('ends_at')} as end from appointments
        where specialist_id = ${specialistId} and starts_at > ${change.now}
          and status in ('requested', 'confirmed') and hold_reason is null
        order by starts_at`).as('visits'),
      listOf<{minutes: number[]}>(
        sql`select minutes from busy_times where specialist_id = ${specialistId}`,
      ).as('earlier'),
    ])
    .executeTakeFirstOrThrow();
  const covered = visits.filter(
    visit =>
      meets(minutes, visit) &&
      !earlier.some(each => meets(each.minutes, visit)),
  );
  const [first] = covered;
  if (!first) return;
  await notify(change, {
    kind: 'calendar',
    event: 'busy_over_visit',
    userId: specialistId,
    refId: first.id,
    startsAt: new Date(first.start),
    visitIds: covered.length > 1 ? covered.map(visit => visit.id) : undefined,
  });
}

export async function storeTimes(
  change: Change,
  {id, specialistId}: Calendar,
  minutes: number[],
): Promise<void> {
  const {trx} = change;
  const times = sql<number[]>`${`{${minutes.join()}}`}::int[]`;
  await tellOfCoveredVisits(change, specialistId, minutes);
  await withDiaryEdit(change, specialistId, () =>
    trx
      .insertInto('busyTimes')
      .values({calendarId: id, specialistId, minutes: times})
      .onConflict(conflict =>
        conflict
          .column('calendarId')
          .doUpdateSet(eb => ({minutes: eb.ref('excluded.minutes')})),
      )
      .execute(),
  );
}

export async function removeTimes(
  change: Change,
  {id, specialistId}: Calendar,
): Promise<void> {
  await withDiaryEdit(change, specialistId, () =>
    change.trx.deleteFrom('busyTimes').where('calendarId', '=', id).execute(),
  );
}
