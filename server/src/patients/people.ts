import {recordLimits, type RecordInput} from '@physio/contract';
import type {SelectQueryBuilder} from 'kysely';
import {emitPatientsChanged, type PatientRow} from '../access/patients';
import {linkParties} from '../appointments/pairs';
import {requireProfile} from '../diary/editDiary';
import {transactOnce} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db, Tables} from '../platform/database/schema';
import {found, invalidInput, Refusal} from '../platform/errors';

type Details = Partial<Pick<PatientRow, 'displayName' | 'birthYear' | 'phone'>>;
type Keeper =
  | {kind: 'dependant'; column: 'accountId'}
  | {kind: 'record'; column: 'ownerId'};

/** An account keeps dependants, and a specialist keeps practice records. */
function keeperOf({role}: Caller): Keeper {
  return role === 'patient'
    ? {kind: 'dependant', column: 'accountId'}
    : {kind: 'record', column: 'ownerId'};
}

const NAMES = {dependant: 'dependant', record: 'practice record'};
const MOST = {dependant: recordLimits.dependants, record: recordLimits.records};

function keptBy(
  db: Db,
  keeper: Caller,
): SelectQueryBuilder<Tables, 'patients', PatientRow> {
  const {kind, column} = keeperOf(keeper);
  return db
    .selectFrom('patients')
    .selectAll()
    .where(column, '=', keeper.id)
    .where('kind', '=', kind)
    .where('erasedAt', 'is', null);
}

/** One of the caller's dependants or practice records. */
export async function readKept(
  db: Db,
  keeper: Caller,
  id: string,
): Promise<PatientRow> {
  return found(
    await keptBy(db, keeper).where('id', '=', id).executeTakeFirst(),
    NAMES[keeperOf(keeper).kind],
  );
}

export function listDependants(db: Db, account: Caller): Promise<PatientRow[]> {
  return keptBy(db, account)
    .orderBy('createdAt')
    .orderBy('displayName')
    .execute();
}

function requirePastYear(
  birthYear: number | null | undefined,
  now: Date,
): void {
  if ((birthYear ?? 0) > now.getUTCFullYear())
    throw invalidInput({birthYear: 'This year is in the future'});
}

/** Returns the new dependant's or record's id. */
export function addPerson(
  ctx: Context,
  keeper: Caller,
  {id, displayName, birthYear, phone}: Omit<RecordInput, 'phone'> & Details,
): Promise<string> {
  return transactOnce(ctx, keeper, [], async change => {
    const {trx, now} = change;
    const {kind, column} = keeperOf(keeper);
    requirePastYear(birthYear, now);
    if (kind === 'record') await requireProfile(trx, keeper.id);
    const {count} = await keptBy(trx, keeper)
      .clearSelect()
      .select(eb => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    if (count >= MOST[kind])
      throw new Refusal(
        'limit_reached',
        `You can have at most ${MOST[kind]} ${NAMES[kind]}s. Erase one first`,
      );

    const added = await trx
      .insertInto('patients')
      .values({
        id,
        displayName,
        birthYear,
        phone,
        [column]: keeper.id,
        createdAt: now,
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) throw invalidInput({id: 'This id is in use'});
    if (kind === 'record')
      await linkParties(
        change,
        {patientId: added.id, accountId: null, specialistId: keeper.id},
        {trusted: true},
      );
    emitPatientsChanged(change, keeper.id);
    return added.id;
  });
}

export function updatePerson(
  ctx: Context,
  keeper: Caller,
  id: string,
  {displayName, birthYear, phone}: Details,
): Promise<void> {
  return transactOnce(ctx, keeper, [], async change => {
    const person = await readKept(change.trx, keeper, id);
    requirePastYear(birthYear, change.now);
    await change.trx
      .updateTable('patients')
      .set({displayName: displayName ?? person.displayName, birthYear, phone})
      .where('id', '=', id)
      .execute();
    emitPatientsChanged(change, keeper.id);
  });
}
