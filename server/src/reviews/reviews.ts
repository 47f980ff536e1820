import {
  firstNameOf,
  type Page,
  type Review,
  type ReviewInput,
} from '@physio/contract';
import {sql, type SelectQueryBuilder} from 'kysely';
import {requireAllowed} from '../appointments/lifecycle';
import {emitVisitsChanged} from '../appointments/store';
import {withOwnVisit} from '../appointments/withOwnVisit';
import {notify} from '../notifications/notify';
import type {Caller, Context} from '../platform/context';
import type {Db, Row, Tables} from '../platform/database/schema';
import {Refusal} from '../platform/errors';
import {pageByTime, type PageRequest} from '../platform/paging';
import {requireVisible} from '../specialists/profiles';

export type AuthoredReview = Row<'reviews'> & {authorName: string | null};

export function authoredReviews(
  db: Db,
): SelectQueryBuilder<Tables, 'reviews', AuthoredReview> {
  const name = sql<
    string | null
  >`(select display_name from users where id = patient_id)`;
  return db.selectFrom('reviews').selectAll().select(name.as('authorName'));
}

export function presentReview({
  id,
  authorName,
  stars,
  text,
  createdAt,
}: AuthoredReview): Review {
  const author = authorName && firstNameOf(authorName);
  return {id, author, stars, text, createdAt: createdAt.toISOString()};
}

/** Call it with these specialists locked, after any change to their reviews. */
export async function recountRatings(
  db: Db,
  specialistIds: string[],
): Promise<void> {
  await sql`
    update specialist_profiles set (rating_avg, review_count) = (
      select coalesce(avg(stars), 0), count(*) from reviews
      where specialist_id = user_id and not hidden)
    where user_id = any(${specialistIds}::uuid[])
  `.execute(db);
}

export async function createReview(
  ctx: Context,
  patient: Caller,
  {appointmentId, stars, text = ''}: ReviewInput,
): Promise<Review> {
  const id = await withOwnVisit(
    ctx,
    patient,
    appointmentId,
    async (change, visit) => {
      const {trx, now} = change;
      const {specialistId} = visit;
      requireAllowed({action: 'review'}, visit, patient.role, now);
      const review = await trx
        .insertInto('reviews')
        .values({
          appointmentId,
          // A review is the account's, so it never names a dependant.
          patientId: patient.id,
          specialistId,
          stars,
          text,
          createdAt: now,
        })
        .onConflict(conflict => conflict.column('appointmentId').doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!review) {
        throw new Refusal(
          'already_reviewed',
          'You have already reviewed this visit',
        );
      }
      await trx
        .updateTable('appointments')
        .set({reviewed: true})
        .where('id', '=', appointmentId)
        .execute();
      emitVisitsChanged(change, [visit]);
      await recountRatings(trx, [specialistId]);
      await notify(change, {
        userId: specialistId,
        kind: 'review',
        event: 'reviewed',
        refId: review.id,
      });
      return review.id;
    },
  );
  return presentReview(
    await authoredReviews(ctx.db)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
  );
}

export async function listReviews(
  {db}: Context,
  caller: Caller | null,
  specialistId: string,
  page: PageRequest,
): Promise<Page<Review>> {
  await requireVisible(db, caller, specialistId);
  const query = authoredReviews(db)
    .where('specialistId', '=', specialistId)
    .where(sql<boolean>`not hidden`);
  const present = (review: AuthoredReview): Review =>
    presentReview(caller ? review : {...review, authorName: null});
  return pageByTime(query, page, ['createdAt', 'id'], present, 'desc');
}
