import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {book} from './book';
import {calendarFile} from './calendarFile';
import {changeAppointment} from './change';
import {listHistory} from './history';
import {listAppointments} from './lists';
import {pay} from './pay';
import {attachPhoto, removePhoto} from './photos';
import {suggestRebooking} from './rebooking';
import {listSlots} from './slotList';
import {viewAppointment} from './views';

export function appointmentRoutes(route: Route, ctx: Context): void {
  route('getSlots', ({caller, params, query}) =>
    listSlots(ctx, caller, params.id, query),
  );
  route('book', async ({caller, body}) =>
    viewAppointment(ctx, caller, await book(ctx, caller, body)),
  );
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
    const file = await calendarFile(ctx, caller, params.id);
    return reply
      .type('text/calendar; charset=utf-8')
      .header('content-disposition', 'attachment; filename="appointment.ics"')
      .send(file);
  });
  route('getRebooking', ({caller, params}) =>
    suggestRebooking(ctx, caller, params.id),
  );
  route('attachPhoto', async ({caller, params, body}) => {
    await attachPhoto(ctx, caller, params.id, body.mediaId);
    return viewAppointment(ctx, caller, params.id);
  });
  route('removePhoto', async ({caller, params}) => {
    await removePhoto(ctx, caller, params.id, params.mediaId);
    return viewAppointment(ctx, caller, params.id);
  });
}
