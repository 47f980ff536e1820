import type {Role} from '@physio/contract';
import type {FastifyBaseLogger} from 'fastify';
import type {Clock} from './clock';
import type {Config} from './config';
import type {Db} from './database/schema';
import type {PaymentGateway} from './gateway';
import type {LiveServer} from './live';
import type {SendMail} from './mail';

/** What every area works with. */
export interface Context {
  config: Config;
  clock: Clock;
  db: Db;
  live: LiveServer;
  /** Null when priced visits are paid at the visit. */
  gateway: PaymentGateway | null;
  /** Null when the server has no way to send mail. */
  sendMail: SendMail | null;
  /** For links. It comes from the settings, never from a request. */
  publicUrl(): string;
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
