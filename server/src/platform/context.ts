import type {Role} from '@physio/contract';
import type {FastifyBaseLogger} from 'fastify';
import type {Clock} from './clock';
import type {Config} from './config';
import type {Db} from './database/schema';
import type {PaymentGateway} from './gateway';
import type {LiveServer} from './live';

/** What every area works with. */
export interface Context {
  config: Config;
  clock: Clock;
  db: Db;
  live: LiveServer;
  /** Null when priced visits are paid at the visit. */
  gateway: PaymentGateway | null;
  log: FastifyBaseLogger;
}

export interface Caller {
  id: string;
  role: Role;
  /** Present when the request carries a clientId. */
  receipt?: {clientId: string; fingerprint: string};
}

export interface Identity extends Caller {
  sessionId: string;
  expiresAt: Date;
}

export type Authenticate = (token: unknown) => Promise<Identity>;
