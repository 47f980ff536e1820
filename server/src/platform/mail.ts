import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {createTransport} from 'nodemailer';
import type {Clock} from './clock';
import type {Config} from './config';

/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Throws unless the mail was accepted. */
export type SendMail = (mail: Mail) => Promise<void>;

export function mailDir({dataDir}: Config): string {
  return path.join(dataDir, 'mail');
}

/** Null on a production server with no SMTP_URL, which sends no mail. */
export function createMailer(config: Config, clock: Clock): SendMail | null {
  const envelope = ({to, ...content}: Mail): object => ({
    ...content,
    from: config.mailFrom,
    to: {name: '', address: to},
    date: clock.now(),
  });
  if (config.smtpUrl) {
    const smtp = createTransport({
      url: config.smtpUrl,
      // Its own limits are minutes long, and shutdown waits for a send.
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 30_000,
    });
    return async mail => void (await smtp.sendMail(envelope(mail)));
  }
  if (config.mode !== 'demo') return null;
  // As it was written, so that a link can be copied from the file.
  return async ({to, subject, text}) => {
    const name = `${clock.now().getTime()}-${randomUUID()}.txt`;
    await fs.mkdir(mailDir(config), {recursive: true});
    await fs.writeFile(
      path.join(mailDir(config), name),
      `To: ${to}\nSubject: ${subject}\n\n${text}\n`,
    );
  };
}
