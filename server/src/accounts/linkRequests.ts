import {randomBytes} from 'node:crypto';
import {MINUTE_MS, SIGN_IN_LINK_MIN, signInLink} from '@physio/contract';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import {Refusal} from '../platform/errors';
import type {Mail} from '../platform/mail';
import {spend, type RateLimit} from '../platform/rateLimit';
import {digest} from './sessions';

const PER_MAILBOX: RateLimit = {name: 'links-to', max: 5, windowMin: 15};
const PER_NETWORK: RateLimit = {name: 'links-from', max: 30, windowMin: 15};

/** The same for every address, and with nothing that a user typed. */
function linkMail(to: string, link: string): Mail {
  return {
    to,
    subject: 'Your Physio Booking sign-in link',
    text: [
      'Open this link to sign in to Physio Booking:',
      link,
      `It works once, for ${SIGN_IN_LINK_MIN} minutes. If you forgot your password, you can then set a new one.`,
      'Do not forward this message. If you did not ask for it, ignore it.',
    ].join('\n\n'),
  };
}

/** Every address costs the same queries, and the reply waits for no mail. */
export async function requestLink(
  ctx: Context,
  email: string,
  networkAddress: string,
): Promise<void> {
  const {db, clock, sendMail} = ctx;
  if (!sendMail) {
    throw new Refusal(
      'action_not_allowed',
      'This server sends no mail. Sign in with your password',
    );
  }
  await spend(ctx, PER_NETWORK, networkAddress);
  await spend(ctx, PER_MAILBOX, email);
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('signInLinks')
    .values({
      tokenHash: digest(token),
      email,
      expiresAt: later(clock.now(), SIGN_IN_LINK_MIN * MINUTE_MS),
    })
    .execute();
  const user = await db
    .selectFrom('users')
    .select('role')
    .where('email', '=', email)
    .executeTakeFirst();
  if (user?.role === 'admin') return;
  const link = signInLink(`${ctx.publicUrl()}/app/`, token);
  setImmediate(() => {
    // A mail server's own words may quote the address, so only codes are logged.
    sendMail(linkMail(email, link)).catch(({code, responseCode}) =>
      ctx.log.error({code, responseCode}, 'a sign-in link was not sent'),
    );
  });
}

export async function forgetExpiredLinks({db, clock}: Context): Promise<void> {
  await db
    .deleteFrom('signInLinks')
    .where('expiresAt', '<=', clock.now())
    .execute();
}
