import type {ModeratedReview, ModerationQuery, Page} from '@physio/contract';
import {sql, type SelectQueryBuilder} from 'kysely';
import {accountChanged} from '../accounts/accountChanged';
import {transact} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db, Tables} from '../platform/database/schema';
import {found} from '../platform/errors';
import {pageByTime} from '../platform/paging';
import {
  authoredReviews,
  presentReview,
  recountRatings,
  type AuthoredReview,
} from '../reviews/reviews';
import {recordAdminAction} from '../specialists/adminRecord';

type NamedReview = AuthoredReview & {specialistName: string};

function namedReviews(
  db: Db,
): SelectQueryBuilder<Tables, 'reviews', NamedReview> {
  const name = sql<string>`(select display_name from users where id = specialist_id)`;
  return authoredReviews(db).select(name.as('specialistName'));
}

function present(review: NamedReview): ModeratedReview {
  const {specialistId, specialistName, hidden} = review;
  return {...presentReview(review), specialistId, specialistName, hidden};
}

export async function listModeratedReviews(
  {db}: Context,
  {specialistId, state, ...page}: ModerationQuery,
): Promise<Page<ModeratedReview>> {
  let query = namedReviews(db);
  if (specialistId) query = query.where('specialistId', '=', specialistId);
  if (state) query = query.where('hidden', '=', sql.lit(state === 'hidden'));
  return pageByTime(query, page, ['createdAt', 'id'], present, 'desc');
}

export async function moderateReview(
  ctx: Context,
  admin: Caller,
  reviewId: string,
  hidden: boolean,
): Promise<ModeratedReview> {
  const review = found(
    await namedReviews(ctx.db).where('id', '=', reviewId).executeTakeFirst(),
    'review',
  );
  const {specialistId} = review;
  await transact(ctx, [specialistId], async change => {
    const changed = await change.trx
      .updateTable('reviews')
      .set({hidden})
      .where('id', '=', reviewId)
      .where('hidden', '<>', hidden)
      .returning('id')
      .executeTakeFirst();
    if (!changed) return;
    await recountRatings(change.trx, [specialistId]);
    const kind = hidden ? 'review_hidden' : 'review_restored';
    await recordAdminAction(change, admin, {kind, specialistId, reviewId});
    accountChanged(change, specialistId);
  });
  return present({...review, hidden});
}
