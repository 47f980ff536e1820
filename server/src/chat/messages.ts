import {
  chatLimits,
  messageSeq,
  MINUTE_MS,
  type ChatEventOf,
  type ChatMessage,
  type MessageQuery,
  type Page,
  type ReadReceipt,
} from '@physio/contract';
import {sql} from 'kysely';
import {isShutOut} from '../access/shutOut';
import {isBlocked} from '../appointments/quotas';
import {keepUpload} from '../media/uploads';
import {markSeen, notify} from '../notifications/notify';
import {transact, type Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import type {Db, Row} from '../platform/database/schema';
import {Refusal} from '../platform/errors';
import {rooms} from '../platform/live';
import {pageSize, readCursor, toPage} from '../platform/paging';
import {otherPartyIn, readThread} from './threads';
import {presentMessage} from './views';

type Content = Pick<Row<'messages'>, 'threadId' | 'text' | 'mediaId'>;

/** The message itself is the receipt, so a repeat is known by socket or by HTTP. */
async function sentBefore(
  trx: Db,
  senderId: string,
  clientId: string,
  {threadId, text, mediaId}: Content,
): Promise<Row<'messages'> | undefined> {
  const earlier = await trx
    .selectFrom('messages')
    .selectAll()
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  if (!earlier) return undefined;
  if (
    earlier.threadId === threadId &&
    earlier.text === text &&
    earlier.mediaId === mediaId
  )
    return earlier;
  throw new Refusal(
    'client_id_reused',
    'This clientId was already used for a different message',
  );
}

/** Row locks last until the commit, so messages become visible in this order. */
async function takeNextSeq(
  {trx, now}: Change,
  threadId: string,
  partyIds: string[],
): Promise<number> {
  const deletedParty = trx
    .selectFrom('users')
    .select('id')
    .where('id', 'in', partyIds)
    .where('deletedAt', 'is not', null);
  const thread = await trx
    .updateTable('pairs')
    .set(eb => ({lastSeq: eb('lastSeq', '+', 1), lastMessageAt: now}))
    .where('id', '=', threadId)
    .where(eb => eb.not(eb.exists(deletedParty)))
    .returning('lastSeq')
    .executeTakeFirst();
  if (thread) return thread.lastSeq;
  throw new Refusal(
    'action_not_allowed',
    'This person has deleted their account, so they get no messages',
  );
}

/** A rejected specialist could not read it, and one who has blocked the account does not want to. */
async function requireReachable(
  trx: Db,
  sender: Caller,
  recipientId: string,
): Promise<void> {
  if (sender.role !== 'patient') return;
  const isClosed = sql<boolean>`${isShutOut(recipientId)} or ${isBlocked(sender.id, recipientId)}`;
  const {closed} = await trx
    .selectNoFrom(isClosed.as('closed'))
    .executeTakeFirstOrThrow();
  if (closed)
    throw new Refusal(
      'action_not_allowed',
      'This specialist gets no messages here any more',
    );
}

export async function sendMessage(
  ctx: Context,
  sender: Caller,
  {threadId, clientId, text, mediaId}: ChatEventOf<'message:send'>,
): Promise<ChatMessage> {
  const recipientId = await otherPartyIn(ctx.db, sender, threadId);
  const partyIds = [sender.id, recipientId];
  const content = {threadId, text: text || null, mediaId: mediaId ?? null};
  return transact(ctx, partyIds, async change => {
    const {trx, now} = change;
    const earlier = await sentBefore(trx, sender.id, clientId, content);
    if (earlier) return presentMessage(earlier);
    await requireReachable(trx, sender, recipientId);
    const seq = await takeNextSeq(change, threadId, partyIds);
    if (mediaId) await keepUpload(change, sender, mediaId, 'image');
    const row = {...content, seq, clientId, senderId: sender.id, recipientId};
    const message = presentMessage(
      await trx
        .insertInto('messages')
        .values({...row, sentAt: now})
        .returningAll()
        .executeTakeFirstOrThrow(),
    );
    change.afterCommit('message:new', () =>
      ctx.live.to(partyIds.map(rooms.user)).emit('message:new', message),
    );
    await notify(change, {
      userId: recipientId,
      kind: 'chat',
      event: 'message',
      refId: threadId,
      fromId: sender.id,
      byMail: true,
      mailAt: later(now, chatLimits.mailAfterMin * MINUTE_MS),
    });
    return message;
  });
}

/** Marks the messages up to `seq`. One that came later stays unread. */
export async function markRead(
  ctx: Context,
  reader: Caller,
  {threadId, seq}: ChatEventOf<'message:read'>,
): Promise<ReadReceipt> {
  const otherId = await otherPartyIn(ctx.db, reader, threadId);
  return transact(ctx, [reader.id], async change => {
    const {trx, now} = change;
    const {numUpdatedRows} = await trx
      .updateTable('messages')
      .set({readAt: now})
      .where('recipientId', '=', reader.id)
      .where('threadId', '=', threadId)
      .where('readAt', 'is', null)
      .where('seq', '<=', seq)
      .executeTakeFirst();
    const {readSeq, unreadCount} = await readThread(trx, reader, threadId);
    const receipt = {threadId, readerId: reader.id, seq: readSeq};
    if (numUpdatedRows === 0n) return receipt;
    change.afterCommit('message:read', () =>
      ctx.live
        .to([reader.id, otherId].map(rooms.user))
        .emit('message:read', receipt),
    );
    if (unreadCount === 0) await markSeen(change, reader.id, [threadId]);
    return receipt;
  });
}

export async function listMessages(
  db: Db,
  caller: Caller,
  threadId: string,
  query: MessageQuery,
): Promise<Page<ChatMessage>> {
  await otherPartyIn(db, caller, threadId);
  const before = readCursor(query, messageSeq) ?? query.before;
  const newest = db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', threadId)
    .where('seq', '>', query.after ?? 0)
    .orderBy('seq', 'desc')
    .limit(pageSize(query) + 1);
  const rows = await (
    before === undefined ? newest : newest.where('seq', '<', before)
  ).execute();
  return toPage(rows, query, row => row.seq, presentMessage);
}
