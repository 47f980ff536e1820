import {calendarFile, sendCalendarFile} from '../appointments/calendarFile';
import {viewAppointment} from '../appointments/views';
import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {book} from './book';
import {openBookingLink} from './bookingLink';
import {suggestPatterns} from './coursePatterns';
import {previewCourse} from './coursePreview';
import {
  bookCourse,
  cancelRestOfCourse,
  payCourse,
  readCourseVisits,
  viewCourse,
} from './courses';
import {suggestNextVisits} from './nextVisit';
import {suggestRebooking} from './rebooking';
import {listSlots} from './slotList';

export function bookingRoutes(route: Route, ctx: Context): void {
  route('getSlots', ({caller, params, query}) =>
    listSlots(ctx, caller, params.id, query),
  );
  route('openBookingLink', ({caller, params, query}) =>
    openBookingLink(ctx, caller, params.code, query),
  );
  route('book', async ({caller, body, request}) =>
    viewAppointment(ctx, caller, await book(ctx, caller, body, request.ip)),
  );
  route('getRebooking', ({caller, params}) =>
    suggestRebooking(ctx, caller, params.id),
  );
  route('getNextVisitOptions', ({caller, params}) =>
    suggestNextVisits(ctx, caller, params.id),
  );

  route('previewCourse', ({caller, body}) => previewCourse(ctx, caller, body));
  route('suggestPatterns', async ({caller, query}) => ({
    patterns: await suggestPatterns(ctx, caller, query),
  }));
  route('bookCourse', async ({caller, body, request}) =>
    viewCourse(ctx, caller, await bookCourse(ctx, caller, body, request.ip)),
  );
  route('getCourse', ({caller, params}) => viewCourse(ctx, caller, params.id));
  route('payCourse', async ({caller, params, body}) => {
    await payCourse(ctx, caller, params.id, body);
    return viewCourse(ctx, caller, params.id);
  });
  route('cancelCourse', async ({caller, params, body}) => {
    await cancelRestOfCourse(ctx, caller, params.id, body.expectedRefundMinor);
    return viewCourse(ctx, caller, params.id);
  });
  route('getCourseCalendarFile', async ({caller, params, reply}) => {
    const visits = await readCourseVisits(ctx.db, caller, params.id);
    return sendCalendarFile(
      reply,
      'course',
      await calendarFile(ctx, caller, visits),
    );
  });
}
