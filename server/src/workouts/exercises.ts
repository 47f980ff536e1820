import {
  exerciseLimits,
  id as uuid,
  limits,
  line,
  type Exercise,
  type ExerciseInput,
  type ExerciseQuery,
  type Page,
} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {z} from 'zod';
import {mediaUrl} from '../media/files';
import {discardUpload, keepUpload} from '../media/uploads';
import {transactOnce} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db, Row} from '../platform/database/schema';
import {found, Refusal} from '../platform/errors';
import {pageSize, readCursor, toPage} from '../platform/paging';
import {BUILT_IN_EXERCISES} from './catalogue';

/** Run at every start, so that a restored or upgraded database has them all. */
export async function storeBuiltInExercises(db: Db): Promise<void> {
  await db
    .insertInto('exercises')
    .values(
      BUILT_IN_EXERCISES.map(({slug, ...rest}) => ({...rest, clip: slug})),
    )
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(eb => ({
        title: eb.ref('excluded.title'),
        bodyArea: eb.ref('excluded.bodyArea'),
        instructions: eb.ref('excluded.instructions'),
        clip: eb.ref('excluded.clip'),
      })),
    )
    .execute();
}

export function presentExercise(row: Row<'exercises'>): Exercise {
  const {id, ownerId, title, bodyArea, instructions, clip} = row;
  const files = row.videoId
    ? {
        videoUrl: mediaUrl(row.videoId),
        thumbnailUrl: row.thumbnailId && mediaUrl(row.thumbnailId),
      }
    : {videoUrl: `/clips/${clip}.mp4`, thumbnailUrl: `/clips/${clip}.jpg`};
  return {id, ownerId, title, bodyArea, instructions, ...files};
}

export async function readExercise(db: Db, id: string): Promise<Exercise> {
  const row = await db
    .selectFrom('exercises')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return presentExercise(found(row, 'exercise'));
}

export function inLibraryOf({id}: Caller): RawBuilder<boolean> {
  return sql`(listed and (owner_id is null or owner_id = ${id}))`;
}

/** The cursor of a list that is ordered by a name. */
export const nameAndId = z.tuple([line(limits.nameChars), uuid]);

export async function listExercises(
  {db}: Context,
  caller: Caller,
  request: ExerciseQuery,
): Promise<Page<Exercise>> {
  let query = db.selectFrom('exercises').selectAll().where(inLibraryOf(caller));
  if (request.bodyArea) query = query.where('bodyArea', '=', request.bodyArea);
  const after = readCursor(request, nameAndId);
  if (after) {
    query = query.where(
      sql<boolean>`(lower(title), id) > (lower(${after[0]}), ${after[1]})`,
    );
  }
  const rows = await query
    .orderBy(sql`lower(title)`)
    .orderBy('id')
    .limit(pageSize(request) + 1)
    .execute();
  return toPage(rows, request, row => [row.title, row.id], presentExercise);
}

export async function createExercise(
  ctx: Context,
  owner: Caller,
  {clientId: _clientId, ...details}: ExerciseInput,
): Promise<Exercise> {
  const id = await transactOnce(ctx, owner, [], async change => {
    const {count} = await change.trx
      .selectFrom('exercises')
      .select(eb => eb.fn.countAll<number>().as('count'))
      .where('ownerId', '=', owner.id)
      .where('listed', '=', true)
      .executeTakeFirstOrThrow();
    if (count >= exerciseLimits.ownExercises) {
      throw new Refusal(
        'limit_reached',
        `You can have ${exerciseLimits.ownExercises} exercises of your own. Remove one first`,
      );
    }
    await keepUpload(change, owner, details.videoId, 'video');
    if (details.thumbnailId)
      await keepUpload(change, owner, details.thumbnailId, 'image');
    const added = await change.trx
      .insertInto('exercises')
      .values({...details, ownerId: owner.id})
      .returning('id')
      .executeTakeFirstOrThrow();
    return added.id;
  });
  return readExercise(ctx.db, id);
}

/** Its files go too, unless a plan still plays them. */
export async function removeExercise(
  ctx: Context,
  owner: Caller,
  id: string,
): Promise<void> {
  await transactOnce(ctx, owner, [], async change => {
    const own = await change.trx
      .updateTable('exercises')
      .set({listed: false})
      .where('id', '=', id)
      .where('ownerId', '=', owner.id)
      .returning(['videoId', 'thumbnailId'])
      .executeTakeFirst();
    const {videoId, thumbnailId} = found(own, 'exercise');
    const {numDeletedRows} = await change.trx
      .deleteFrom('exercises')
      .where('id', '=', id)
      .where(
        sql<boolean>`not exists (select from plan_items where exercise_id = ${id})`,
      )
      .executeTakeFirst();
    if (numDeletedRows === 0n) return;
    for (const fileId of [videoId, thumbnailId]) {
      if (fileId) await discardUpload(change, fileId);
    }
  });
}
