import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {createReview, listReviews} from './reviews';

export function reviewRoutes(route: Route, ctx: Context): void {
  route('createReview', ({caller, body}) => createReview(ctx, caller, body));
  route('listReviews', ({caller, params, query}) =>
    listReviews(ctx, caller, params.id, query),
  );
}
