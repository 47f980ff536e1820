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
  /** The built back office. */
  backOfficeDir: string;
  /** The built-in exercises' clips. */
  clipsDir: string;
  /** The built program that reads outside calendars in a thread of its own. */
  calendarReader: string;
  /** Each `host` or `host:port` whose calendars are read though it is not public, or over http. */
  calendarHosts: string[];
  /** The address at which users reach this server, with no slash at its end. */
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  /** Whom to ask when locked out. Anyone can read it. */
  contact: string | null;
  /** STUN and TURN servers for online visits, as WebRTC takes them. */
  iceServers: z.output<typeof iceServers>;
  databaseUrl?: string;
  paymentGateway?: string;
  rateLimit: boolean;
  trustedProxies?: string;
  logLevel: string;
}

const PORT_MESSAGE = 'must be a number from 0 to 65535';

const iceServers = z.array(
  z.object({
    urls: z.string().or(z.array(z.string())),
    username: z.string().optional(),
    credential: z.string().optional(),
  }),
);

function parseIceServers(text: string): Config['iceServers'] {
  try {
    return iceServers.parse(JSON.parse(text));
  } catch {
    throw new OperatorError(
      'ICE_SERVERS must be JSON such as [{"urls": "stun:stun.clinic.example"}]',
    );
  }
}

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const HOST_AND_PORT = /^([\p{L}\d._-]+|\[[\da-f:.]+\])(:\d+)?$/iu;

const calendarHost = z
  .string()
  .trim()
  .refine(
    entry => HOST_AND_PORT.test(entry) && URL.canParse(`http://${entry}`),
    'must be a host or host:port, such as cloud.clinic.example:8443',
  )
  // It is spelled as URL spells it, but keeps a port that is the default.
  .transform(
    entry =>
      new URL(`http://${entry}`).hostname + (/:\d+$/.exec(entry)?.[0] ?? ''),
  );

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
  BACK_OFFICE_DIR: z.string().optional(),
  PUBLIC_URL: z
    .url({protocol: /^https?$/, error: 'must be an http or https address'})
    .optional(),
  SMTP_URL: z
    .url({protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://'})
    .optional(),
  MAIL_FROM: z.string().optional(),
  CONTACT: z
    .string()
    .trim()
    .regex(/^\P{Cc}{1,200}$/u, 'must be one line of at most 200 characters')
    .optional(),
  ICE_SERVERS: z.string().default('[]'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PAYMENT_GATEWAY: z.string().optional(),
  RATE_LIMIT: z.enum(['on', 'off'], 'must be on or off').default('on'),
  TRUSTED_PROXIES: z
    .string()
    .refine(
      list =>
        list
          .split(',')
          .every(entry => addressOrRange.safeParse(entry.trim()).success),
      'must be IP addresses or ranges, with commas',
    )
    .optional(),
  CALENDAR_HOSTS: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(calendarHost))
    .default([]),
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
  distDir: string,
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
  if (
    mode === 'production' &&
    values.SMTP_URL &&
    !(values.PUBLIC_URL && values.MAIL_FROM)
  ) {
    throw new OperatorError('SMTP_URL needs PUBLIC_URL and MAIL_FROM too');
  }
  return {
    mode,
    // The demo's passwords are public, so it never leaves this machine.
    host: mode === 'demo' ? '127.0.0.1' : values.HOST,
    port: values.PORT,
    dataDir: path.resolve(values.DATA_DIR ?? path.join('.data', mode)),
    appDir: path.resolve(values.APP_DIR ?? path.join(distDir, 'app')),
    backOfficeDir: path.resolve(
      values.BACK_OFFICE_DIR ?? path.join(distDir, 'backoffice'),
    ),
    clipsDir: path.resolve(distDir, '..', 'assets', 'clips'),
    calendarReader: path.resolve(distDir, 'server', 'calendarReader.js'),
    calendarHosts: values.CALENDAR_HOSTS,
    publicUrl: values.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM ?? 'Physio Booking <demo@demo.test>',
    contact: values.CONTACT ?? (mode === 'demo' ? 'admin@demo.test' : null),
    iceServers: parseIceServers(values.ICE_SERVERS),
    databaseUrl: values.DATABASE_URL,
    paymentGateway: values.PAYMENT_GATEWAY,
    rateLimit: values.RATE_LIMIT === 'on',
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
  };
}
