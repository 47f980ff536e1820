import type {z} from 'zod';

export const ROLES = ['patient', 'specialist', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The two roles that use the app. */
export const APP_ROLES = ['patient', 'specialist'] as const;
export type AppRole = (typeof APP_ROLES)[number];

/** One HTTP call. The server's routes, OpenAPI and the app's client read it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access: 'public' | readonly Role[];
  /** It also answers a visitor, who sends no token and is told nothing of any patient. */
  admitsVisitors?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The JSON reply. Left out for 204 and for files. */
  reply?: z.ZodType;
  /** 200 unless given. */
  status?: 201 | 204;
}

type Part<E, Key extends keyof Endpoint> =
  E extends Record<Key, infer Schema extends z.ZodType>
    ? z.output<Schema>
    : undefined;

export type ParamsOf<E> = Part<E, 'params'>;
export type QueryOf<E> = Part<E, 'query'>;
export type BodyOf<E> = Part<E, 'body'>;
export type ReplyOf<E> = Part<E, 'reply'>;

/** On every reply, so that deadlines do not depend on the device's clock. */
export const SERVER_TIME_HEADER = 'x-server-time';
