import {emailCodeLimits, SIGN_IN_LINK_MIN} from '@physio/contract';
import {ACCOUNT_LETTERS, whomToAsk} from '../notifications/accountLetters';
import type {Letter} from '../notifications/letter';
import type {Context} from '../platform/context';
import type {Row} from '../platform/database/schema';
import {createLink} from './links';

/** Each attempt has a new link, so a delay takes nothing from its life. */
async function linkLetter(
  ctx: Context,
  email: string,
): Promise<Letter | undefined> {
  const user = await ctx.db
    .selectFrom('users')
    .select('role')
    .where('email', '=', email)
    .executeTakeFirst();
  if (user?.role === 'admin') return undefined;
  const {url} = await createLink(ctx, ctx.db, {email});
  return {
    subject: 'Your Physio Booking sign-in link',
    paragraphs: [
      'Open this link to sign in to Physio Booking:',
      url,
      `It works once, for ${SIGN_IN_LINK_MIN} minutes. If you forgot your password, you can then set a new one.`,
      'Do not forward this message. If you did not ask for it, ignore it.',
    ],
  };
}

async function codeLetter(
  {db, clock, config}: Context,
  email: string,
): Promise<Letter | undefined> {
  const live = await db
    .selectFrom('emailCodes')
    .innerJoin('users', 'id', 'userId')
    .select('code')
    .where('email', '=', email)
    .where('emailVerifiedAt', 'is', null)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  return (
    live && {
      subject: `${live.code} is your Physio Booking code`,
      paragraphs: [
        'Enter this code in Physio Booking to confirm your e-mail address:',
        live.code,
        `It works for up to ${emailCodeLimits.hours} hours. Give it to nobody.`,
        `If you did not sign up, someone has mistyped their own address. Ignore this message, or ask ${whomToAsk(config)} to take your address off that account.`,
      ],
    }
  );
}

/**
 * Nothing if the mail is no longer needed. The mailbox may be a stranger's, so
 * no letter holds a name or anything else that a user typed.
 */
export async function accessLetter(
  ctx: Context,
  {kind, email}: Row<'accessMail'>,
): Promise<Letter | undefined> {
  if (kind === 'sign_in_link') return linkLetter(ctx, email);
  if (kind === 'code') return codeLetter(ctx, email);
  const {subject, paragraphs} = ACCOUNT_LETTERS[kind];
  const help = `If you did not expect this, ask ${whomToAsk(ctx.config)} at once.`;
  return {subject, paragraphs: [...paragraphs, help]};
}
