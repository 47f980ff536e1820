import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {
  blockAccount,
  listBlockedAccounts,
  unblockAccount,
} from './blockedAccounts';
import {calendarFile, sendCalendarFile} from './calendarFile';
import {changeAppointment} from './change';
import {listHistory} from './history';
import {listAppointments} from './lists';
import {dismissNotice} from './notices';
import {pay} from './pay';
import {attachPhoto, removePhoto} from './photos';
import {readOwnVisit} from './store';
import {fillSurvey} from './surveys';
import {viewAppointment} from './views';

export function appointmentRoutes(route: Route, ctx: Context): void {
  route('listAppointments', ({caller, query}) =>
    listAppointments(ctx, caller, query),
  );
  route('getAppointment', ({caller, params}) =>
    viewAppointment(ctx, caller, params.id),
  );
  route('changeAppointment', async ({caller, params, body}) => {
    await changeAppointment(ctx, caller, params.id, body);
    return viewAppointment(ctx, caller, params.id);
  });
  route('pay', async ({caller, params, body}) => {
    await pay(ctx, caller, params.id, body);
    return viewAppointment(ctx, caller, params.id);
  });
  route('getHistory', ({caller, params, query}) =>
    listHistory(ctx, caller, params.id, query),
  );
  route('getCalendarFile', async ({caller, params, reply}) => {
    const visit = await readOwnVisit(ctx.db, caller, params.id);
    return sendCalendarFile(
      reply,
      'appointment',
      await calendarFile(ctx, caller, [visit]),
    );
  });
  route('dismissNotice', ({caller, params}) =>
    dismissNotice(ctx, caller, params.id),
  );

  route('listBlockedAccounts', ({caller, query}) =>
    listBlockedAccounts(ctx.db, caller, query),
  );
  route('blockAccount', async ({caller, body}) => ({
    declinedVisitIds: await blockAccount(ctx, caller, body.accountId),
  }));
  route('unblockAccount', ({caller, params}) =>
    unblockAccount(ctx, caller, params.id),
  );

  route('fillSurvey', async ({caller, params, body}) => {
    await fillSurvey(ctx, caller, params.id, body);
    return viewAppointment(ctx, caller, params.id);
  });
  route('attachPhoto', async ({caller, params, body}) => {
    await attachPhoto(ctx, caller, params.id, body.mediaId);
    return viewAppointment(ctx, caller, params.id);
  });
  route('removePhoto', async ({caller, params}) => {
    await removePhoto(ctx, caller, params.id, params.mediaId);
    return viewAppointment(ctx, caller, params.id);
  });
}
