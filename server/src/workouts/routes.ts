import {closedToShutOut} from '../access/shutOut';
import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {updateExercise} from './exerciseEdits';
import {createExercise, listExercises, removeExercise} from './exercises';
import {archivePlan} from './planEndings';
import {createPlan} from './plans';
import {getPlan, listPlans, listPlanSchedules} from './planViews';
import {listSessionLogs, logSession} from './sessionLogs';

export function workoutRoutes(route: Route, ctx: Context): void {
  route('downloadClip', async ({params, reply}) =>
    reply.sendFile(params.file, ctx.config.clipsDir, {maxAge: '1d'}),
  );
  route('listExercises', ({caller, query}) =>
    listExercises(ctx, caller, query),
  );
  route('createExercise', ({caller, body}) =>
    createExercise(ctx, caller, body),
  );
  route('updateExercise', ({caller, params, body}) =>
    updateExercise(ctx, caller, params.id, body),
  );
  route('removeExercise', ({caller, params}) =>
    removeExercise(ctx, caller, params.id),
  );

  const planRoute = closedToShutOut(route, ctx.db);
  planRoute('listPlans', ({caller, query}) => listPlans(ctx, caller, query));
  planRoute('getPlan', ({caller, params}) => getPlan(ctx, caller, params.id));
  planRoute('createPlan', ({caller, body}) => createPlan(ctx, caller, body));
  planRoute('archivePlan', ({caller, params}) =>
    archivePlan(ctx, caller, params.id),
  );
  planRoute('listPlanSchedules', ({caller, query}) =>
    listPlanSchedules(ctx, caller, query),
  );

  planRoute('listSessionLogs', ({caller, query}) =>
    listSessionLogs(ctx, caller, query),
  );
  planRoute('logSession', ({caller, body}) => logSession(ctx, caller, body));
}
