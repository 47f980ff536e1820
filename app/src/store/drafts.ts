import {Observable} from '@physio/client';
import {mode, SEARCH_SORTS, specialty, surveyInput} from '@physio/contract';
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

export function changeDrafts(change: Omit<Drafts, 'owner'>): void {
  if (drafts.get().owner === undefined) return;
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

async function read(): Promise<Drafts | undefined> {
  try {
    return storedDrafts.parse(JSON.parse((await storage.getItem(KEY)) ?? '{}'));
  } catch {
    return undefined;
  }
}

/** Restores this user's drafts, and erases anyone else's. */
export async function giveDraftsTo(userId: string | null): Promise<void> {
  const owner = userId ?? undefined;
  drafts.set({owner});
  draftPhotos.set(NO_PHOTOS);
  const stored = owner === undefined ? undefined : await read();
  if (drafts.get().owner !== owner) return;
  if (stored && stored.owner === owner) drafts.set(stored);
  else await storage.removeItem(KEY).catch(() => undefined);
}
