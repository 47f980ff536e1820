import {Migrator, sql, type Migration} from 'kysely';
import {OperatorError} from '../errors';
import {DatabaseUnavailable} from './driver';
import booking from './migrations/001-booking';
import signInLinks from './migrations/002-sign-in-links';
import backOffice from './migrations/003-back-office';
import workouts from './migrations/004-workouts';
import chat from './migrations/005-chat';
import notifications from './migrations/006-notifications';
import moneyAndVisits from './migrations/007-money-and-visits';
import accounts from './migrations/008-accounts';
import patients from './migrations/009-patients';
import hours from './migrations/010-hours';
import courses from './migrations/011-courses';
import waitlist from './migrations/012-waitlist';
import calendars from './migrations/013-calendars';
import finding from './migrations/014-finding';
import planDays from './migrations/015-plan-days';
import type {Db} from './schema';

/** In order. A released migration is never edited. */
const SCRIPTS: Record<string, string> = {
  '001-booking': booking,
  '002-sign-in-links': signInLinks,
  '003-back-office': backOffice,
  '004-workouts': workouts,
  '005-chat': chat,
  '006-notifications': notifications,
  '007-money-and-visits': moneyAndVisits,
  '008-accounts': accounts,
  '009-patients': patients,
  '010-hours': hours,
  '011-courses': courses,
  '012-waitlist': waitlist,
  '013-calendars': calendars,
  '014-finding': finding,
  '015-plan-days': planDays,
};

export const MIGRATIONS = Object.keys(SCRIPTS);

/** Any other encoding refuses some names, or fails to match their accents. */
async function requireUtf8(db: Db): Promise<void> {
  const {encoding} = await db
    .selectNoFrom(sql<string>`getdatabaseencoding()`.as('encoding'))
    .executeTakeFirstOrThrow();
  if (encoding !== 'UTF8') {
    throw new OperatorError(
      `DATABASE_URL names a database in ${encoding}. Create one with: createdb --encoding=UTF8 --template=template0`,
    );
  }
}

/** Safe to run from several processes at once: Kysely takes a lock. */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  await requireUtf8(db);
  const migrations = Object.entries(SCRIPTS).map(
    ([name, script]): [string, Migration] => [
      name,
      {up: async trx => void (await sql.raw(script).execute(trx))},
    ],
  );
  const migrator = new Migrator({
    db,
    provider: {getMigrations: async () => Object.fromEntries(migrations)},
  });
  const {error} = await (upTo
    ? migrator.migrateTo(upTo)
    : migrator.migrateToLatest());
  if (error instanceof DatabaseUnavailable) throw error;
  if (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new OperatorError(`The database could not be prepared: ${reason}`);
  }
}
