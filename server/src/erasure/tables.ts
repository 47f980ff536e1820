import {DELETED_NAME} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Tables} from '../platform/database/schema';

interface Leaver {
  id: string;
  email: string;
  contacts: string[];
  now: Date;
}

/** The statement that erases a person from a table, or why none is needed. */
type Fate = ((leaver: Leaver) => RawBuilder<unknown>) | string;

const rowsOf =
  (table: keyof Tables, column: string): Fate =>
  ({id}) =>
    sql`delete from ${sql.table(table)} where ${sql.ref(column)} = ${id}`;

const WITH_PATIENTS = 'Erased with each patient, by PATIENT_ERASURE';

const plansOf = (id: string): RawBuilder<unknown> =>
  sql`select id from workout_plans where specialist_id = ${id}`;

/**
 * What deletion does to each table of the database, in this order, after the
 * future visits are cancelled, the sessions ended, and the user's patients
 * erased: the holder and the dependants, or the practice records.
 */
export const ERASURE: Record<keyof Tables | 'socketIoAttachments', Fate> = {
  sessions: 'Ended first, together with their sockets',
  signInLinks: ({id, email}) =>
    sql`delete from sign_in_links where email = ${email} or user_id = ${id}`,
  emailCodes: rowsOf('emailCodes', 'userId'),
  accessMail: ({id, email}) =>
    sql`delete from access_mail where email = ${email} or user_id = ${id}`,
  rateLimits: ({id, email}) => sql`
    delete from rate_limits
    where substr(key, strpos(key, ':') + 1) in (${id}, ${email})`,
  writeReceipts: rowsOf('writeReceipts', 'userId'),

  // Other people lose the entries that would lead to erased plans and messages.
  notifications: ({id, contacts}) => sql`
    delete from notifications
    where user_id = ${id} or (user_id = any(${contacts}::uuid[]) and (
      (kind = 'chat' and from_id = ${id}) or ref_id in (${plansOf(id)})))`,
  mailOutbox: 'Goes with its notification',
  notificationSettings: rowsOf('notificationSettings', 'userId'),
  workoutReminders: rowsOf('workoutReminders', 'userId'),
  visitReminders: 'Goes when its visit is cancelled',

  workoutPlans: ({id}) =>
    sql`delete from workout_plans where id in (${plansOf(id)})`,
  planItems: 'Goes with its plan',
  sessionLogs: 'Goes with its plan',
  exercises: rowsOf('exercises', 'ownerId'),

  // The rows stay, because a thread's numbering must have no holes.
  messages: ({id, now}) => sql`
    update messages set text = null, media_id = null, read_at = coalesce(read_at, ${now})
    where sender_id = ${id}`,
  pairs: "Ids only. It holds the other party's side of the chat",

  injurySurveys: WITH_PATIENTS,
  surveyPhotos: WITH_PATIENTS,
  patients: WITH_PATIENTS,
  invitations: WITH_PATIENTS,
  caseloads: rowsOf('caseloads', 'specialistId'),
  blockedAccounts: ({id}) =>
    sql`delete from blocked_accounts where account_id = ${id} or specialist_id = ${id}`,
  dueCancellations: rowsOf('dueCancellations', 'specialistId'),
  waitlistEntries: 'Ended first, so that the times held for them pass on',
  waitlistOffers: 'Goes with its entry',
  waitlists: rowsOf('waitlists', 'specialistId'),
  freedTimes: 'Goes with its waitlist',
  // Notes are their author's record, so they go with the specialist alone.
  appointments: ({id}) => sql`
    update appointments set notes = null, address = null
    where specialist_id = ${id} and (notes is not null or address is not null)`,
  appointmentEvents: "Ids and times only. It is the other party's history too",
  ledgerEntries: 'Amounts and references, which refunds and accounts need',
  testGatewayRecords: "The demo gateway's own books",
  reviews: ({id}) =>
    sql`update reviews set patient_id = null where patient_id = ${id}`,
  // Names are joined when the record is read.
  adminActions: ({id}) => sql`
    update admin_actions set reason = null, former_email = null, email = null
    where specialist_id = ${id} or account_id = ${id}`,

  availabilityRules: rowsOf('availabilityRules', 'specialistId'),
  extraHours: rowsOf('extraHours', 'specialistId'),
  timeOff: rowsOf('timeOff', 'specialistId'),
  blocks: rowsOf('blocks', 'specialistId'),
  repeatingBlocks: rowsOf('repeatingBlocks', 'specialistId'),
  busyTimes: rowsOf('busyTimes', 'specialistId'),
  busyCalendars: rowsOf('busyCalendars', 'specialistId'),
  calendarFeeds: 'Ended first, together with the sessions',
  formerEnds: rowsOf('formerEnds', 'specialistId'),
  services: ({id}) =>
    sql`update services set name = '', archived = true where specialist_id = ${id}`,
  // With no subscription, the profile can be neither found nor booked.
  specialistProfiles: ({id}) => sql`
    update specialist_profiles
    set subscription = 'none', bio = '', city = null,
      address = null, lat = null, lng = null, npi = null, photo_url = null,
      phone = null, rejection_reason = null, former_name = null
    where user_id = ${id}`,
  searchTerms: rowsOf('searchTerms', 'userId'),
  openings: 'Rewritten from the emptied diary',
  nearOpenings: 'Rewritten from the emptied diary',

  // Out of reach at once. Due work then deletes the files and the rows.
  media: ({id, now}) =>
    sql`update media set discard_at = ${now} where owner_id = ${id}`,
  // With no @, no one can register this address or sign in with it.
  users: ({id, now}) => sql`
    update users
    set deleted_at = ${now}, email = id::text, display_name = ${DELETED_NAME},
      password_hash = null, email_verified_at = null, birth_year = null, city = null,
      phone = null, time_zone = default, suitable_times = default, push_enabled = false
    where id = ${id}`,

  settings: "The server's own",
  socketIoAttachments:
    'Events in transit, which the adapter drops within a minute',
};
