import {HOUR_MS} from '@physio/contract';
import {sql} from 'kysely';
import {
  CLAIM_MS,
  deliver,
  GIVE_UP_MS,
  retryTime,
} from '../notifications/mailOutbox';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import type {Db, Row} from '../platform/database/schema';
import {accessLetter} from './accessLetters';

type AccessMail = Row<'accessMail'>;

/** Whoever asked for a link has stopped waiting by then. */
const LINK_GIVE_UP_MS = HOUR_MS;

/** Queues mail about access to an account, which no switch turns off. */
export async function queueAccessMail(
  {sendMail, clock}: Context,
  db: Db,
  mail: Pick<AccessMail, 'kind' | 'email' | 'userId'>,
): Promise<void> {
  if (!sendMail) return;
  const dueAt = clock.now();
  const lifeMs = mail.kind === 'sign_in_link' ? LINK_GIVE_UP_MS : GIVE_UP_MS;
  // A copy that still waits would only arrive twice.
  await dropAccessMail(db, mail.kind, mail.email);
  await db
    .insertInto('accessMail')
    .values({...mail, dueAt, expiresAt: later(dueAt, lifeMs)})
    .execute();
}

export async function dropAccessMail(
  db: Db,
  kind: AccessMail['kind'],
  email: string,
): Promise<void> {
  await db
    .deleteFrom('accessMail')
    .where('email', '=', email)
    .where('kind', '=', kind)
    .execute();
}

function claimAccessMail(db: Db, now: Date): Promise<AccessMail | undefined> {
  return db
    .updateTable('accessMail')
    .set({attempts: sql`attempts + 1`, dueAt: later(now, CLAIM_MS)})
    .where('id', '=', eb =>
      eb
        .selectFrom('accessMail')
        .select('id')
        .where('dueAt', '<=', now)
        .orderBy('dueAt')
        .orderBy('id')
        .limit(1)
        .forUpdate()
        .skipLocked(),
    )
    .returningAll()
    .executeTakeFirst();
}

/** Sends one mail. It has a job of its own, so that no code waits behind booking mail. */
export async function sendDueAccessMail(ctx: Context): Promise<boolean> {
  const {db, clock} = ctx;
  const claim = ctx.sendMail && (await claimAccessMail(db, clock.now()));
  if (!claim) return false;
  const letter =
    claim.expiresAt > clock.now() && (await accessLetter(ctx, claim));
  const mail = letter && {
    to: claim.email,
    subject: letter.subject,
    text: letter.paragraphs.join('\n\n'),
  };
  if (!mail || (await deliver(ctx, mail))) {
    await db.deleteFrom('accessMail').where('id', '=', claim.id).execute();
    return true;
  }
  await db
    .updateTable('accessMail')
    .set({dueAt: retryTime(clock.now(), claim.attempts)})
    .where('id', '=', claim.id)
    .execute();
  return false;
}
