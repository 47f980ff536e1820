import type {Exercise, ExerciseChange} from '@physio/contract';
import {sql} from 'kysely';
import {transactOnce} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {found} from '../platform/errors';
import {rooms} from '../platform/live';
import {readExercise} from './exercises';
import {accountsWithPlans} from './plans';

/** The plans that have the exercise show the new text at once. */
export async function updateExercise(
  ctx: Context,
  owner: Caller,
  id: string,
  {clientId: _clientId, ...details}: ExerciseChange,
): Promise<Exercise> {
  await transactOnce(ctx, owner, [], async change => {
    const own = await change.trx
      .updateTable('exercises')
      // The id keeps the statement whole where no field is given.
      .set({...details, id})
      .where('id', '=', id)
      .where('ownerId', '=', owner.id)
      .returning('id')
      .executeTakeFirst();
    found(own, 'exercise');

    const accountIds = await accountsWithPlans(
      change.trx,
      sql`workout_plans.id in (select plan_id from plan_items where exercise_id = ${id})`,
    );
    change.afterCommit('workouts', () =>
      ctx.live
        .to([owner.id, ...accountIds].map(rooms.user))
        .emit('workouts:changed'),
    );
  });
  return readExercise(ctx.db, id);
}
