import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {onTestFinished} from 'vitest';
import {createMailer} from '../../src/platform/mail';

/** Points the server's mail at an SMTP server on loopback. */
export async function postOffice({ctx}) {
  const office = {isDown: false, unknown: '', refusal: '', calls: 0, mails: []};
  const refuse = (reply: string) =>
    reply
      ? Object.assign(new Error(reply.slice(4)), {
          responseCode: parseInt(reply),
        })
      : undefined;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, done) {
      office.calls++;
      done(refuse(office.isDown && '421 Closed'));
    },
    onRcptTo: ({address}, _session, done) =>
      done(
        refuse(
          address === office.unknown
            ? '550 5.1.1 No such user'
            : office.refusal,
        ),
      ),
    async onData(stream, {envelope}, done) {
      const {subject, text, html, attachments} = await simpleParser(stream);
      office.mails.push({
        to: envelope.rcptTo[0].address,
        subject,
        text,
        html,
        attachments,
      });
      done();
    },
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const smtpUrl = `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`;
  const {sendMail, config, clock} = ctx;
  ctx.sendMail = createMailer(
    {...config, smtpUrl, mailFrom: 'clinic@example.test'},
    clock,
  );
  onTestFinished(() => {
    ctx.sendMail = sendMail;
    smtp.close();
  });
  return office;
}
