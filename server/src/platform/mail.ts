import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {createTransport, type NodemailerError} from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import type {Clock} from './clock';
import type {Config} from './config';

export interface Attachment {
  filename: string;
  contentType: string;
  content: string;
}

/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachment?: Attachment;
}

/** Throws unless the mail was accepted. */
export type SendMail = (mail: Mail) => Promise<void>;

/** What may be logged of a failure. A mail server's own words may quote the address. */
export interface MailFailure {
  /** `settings` is any lasting refusal that does not blame the recipient. */
  fault: 'address' | 'settings' | 'passing';
  code?: string;
  command?: string;
  responseCode?: number;
  /** The enhanced status code of RFC 3463, such as 5.7.1. */
  status?: string;
}

/** No such mailbox or domain, bad syntax, moved, takes no mail, and disabled. */
const BAD_RECIPIENT = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];

/** Servers also refuse relaying and senders at RCPT TO, often with a bare 550. */
export function readFailure(error: unknown): MailFailure {
  const {code, command, responseCode, response} = error as NodemailerError;
  const status = response?.match(/^\d{3}[ -](\d\.\d{1,3}\.\d{1,3})\b/)?.[1];
  const codes = {code, command, responseCode, status};
  if ((responseCode ?? 0) < 500) return {fault: 'passing', ...codes};
  const isBadRecipient =
    command === 'RCPT TO' && BAD_RECIPIENT.includes(status ?? '');
  return {fault: isBadRecipient ? 'address' : 'settings', ...codes};
}

export function mailDir({dataDir}: Config): string {
  return path.join(dataDir, 'mail');
}

export function senderOf({mailFrom}: Config): {name: string; email: string} {
  const {name, address} = addressparser(mailFrom, {flatten: true})[0]!;
  return {name: name || address, email: address};
}

/** Null on a production server with no SMTP_URL, which sends no mail. */
export function createMailer(config: Config, clock: Clock): SendMail | null {
  const envelope = ({to, attachment, ...content}: Mail): object => ({
    ...content,
    attachments: attachment && [attachment],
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
  return async ({to, subject, text, attachment}) => {
    const stem = path.join(
      mailDir(config),
      `${clock.now().getTime()}-${randomUUID()}`,
    );
    await fs.mkdir(mailDir(config), {recursive: true});
    if (attachment)
      await fs.writeFile(
        stem + path.extname(attachment.filename),
        attachment.content,
      );
    await fs.writeFile(
      `${stem}.txt`,
      `To: ${to}\nSubject: ${subject}\n\n${text}\n`,
    );
  };
}
