import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {suggestCities} from './cities';
import {searchSpecialists} from './search';

export function searchRoutes(route: Route, ctx: Context): void {
  route('searchSpecialists', ({caller, query}) =>
    searchSpecialists(ctx, caller, query),
  );
  route('suggestCities', async ({query}) => ({
    items: await suggestCities(ctx.db, query.q),
  }));
}
