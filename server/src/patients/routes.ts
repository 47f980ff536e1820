import {closedToShutOut} from '../access/shutOut';
import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {getPatient, listPatients, viewLinkedPatient} from './caseload';
import {
  claimInvitation,
  inviteRecord,
  readInvitation,
  withdrawInvitation,
} from './invitations';
import {mergeRecord} from './merge';
import {addPerson, listDependants, readKept, updatePerson} from './people';
import {listPatientSurveys} from './surveys';

export function patientRoutes(anyonesRoute: Route, ctx: Context): void {
  const {db} = ctx;
  const route = closedToShutOut(anyonesRoute, db);

  route('listPatients', ({caller, query}) => listPatients(ctx, caller, query));
  route('getPatient', ({caller, params}) => getPatient(ctx, caller, params.id));
  route('listPatientSurveys', ({caller, params, query}) =>
    listPatientSurveys(ctx, caller, params.id, query),
  );

  route('createRecord', async ({caller, body}) =>
    viewLinkedPatient(ctx, caller, await addPerson(ctx, caller, body)),
  );
  route('updateRecord', async ({caller, params, body}) => {
    await updatePerson(ctx, caller, params.id, body);
    return viewLinkedPatient(ctx, caller, params.id);
  });
  route('mergeRecord', async ({caller, params, body}) => {
    await mergeRecord(ctx, caller, params.id, body.intoId);
    return viewLinkedPatient(ctx, caller, body.intoId);
  });
  route('inviteRecord', ({caller, params}) =>
    inviteRecord(ctx, caller, params.id),
  );
  route('withdrawInvitation', ({caller, params}) =>
    withdrawInvitation(ctx, caller, params.id),
  );
  route('previewInvitation', ({caller, body}) =>
    readInvitation(db, caller, body.token, ctx.clock.now()),
  );
  route('claimInvitation', ({caller, body}) =>
    claimInvitation(ctx, caller, body.token, body.patientId),
  );

  route('listDependants', async ({caller}) => ({
    items: await listDependants(db, caller),
    nextCursor: null,
  }));
  route('addDependant', async ({caller, body}) =>
    readKept(db, caller, await addPerson(ctx, caller, body)),
  );
  route('updateDependant', async ({caller, params, body}) => {
    await updatePerson(ctx, caller, params.id, body);
    return readKept(db, caller, params.id);
  });
}
