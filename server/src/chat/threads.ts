import {
  chatLimits,
  type ChatThread,
  type Page,
  type ThreadQuery,
  type UnreadChats,
} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {found} from '../platform/errors';
import {pageByTime} from '../platform/paging';
import {presentMessage} from './views';

const PATIENT = 'pairs.patientId';
const SPECIALIST = 'pairs.specialistId';

function sidesOf({role}: Caller) {
  return role === 'patient'
    ? ({own: PATIENT, other: SPECIALIST} as const)
    : ({own: SPECIALIST, other: PATIENT} as const);
}

const unreadBy = (side: string): RawBuilder<unknown> => sql`messages
  where recipient_id = ${sql.ref(side)} and thread_id = pairs.id and read_at is null`;

const readSeqOf = (side: string): RawBuilder<number> =>
  sql`coalesce((select min(seq) - 1 from ${unreadBy(side)}), last_seq)`;

function threadsOf(db: Db, caller: Caller) {
  const {own, other} = sidesOf(caller);
  return db
    .selectFrom('pairs')
    .innerJoin('users', 'users.id', other)
    .leftJoin('specialistProfiles', 'specialistProfiles.userId', other)
    .where(own, '=', caller.id)
    .selectAll('pairs')
    .select([
      'users.id as otherUserId',
      'users.displayName',
      'users.deletedAt',
      'specialistProfiles.photoUrl',
      sql<number>`(select count(*)::int from ${unreadBy(own)})`.as('unread'),
      readSeqOf(own).as('readSeq'),
      readSeqOf(other).as('otherReadSeq'),
    ]);
}

type ThreadRow = Awaited<
  ReturnType<ReturnType<typeof threadsOf>['executeTakeFirstOrThrow']>
>;

/** Reads the last messages of all the rows at once. */
async function presenterFor(
  db: Db,
  rows: ThreadRow[],
): Promise<(row: ThreadRow) => ChatThread> {
  const latest = await db
    .selectFrom('messages')
    .selectAll()
    .where(
      sql<boolean>`(thread_id, seq) in (select * from unnest(
        ${rows.map(row => row.id)}::uuid[], ${rows.map(row => row.lastSeq)}::int[]))`,
    )
    .execute();
  const lastOf = new Map(latest.map(it => [it.threadId, presentMessage(it)]));
  return row => ({
    id: row.id,
    patientId: row.patientId,
    specialistId: row.specialistId,
    otherUserId: row.otherUserId,
    otherName: row.deletedAt ? null : row.displayName,
    otherPhotoUrl: row.deletedAt ? null : row.photoUrl,
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
    lastMessage: lastOf.get(row.id) ?? null,
    lastSeq: row.lastSeq,
    unreadCount: row.unread,
    readSeq: row.readSeq,
    otherReadSeq: row.otherReadSeq,
  });
}

export async function listThreads(
  db: Db,
  caller: Caller,
  query: ThreadQuery,
): Promise<Page<ChatThread>> {
  const all = threadsOf(db, caller);
  const page = await pageByTime(
    query.otherUserId
      ? all.where(sidesOf(caller).other, '=', query.otherUserId)
      : all,
    query,
    ['pairs.activeAt', 'pairs.id'],
    row => row,
    'desc',
  );
  return {...page, items: page.items.map(await presenterFor(db, page.items))};
}

export async function readThread(
  db: Db,
  caller: Caller,
  id: string,
): Promise<ChatThread> {
  const row = found(
    await threadsOf(db, caller).where('pairs.id', '=', id).executeTakeFirst(),
    'thread',
  );
  return (await presenterFor(db, [row]))(row);
}

export async function unreadChatsOf(
  db: Db,
  caller: Caller,
): Promise<UnreadChats> {
  const unread = db
    .selectFrom('messages')
    .where('recipientId', '=', caller.id)
    .where('readAt', 'is', null);
  const {count} = await unread
    .select(sql<number>`count(*)::int`.as('count'))
    .executeTakeFirstOrThrow();
  if (count === 0) return {count, threads: []};
  const rows = await threadsOf(db, caller)
    .where('pairs.id', 'in', unread.select('threadId'))
    .orderBy('pairs.activeAt', 'desc')
    .limit(chatLimits.unreadThreadsShown)
    .execute();
  return {count, threads: rows.map(await presenterFor(db, rows))};
}

/** Also the check that the thread is the caller's. */
export async function otherPartyIn(
  db: Db,
  caller: Caller,
  threadId: string,
): Promise<string> {
  const {own, other} = sidesOf(caller);
  const pair = await db
    .selectFrom('pairs')
    .select(eb => eb.ref(other).as('otherId'))
    .where('id', '=', threadId)
    .where(own, '=', caller.id)
    .executeTakeFirst();
  return found(pair, 'thread').otherId;
}
