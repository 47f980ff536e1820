import {domainToASCII, domainToUnicode} from 'node:url';
import {sql} from 'kysely';
import type {Db} from '../platform/database/schema';
import {Refusal} from '../platform/errors';

/** A condition on `users`. An account with no address has its own id in the column. */
export const HAS_EMAIL = sql<boolean>`users.email like '%@%'`;

/** The address of a row of `users`, or null. */
export const EMAIL = sql<
  string | null
>`case when ${HAS_EMAIL} then users.email end`;

/** Both spellings of an international domain reach one mailbox. */
export function spellingsOf(email: string): [unicode: string, ascii: string] {
  const spell = (convert: (domain: string) => string): string =>
    email.replace(/(?<=@).+/, domain => convert(domain) || domain);
  return [spell(domainToUnicode), spell(domainToASCII)];
}

/**
 * An address as its account has it, or else as a new account would: in Unicode.
 * Release 0.1.0 let each spelling have an account, so the typed one comes first.
 */
export async function storedSpelling(db: Db, typed: string): Promise<string> {
  const [unicode, ascii] = spellingsOf(typed);
  if (typed === unicode && typed === ascii) return typed;
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('email', 'in', [typed, unicode, ascii])
    .orderBy(sql`email = ${typed}`, 'desc')
    .executeTakeFirst();
  return user?.email ?? unicode;
}

export function emailTaken(message: string): Refusal {
  return new Refusal('email_taken', message, {fields: {email: message}});
}
