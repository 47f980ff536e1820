import {sql} from 'kysely';
import {DatabaseUnavailable, foundDiskFull} from './driver';
import type {Db} from './schema';

/** Writes most of a megabyte to a temporary file, and nothing to the log. */
function tryWriting(db: Db): Promise<void> {
  return db.transaction().execute(async trx => {
    await sql`set local work_mem = '64kB'`.execute(trx);
    await sql`select count(*) from generate_series(1, 50000)`.execute(trx);
  });
}

/** Throws unless the database answers and can take a booking. */
export async function checkHealth(db: Db): Promise<void> {
  const {readOnly} = await db
    .selectNoFrom(
      sql<boolean>`current_setting('transaction_read_only')::bool`.as(
        'readOnly',
      ),
    )
    .executeTakeFirstOrThrow();
  if (readOnly) throw new DatabaseUnavailable('it is read-only');
  // Reads go on working on a full disk, so only a write shows that it has room.
  if (foundDiskFull.has(db)) {
    await tryWriting(db);
    foundDiskFull.delete(db);
  }
}
