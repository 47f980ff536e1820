import {
  APP_BASE_PATH,
  initialsOf,
  screenPath,
  type Role,
} from '@physio/contract';
import type {FastifyReply} from 'fastify';
import ICAL from 'ical.js';
import {sql, type Expression, type SqlBool} from 'kysely';
import type {Caller, Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import {senderOf, type Attachment} from '../platform/mail';
import {lapseReason, type AppointmentRow} from './lifecycle';
import {idsOf, isPartyOf} from './store';

export const PRODUCT_ID = '-//Physio Booking//Appointments//EN';

const CALENDAR_TYPE = 'text/calendar; charset=utf-8';
const FEED_REFRESH = 'PT15M';

const EVENT_STATUS = {
  requested: 'TENTATIVE',
  confirmed: 'CONFIRMED',
  completed: 'CONFIRMED',
  no_show: 'CONFIRMED',
  cancelled: 'CANCELLED',
};

/** A property as jCal (RFC 7265) has it. ical.js escapes and folds it. */
type Property = [
  name: string,
  params: object,
  type: string,
  value: string | number,
];

/** How much a file says of people. Calendars get shared, so none has a service, a survey or a patient's name. */
type Naming = 'specialist_name' | 'initials' | 'nobody';

interface CalendarVisit extends Pick<
  AppointmentRow,
  'id' | 'revision' | 'status' | 'startsAt' | 'endsAt' | 'mode' | 'address'
> {
  /** Both are null once erased. */
  specialistName: string | null;
  patientName: string | null;
  isDependant: boolean | null;
}

/** The reader's visits that meet the condition, as they stand now. */
async function visitsWhere(
  {db, clock}: Context,
  reader: Caller,
  condition: Expression<SqlBool>,
): Promise<CalendarVisit[]> {
  const visits = await db
    .selectFrom('appointments')
    .select(['id', 'revision', 'status', 'startsAt', 'endsAt', 'mode'])
    .select(['address', 'lapsesAt', 'holdExpiresAt'])
    .select([
      sql<
        string | null
      >`(select display_name from users where id = specialist_id and deleted_at is null)`.as(
        'specialistName',
      ),
      sql<
        string | null
      >`(select display_name from patients where id = patient_id and erased_at is null)`.as(
        'patientName',
      ),
      sql<boolean | null>`patient_id <> account_id`.as('isDependant'),
    ])
    .where(isPartyOf(reader))
    .where(condition)
    .orderBy('startsAt')
    .execute();
  const now = clock.now();
  // A lapse that is not stored yet will raise the revision when it is.
  return visits.map(visit =>
    lapseReason(visit, now)
      ? {...visit, status: 'cancelled', revision: visit.revision + 1}
      : visit,
  );
}

/** "A.S." */
function dottedInitials(name: string | null): string {
  return [...initialsOf(name ?? '')].map(letter => `${letter}.`).join('');
}

function titleOf(
  {specialistName, patientName, isDependant}: CalendarVisit,
  role: Role,
  naming: Naming,
): string {
  const patient = naming !== 'nobody' && dottedInitials(patientName);
  if (role === 'specialist')
    return patient ? `Patient ${patient}` : 'Patient appointment';
  const specialist =
    naming !== 'nobody' &&
    (naming === 'initials' ? dottedInitials(specialistName) : specialistName);
  return [
    'Appointment',
    isDependant && patient && `for ${patient}`,
    specialist && `with ${specialist}`,
  ]
    .filter(Boolean)
    .join(' ');
}

const text = (name: string, value: string): Property => [
  name,
  {},
  'text',
  value,
];
const time = (name: string, value: Date): Property => [
  name,
  {},
  'date-time',
  `${value.toISOString().slice(0, 19)}Z`,
];

interface Form {
  role: Role;
  naming: Naming;
  header?: Property[];
  inEachEvent?: Property[];
}

/** A visit's id is its UID in every file, so that a later file replaces an earlier one. */
function write(
  ctx: Context,
  visits: CalendarVisit[],
  {role, naming, header = [], inEachEvent = []}: Form,
): string {
  const stamp = time('dtstamp', ctx.clock.now());
  const appUrl = ctx.publicUrl() + APP_BASE_PATH;
  const events = visits.map(visit => {
    const title = titleOf(visit, role, naming);
    const properties: Property[] = [
      text('uid', visit.id),
      ['sequence', {}, 'integer', visit.revision],
      stamp,
      time('dtstart', visit.startsAt),
      time('dtend', visit.endsAt),
      // Most calendar apps draw a tentative event like any other.
      text(
        'summary',
        visit.status === 'requested' ? `${title} (not confirmed)` : title,
      ),
      text(
        'location',
        visit.mode === 'online' ? 'Online' : (visit.address ?? ''),
      ),
      text('status', EVENT_STATUS[visit.status]),
      [
        'url',
        {},
        'uri',
        appUrl + screenPath('Appointment', {appointmentId: visit.id}),
      ],
      ...inEachEvent,
    ];
    return ['vevent', properties, []];
  });
  return ICAL.stringify([
    'vcalendar',
    [text('version', '2.0'), text('prodid', PRODUCT_ID), ...header],
    events,
  ]);
}

/** A visit or a course, for a party to download. */
export async function calendarFile(
  ctx: Context,
  caller: Caller,
  visits: {id: string}[],
): Promise<string> {
  const current = await visitsWhere(ctx, caller, isAnyOf('id', idsOf(visits)));
  return write(ctx, current, {role: caller.role, naming: 'specialist_name'});
}

/** A calendar app drops what a feed no longer holds, so cancelled visits are left out, and so are unpaid holds. */
export async function feedFile(
  ctx: Context,
  owner: Caller,
  since: Date,
): Promise<string> {
  const visits = await visitsWhere(
    ctx,
    owner,
    sql`starts_at >= ${since} and status <> 'cancelled' and hold_reason is null`,
  );
  return write(
    ctx,
    visits.filter(({status}) => status !== 'cancelled'),
    {
      role: owner.role,
      naming: 'initials',
      header: [
        ['x-wr-calname', {}, 'unknown', 'Appointments'],
        ['refresh-interval', {}, 'duration', FEED_REFRESH],
        ['x-published-ttl', {}, 'unknown', FEED_REFRESH],
      ],
    },
  );
}

/**
 * The file is published, and is no invitation: a "No" in a mail program would
 * look like a cancellation and be none. RFC 5546 allows CANCEL one UID only, so
 * a course is cancelled by publishing its events as cancelled.
 */
export async function mailedFile(
  ctx: Context,
  reader: Caller & {isConfirmed: boolean},
  visitIds: string[],
): Promise<Attachment> {
  const visits = await visitsWhere(ctx, reader, isAnyOf('id', visitIds));
  const isSingle = visits.length === 1;
  const method =
    isSingle && visits[0]!.status === 'cancelled' ? 'CANCEL' : 'PUBLISH';
  const {name, email} = senderOf(ctx.config);
  return {
    filename: isSingle ? 'appointment.ics' : 'appointments.ics',
    contentType: `${CALENDAR_TYPE}; method=${method}`,
    content: write(ctx, visits, {
      role: reader.role,
      naming: reader.isConfirmed ? 'specialist_name' : 'nobody',
      header: [text('method', method)],
      inEachEvent: [
        ['organizer', {cn: name}, 'cal-address', `mailto:${email}`],
      ],
    }),
  };
}

export function sendCalendarFile(
  reply: FastifyReply,
  name: string,
  file: string,
): FastifyReply {
  return reply
    .type(CALENDAR_TYPE)
    .header('content-disposition', `attachment; filename="${name}.ics"`)
    .send(file);
}
