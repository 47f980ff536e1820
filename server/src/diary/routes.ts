import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {addBlock, editBlock, removeBlock} from './blocks';
import {
  addExtraHours,
  listExtraHours,
  readRules,
  removeExtraHours,
  replaceRules,
} from './hours';
import {findObstacles, viewDiary} from './overview';
import {addTimeOff, listTimeOff, removeTimeOff} from './timeOff';

export function diaryRoutes(route: Route, ctx: Context): void {
  route('getAvailability', async ({caller}) => ({
    rules: await readRules(ctx.db, caller.id),
  }));
  route('putAvailability', async ({caller, body}) => {
    const affectedVisitIds = await replaceRules(ctx, caller, body);
    return {rules: await readRules(ctx.db, caller.id), affectedVisitIds};
  });
  route('listTimeOff', ({caller, query}) => listTimeOff(ctx, caller.id, query));
  route('addTimeOff', ({caller, body}) => addTimeOff(ctx, caller, body));
  route('removeTimeOff', ({caller, params}) =>
    removeTimeOff(ctx, caller, params.id),
  );
  route('addBlock', ({caller, body}) => addBlock(ctx, caller, body));
  route('editBlock', ({caller, params, body}) =>
    editBlock(ctx, caller, params.id, body),
  );
  route('removeBlock', ({caller, params, query}) =>
    removeBlock(ctx, caller, params.id, query),
  );
  route('listExtraHours', ({caller, query}) =>
    listExtraHours(ctx, caller.id, query),
  );
  route('addExtraHours', ({caller, body}) => addExtraHours(ctx, caller, body));
  route('removeExtraHours', async ({caller, params, query}) => ({
    affectedVisitIds: await removeExtraHours(ctx, caller, params.id, query),
  }));
  route('getDiary', ({caller, query}) => viewDiary(ctx, caller.id, query));
  route('getBookability', async ({caller, query}) => ({
    obstacles: await findObstacles(ctx, caller.id, query.serviceId),
  }));
}
