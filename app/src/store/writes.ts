import type {Reply, RequestOf} from '@physio/client';
import type {EndpointName} from '@physio/contract';
import type {OutboxItem} from '@/api';
import type {Tag} from '@/api/baseApi';
import {
  ACCOUNT_TAGS,
  appointmentTags,
  diaryTags,
  PATIENT_TAGS,
} from '@/api/tags';
import {
  cacheAppointment,
  cacheAvailability,
  cacheCourse,
  cacheProfile,
  cacheSettings,
  cacheUser,
  refetch,
} from './cache';
import {cacheMessage} from './chat';
import {cacheSessionLog} from './workouts';

interface WriteRules<Name extends EndpointName> {
  /** What to read again afterwards. A refusal, too, means that the screen was stale. */
  stale: Tag[];
  /** Shows the reply at once, and keeps it if the connection drops before the next read. */
  cache?: (reply: Reply<Name>) => void;
  /** The free text in the write, which is shown with a refusal so that it can be copied. */
  typed?: (request: RequestOf<Name, 'clientId'>) => string | null | undefined;
  /** Its own screen shows that it arrived, so nobody has to dismiss a card. */
  quiet?: true;
}

function declare<Names extends EndpointName>(writes: {
  [Name in Names]: WriteRules<Name>;
}): {[Name in Names]: WriteRules<Name>} {
  return writes;
}

const DIARY = diaryTags();
const VISITS = appointmentTags();
const DIARY_AND_VISITS = [...DIARY, ...VISITS];
const VISIT_DETAILS: Tag[] = ['Appointment', 'AppointmentList'];
const PLANS: Tag[] = ['Plans', 'Patients'];

/** Every write that goes through the outbox. A new one needs only its line here. */
export const WRITES = declare({
  updateMe: {stale: ['Account', 'Rebooking'], cache: cacheUser},
  updateNotificationSettings: {stale: ['Account'], cache: cacheSettings},

  putMyProfile: {
    stale: [...ACCOUNT_TAGS, ...DIARY_AND_VISITS],
    cache: cacheProfile,
    typed: ({body}) => body.bio,
  },
  setBuffer: {stale: [...ACCOUNT_TAGS, ...DIARY], cache: cacheProfile},
  updateBookingSettings: {stale: ACCOUNT_TAGS, cache: cacheProfile},
  subscribe: {stale: ACCOUNT_TAGS},
  createService: {stale: DIARY},
  updateService: {stale: DIARY},

  putAvailability: {stale: DIARY_AND_VISITS, cache: cacheAvailability},
  addTimeOff: {stale: DIARY_AND_VISITS},
  removeTimeOff: {stale: DIARY},
  addBlock: {stale: DIARY_AND_VISITS, typed: ({body}) => body.label},
  editBlock: {stale: DIARY_AND_VISITS, typed: ({body}) => body.label},
  removeBlock: {stale: DIARY},
  addExtraHours: {stale: DIARY},
  removeExtraHours: {stale: DIARY_AND_VISITS},

  book: {
    stale: [...VISITS, 'Specialist'],
    cache: cacheAppointment,
    typed: ({body}) => body.survey?.description,
  },
  bookCourse: {
    stale: [...VISITS, 'Specialist'],
    cache: cacheCourse,
    typed: ({body}) => body.survey?.description,
  },
  changeAppointment: {
    stale: VISITS,
    cache: cacheAppointment,
    typed: ({body}) => body?.notes,
  },
  cancelCourse: {stale: VISITS, cache: cacheCourse},
  dismissNotice: {stale: VISIT_DETAILS, quiet: true},
  fillSurvey: {
    stale: VISIT_DETAILS,
    cache: cacheAppointment,
    typed: ({body}) => body.description,
  },
  attachPhoto: {stale: VISIT_DETAILS, cache: cacheAppointment},
  removePhoto: {stale: VISIT_DETAILS, cache: cacheAppointment},
  createReview: {
    stale: [...VISIT_DETAILS, 'Reviews', 'Search', 'Specialist'],
    typed: ({body}) => body.text,
  },
  blockAccount: {stale: [...VISITS, 'Blocked']},
  unblockAccount: {stale: [...VISIT_DETAILS, 'Blocked']},

  joinWaitlist: {stale: ['Waitlist']},
  leaveWaitlist: {stale: ['Waitlist']},
  acceptOffer: {stale: VISITS},
  declineOffer: {stale: ['Waitlist']},
  withdrawOffer: {stale: VISITS},

  addDependant: {stale: PATIENT_TAGS, quiet: true},
  updateDependant: {stale: PATIENT_TAGS},
  eraseDependant: {stale: [...PATIENT_TAGS, ...VISITS]},
  createRecord: {stale: PATIENT_TAGS, quiet: true},
  updateRecord: {stale: PATIENT_TAGS},
  mergeRecord: {stale: PATIENT_TAGS},
  eraseRecord: {stale: [...PATIENT_TAGS, ...VISITS]},
  withdrawInvitation: {stale: ['Patients']},

  createExercise: {stale: ['Exercises'], typed: ({body}) => body.instructions},
  updateExercise: {
    stale: ['Exercises', 'Plans'],
    typed: ({body}) => body?.instructions,
  },
  removeExercise: {stale: ['Exercises']},
  createPlan: {stale: PLANS},
  archivePlan: {stale: PLANS},
  logSession: {stale: PLANS, cache: cacheSessionLog, quiet: true},

  sendMessage: {stale: ['Threads'], cache: cacheMessage, quiet: true},
});

// TypeScript cannot tie an item's reply to the rules of the same name.
function rulesOf({name}: OutboxItem): {
  stale: Tag[];
  cache?: (reply: unknown) => void;
  typed?: (request: unknown) => string | null | undefined;
  quiet?: true;
} {
  return WRITES[name] as ReturnType<typeof rulesOf>;
}

export function cacheOutcome(item: OutboxItem): void {
  const {cache, stale} = rulesOf(item);
  if (item.reply) cache?.(item.reply);
  refetch(stale);
}

export function typedText(item: OutboxItem): string | null | undefined {
  return rulesOf(item).typed?.(item.request);
}

/** A file shows on its own screen once it is up, whichever write carried it. */
export function endsQuietly(item: OutboxItem): boolean {
  return rulesOf(item).quiet ?? Boolean(item.files?.length);
}
