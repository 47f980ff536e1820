import path from 'node:path';
import {z} from 'zod';
import {OperatorError} from './errors';

export type ServerMode = 'demo' | 'production';

export interface Config {
  mode: ServerMode;
  host: string;
  port: number;
  dataDir: string;
  /** The built browser app. */
  appDir: string;
  databaseUrl?: string;
  paymentGateway?: string;
  rateLimit: boolean;
  trustedProxies?: string;
  logLevel: string;
}

const PORT_MESSAGE = 'must be a number from 0 to 65535';

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65535, PORT_MESSAGE)
    .default(3000),
  DATA_DIR: z.string().optional(),
  APP_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PAYMENT_GATEWAY: z.string().optional(),
  RATE_LIMIT: z.enum(['on', 'off'], 'must be on or off').default('on'),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z
    .enum(
      ['info', 'warn', 'error', 'silent'],
      'must be info, warn, error or silent',
    )
    .default('warn'),
});

export function readConfig(
  mode: ServerMode,
  env: NodeJS.ProcessEnv,
  builtAppDir: string,
): Config {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const parsed = settings.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const problems = parsed.error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`,
    );
    throw new OperatorError(problems.join('\n'));
  }
  const values = parsed.data;
  return {
    mode,
    // The demo's passwords are public, so it never leaves this machine.
    host: mode === 'demo' ? '127.0.0.1' : values.HOST,
    port: values.PORT,
    dataDir: path.resolve(values.DATA_DIR ?? path.join('.data', mode)),
    appDir: path.resolve(values.APP_DIR ?? builtAppDir),
    databaseUrl: values.DATABASE_URL,
    paymentGateway: values.PAYMENT_GATEWAY,
    rateLimit: values.RATE_LIMIT === 'on',
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
  };
}
