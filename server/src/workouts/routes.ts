import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {createExercise, listExercises, removeExercise} from './exercises';
import {getPatient, listPatients} from './patients';
import {archivePlan, createPlan} from './plans';
import {getPlan, listPlans, listPlanSchedules} from './planViews';
import {listSessionLogs, logSession} from './sessionLogs';
import {listPatientSurveys} from './surveys';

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
  route('removeExercise', ({caller, params}) =>
    removeExercise(ctx, caller, params.id),
  );

  route('listPlans', ({caller, query}) => listPlans(ctx, caller, query));
  route('getPlan', ({caller, params}) => getPlan(ctx, caller, params.id));
  route('listPlanSchedules', ({caller, query}) =>
    listPlanSchedules(ctx, caller, query),
  );
  route('createPlan', ({caller, body}) => createPlan(ctx, caller, body));
  route('archivePlan', ({caller, params}) =>
    archivePlan(ctx, caller, params.id),
  );
  route('listSessionLogs', ({caller, query}) =>
    listSessionLogs(ctx, caller, query),
  );
  route('logSession', ({caller, body}) => logSession(ctx, caller, body));

  route('listPatients', ({caller, query}) => listPatients(ctx, caller, query));
  route('getPatient', ({caller, params}) => getPatient(ctx, caller, params.id));
  route('listPatientSurveys', ({caller, params, query}) =>
    listPatientSurveys(ctx, caller, params.id, query),
  );
}
