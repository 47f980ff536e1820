import {Observable} from '@physio/client';
import {
  HOUR_MS,
  mode,
  SEARCH_SORTS,
  specialty,
  surveyInput,
  type ServiceTerms,
} from '@physio/contract';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {z} from 'zod';

const workoutDraft = z.object({
  /** The day on which it began. */
  date: z.string(),
  /** When it last moved on, in milliseconds. */
  at: z.number(),
  index: z.number(),
  setsDone: z.array(z.number()).readonly(),
});
export type WorkoutDraft = z.output<typeof workoutDraft>;

const searchFilters = z
  .object({
    specialty,
    mode,
    city: z.string(),
    radiusKm: z.number(),
    /** Prices are only compared within one currency. */
    price: z.object({currency: z.string(), maxMinor: z.number().optional()}),
    minRating: z.number(),
  })
  .partial();
export type SearchFilters = z.output<typeof searchFilters>;

// A survey and a workout name their day, as neither a pain score nor a set holds for the next.
const storedDrafts = z.object({
  owner: z.string().optional(),
  /** Where a visitor was last, and when. That screen opens again after signing in. */
  visited: z.object({path: z.string(), at: z.number()}).optional(),
  survey: z
    .object({
      date: z.string(),
      /** Whom the answers were written for, and about. */
      specialistId: z.string().optional(),
      patientId: z.string().optional(),
      /** The visit that the answers were prefilled from. */
      againFromId: z.string().optional(),
      answers: z
        .object({
          bodyArea: surveyInput.shape.bodyArea,
          onsetDate: z.string(),
          pain: z.number(),
          description: z.string(),
        })
        .partial(),
    })
    .optional(),
  /** By plan. */
  workouts: z.record(z.string(), workoutDraft).optional(),
  /** By thread, the text that is being written. */
  messages: z.record(z.string(), z.string()).optional(),
  /** By thread, the `seq` that has been read and that the server has yet to hear of. */
  receipts: z.record(z.string(), z.number()).optional(),
  search: z
    .object({
      filters: searchFilters,
      sort: z.enum(SEARCH_SORTS),
      /** The patient's own city at the time. After a move, Search opens on the new one. */
      ownCity: z.string().nullable(),
    })
    .optional(),
});
export type Drafts = z.output<typeof storedDrafts>;

/** Photos are for the eyes of the specialist for whom they were chosen. */
export interface DraftPhotos {
  specialistId?: string;
  uris: readonly string[];
}

export const NO_PHOTOS: DraftPhotos = {uris: []};

const storage = createAsyncStorage('drafts');
const KEY = 'drafts';

/** Unfinished work, kept in case the system closes the app in the background. */
export const drafts = new Observable<Drafts>({});

/** Not stored: a booking under way may already have handed the files to the outbox. */
export const draftPhotos = new Observable<DraftPhotos>(NO_PHOTOS);

/** A booking that a visitor has asked for, and that waits for their account. */
export interface AwaitedBooking {
  serviceId: string;
  start: string;
  terms: ServiceTerms;
  isForOther: boolean;
}

/** Not stored: after a restart, nothing is sent without a further tap. */
export const awaitedBooking = new Observable<AwaitedBooking | null>(null);

/** The owner of what is written with no account. */
const VISITOR = 'visitor';
/** It outlasts a sign-in link, and spares the next person on a shared device. */
const VISITOR_DRAFTS_MS = HOUR_MS;

function haveLapsed({owner, visited}: Drafts): boolean {
  return (
    owner === VISITOR && Date.now() - (visited?.at ?? 0) > VISITOR_DRAFTS_MS
  );
}

export function changeDrafts(change: Omit<Drafts, 'owner'>): void {
  const {owner, visited} = {...drafts.get(), ...change};
  // A screen that closes after a sign-out must not leave its answers to a visitor.
  if (owner === undefined || (owner === VISITOR && !visited)) return;
  drafts.set({...drafts.get(), ...change});
  // On a full disk the draft still lasts while the app is open.
  storage.setItem(KEY, JSON.stringify(drafts.get())).catch(() => undefined);
}

/** Sets one plan's or thread's draft. Undefined removes it. */
export function setDraft<Kind extends 'workouts' | 'messages' | 'receipts'>(
  kind: Kind,
  id: string,
  draft: NonNullable<Drafts[Kind]>[string] | undefined,
): void {
  const {[id]: earlier, ...others} = drafts.get()[kind] ?? {};
  if (draft === earlier) return;
  changeDrafts({
    [kind]: draft === undefined ? others : {...others, [id]: draft},
  });
}

/** Release 0.1.0 kept one workout, which named its plan. */
const draftsOfAnyRelease = storedDrafts
  .extend({
    workout: workoutDraft
      .omit({at: true})
      .extend({planId: z.string()})
      .optional(),
  })
  .transform(({workout, ...rest}): Drafts => {
    if (!workout) return rest;
    const {planId, ...progress} = workout;
    return {
      ...rest,
      workouts: {[planId]: {...progress, at: Date.parse(progress.date)}},
    };
  });

async function read(): Promise<Drafts | undefined> {
  try {
    return draftsOfAnyRelease.parse(
      JSON.parse((await storage.getItem(KEY)) ?? '{}'),
    );
  } catch {
    return undefined;
  }
}

/** Restores the drafts of this user, or with null of a recent visitor, and erases anyone else's. */
export async function giveDraftsTo(userId: string | null): Promise<void> {
  const owner = userId ?? VISITOR;
  drafts.set({owner});
  draftPhotos.set(NO_PHOTOS);
  awaitedBooking.set(null);
  const stored = await read();
  if (drafts.get().owner !== owner) return;
  if (stored?.owner === owner && !haveLapsed(stored)) drafts.set(stored);
  else await storage.removeItem(KEY).catch(() => undefined);
}

/** Hands a visitor's answers and photos to the patient who has signed in. False if the app began signed in. */
export function adoptVisitorDrafts(userId: string): boolean {
  const left = drafts.get();
  if (left.owner !== VISITOR) return false;
  drafts.set({...left, owner: userId});
  changeDrafts({});
  return true;
}
