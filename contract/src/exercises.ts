import {z} from 'zod';
import type {Endpoint} from './endpoint';
import {
  byId,
  clientId,
  id,
  idOut,
  line,
  pageOf,
  pageQuery,
  text,
} from './fields';
import {limits} from './limits';
import {bodyArea} from './surveys';

export const exerciseLimits = {
  instructionChars: 1000,
  ownExercises: 300,
} as const;

export const exercise = z.object({
  id: idOut,
  /** Null for a built-in exercise. */
  ownerId: idOut.nullable(),
  title: z.string(),
  bodyArea,
  instructions: z.string(),
  /** Paths on this server. `/clips/…` is public; `/media/…` needs the token. */
  videoUrl: z.string(),
  thumbnailUrl: z.string().nullable(),
});
export type Exercise = z.output<typeof exercise>;

export const exerciseInput = z.object({
  clientId: clientId.optional(),
  title: line(limits.nameChars).min(1, 'Enter a title'),
  bodyArea,
  instructions: text(exerciseLimits.instructionChars).min(
    1,
    'Say how to do the exercise',
  ),
  /** Unused uploads of the caller's. */
  videoId: id,
  thumbnailId: id.optional(),
});
export type ExerciseInput = z.output<typeof exerciseInput>;

export const exerciseChange = exerciseInput
  .pick({clientId: true, title: true, bodyArea: true, instructions: true})
  .partial();
export type ExerciseChange = z.output<typeof exerciseChange>;

export const exerciseQuery = pageQuery.extend({bodyArea: bodyArea.optional()});
export type ExerciseQuery = z.output<typeof exerciseQuery>;

export const exerciseEndpoints = {
  downloadClip: {
    method: 'GET',
    path: '/clips/:file',
    summary: "A built-in exercise's clip or poster",
    access: 'public',
    params: z.object({file: z.string().regex(/^[a-z-]{1,60}\.(mp4|jpg)$/)}),
  },
  listExercises: {
    method: 'GET',
    path: '/exercises',
    summary: "The built-in exercises and the caller's own, by title",
    access: ['specialist'],
    query: exerciseQuery,
    reply: pageOf(exercise),
  },
  createExercise: {
    method: 'POST',
    path: '/exercises',
    summary: 'Add an exercise with an uploaded video',
    access: ['specialist'],
    body: exerciseInput,
    reply: exercise,
    status: 201,
  },
  updateExercise: {
    method: 'PATCH',
    path: '/exercises/:id',
    summary: "Correct an own exercise's text, also in the plans that use it",
    access: ['specialist'],
    params: byId,
    body: exerciseChange,
    reply: exercise,
  },
  removeExercise: {
    method: 'DELETE',
    path: '/exercises/:id',
    summary:
      'Take an own exercise out of the library. Plans that use it keep it',
    access: ['specialist'],
    params: byId,
    query: z.object({clientId: clientId.optional()}),
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
