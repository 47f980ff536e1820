import type {ServerMode} from './config';
import type {Db} from './database/schema';
import {OperatorError} from './errors';

/** The stored value. The first process to ask stores its own. */
export async function settle(
  db: Db,
  name: string,
  proposal: string,
): Promise<string> {
  const row = await db
    .insertInto('settings')
    .values({name, value: proposal})
    .onConflict(conflict => conflict.column('name').doUpdateSet({name}))
    .returning('value')
    .executeTakeFirstOrThrow();
  return row.value;
}

/** Demo accounts have a public password, so the two kinds of data never mix. */
export async function claimData(db: Db, mode: ServerMode): Promise<void> {
  const owner = await settle(db, 'mode', mode);
  if (owner !== mode) {
    throw new OperatorError(
      `This database holds ${owner} data, which a ${mode} server will not open. Set another DATA_DIR or DATABASE_URL.`,
    );
  }
}
