import {setTimeout} from 'node:timers/promises';
import {endpoints, type Endpoint} from '@physio/contract';
import type {FastifyRequest} from 'fastify';
import {LRUCache} from 'lru-cache';
import type {Authenticate, Caller, Context} from '../context';
import {notFound, Refusal} from '../errors';
import {RATE_LIMITS, RateLimited, spend} from '../rateLimit';
import {ReadLimit} from '../readLimit';

/** A loop that ignores Retry-After would fill the server with its refusals. */
const REFUSAL_DELAY_MS = 1000;
const REMEMBERED_TOKENS = 10_000;
/** A load balancer must learn the truth, and a clip needs no query. */
const UNCOUNTED: Endpoint[] = [endpoints.health, endpoints.downloadClip];

export interface Admission {
  /** Says who is calling, or null for a visitor or a public endpoint. Throws to turn them away. */
  admit(endpoint: Endpoint, request: FastifyRequest): Promise<Caller | null>;
  countReply(request: FastifyRequest, payload: unknown): void;
}

export function bearerTokenOf(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function createAdmission(
  ctx: Context,
  authenticate: Authenticate,
): Admission {
  const readLimit = new ReadLimit();
  const readerOf = new WeakMap<FastifyRequest, string>();
  /** Lets a read be turned away before its session is looked up. */
  const accountOfToken = new LRUCache<string, string>({max: REMEMBERED_TOKENS});

  function takeTurn(request: FastifyRequest, reader: string): Promise<void> {
    readerOf.set(request, reader);
    return readLimit.takeTurn(reader);
  }

  async function authenticateReader(
    request: FastifyRequest,
    token = '',
  ): Promise<Caller> {
    const knownId = accountOfToken.get(token);
    if (knownId) await takeTurn(request, knownId);
    const caller = await authenticate(token).catch((error: unknown) => {
      // An ended session must not go on spending its owner's allowance.
      accountOfToken.delete(token);
      throw error;
    });
    if (!knownId) {
      accountOfToken.set(token, caller.id);
      await takeTurn(request, caller.id);
    }
    return caller;
  }

  async function admit(
    endpoint: Endpoint,
    request: FastifyRequest,
  ): Promise<Caller | null> {
    const {access, method, path, params} = endpoint;
    const writes = method !== 'GET';
    const isLimitedRead =
      !writes && ctx.config.rateLimit && !UNCOUNTED.includes(endpoint);
    const isVisitor = endpoint.admitsVisitors && !request.headers.authorization;
    if (access === 'public' || isVisitor) {
      if (writes) await spend(ctx, RATE_LIMITS.signedOut, request.ip);
      if (isLimitedRead) await takeTurn(request, `from ${request.ip}`);
      return null;
    }
    const token = bearerTokenOf(request);
    const caller = await (isLimitedRead
      ? authenticateReader(request, token)
      : authenticate(token));
    if (!access.includes(caller.role)) {
      // Whether someone else's record exists is not for this caller to know.
      throw params && !path.startsWith('/admin')
        ? notFound('record')
        : new Refusal('forbidden', 'Your account cannot do this');
    }
    if (writes) await spend(ctx, RATE_LIMITS.writes, caller.id);
    return caller;
  }

  return {
    admit: (endpoint, request) =>
      admit(endpoint, request).catch(async (error: unknown) => {
        if (error instanceof RateLimited) await setTimeout(REFUSAL_DELAY_MS);
        throw error;
      }),

    countReply(request, payload) {
      const reader = readerOf.get(request);
      // A file is a stream, and costs the database nothing more for its size.
      if (reader && (typeof payload === 'string' || payload instanceof Buffer))
        readLimit.countReply(reader, payload.length);
    },
  };
}
