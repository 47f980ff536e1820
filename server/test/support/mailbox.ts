import {tokenInLink} from '@physio/contract';
import {onTestFinished} from 'vitest';
import {Client} from './client';
import {postOffice} from './postOffice';

/** What a signed-out visitor who reads the server's mail can do. */
export async function mailbox(world) {
  const office = await postOffice(world);
  const visitor = new Client(world.url);
  const ask = (email: string) =>
    visitor.call('requestSignInLink', {body: {email}});
  const spend = (token: string, more = {}) =>
    visitor.call('signInByLink', {body: {token, ...more}});
  /** Everything that has reached an address by now. */
  async function mailsTo(email: string) {
    await world.runDueWork();
    return office.mails.filter(mail => mail.to === email);
  }
  async function tokenFor(email: string) {
    await ask(email);
    await world.runDueWork();
    return office.mails.map(mail => tokenInLink(mail.text)).findLast(Boolean);
  }
  async function enter(token: string) {
    const {body: session} = await spend(token);
    return Object.assign(new Client(world.url), {session});
  }
  return {
    ...{office, visitor, ask, spend, mailsTo, tokenFor, enter},
    signIn: async (email: string) => enter(await tokenFor(email)),
    login: (email: string, password: string) =>
      visitor.call('login', {body: {email, password}}),
    codeFor: async (email: string) =>
      /^\d{6}$/m.exec((await mailsTo(email)).at(-1).text)[0],
  };
}

export function limitRates({ctx}) {
  ctx.config.rateLimit = true;
  onTestFinished(() => void (ctx.config.rateLimit = false));
}
