import {DAY_MS, MINUTE_MS} from '@physio/contract';
import {expect, onTestFinished} from 'vitest';
import {limitRates, mailbox} from '../support/mailbox';
import {PASSWORD} from '../support/people';
import {listenAs} from '../support/sockets';
import {at, test as base, refusal} from '../support/useWorld';

const test = base.extend({
  mail: ({world}, provide) => mailbox(world).then(provide),
  ana: ({people, mail: _mail}, provide) =>
    people.patient({confirmed: false}).then(provide),
});

const confirm = (person, code: string) =>
  person.call('confirmEmail', {body: {code}});
const askForCode = (person, body = {}) =>
  person.call('requestEmailCode', {body});
const change = (person, email: string, currentPassword?: string) =>
  person.call('changeEmail', {body: {email, currentPassword}});
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const problemOf = ({body}) => body.fields?.code;

test('sign-up mails one code that names nobody, and it confirms the address as people type it', async ({
  mail,
  ana,
}) => {
  expect(ana.session.user).toMatchObject({
    needsCode: true,
    emailConfirmed: false,
  });
  const otherDevice = await listenAs(ana);
  const code = await mail.codeFor(ana.email);
  expect((await askForCode(ana)).body).toEqual({demoCode: code});
  const mails = await mail.mailsTo(ana.email);
  expect(mails).toHaveLength(1);
  expect(JSON.stringify(mails)).not.toMatch(/Ana|Silva/);

  const typed = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
  const taps = await Promise.all([confirm(ana, typed), confirm(ana, typed)]);
  for (const {body} of taps)
    expect(body).toMatchObject({needsCode: false, emailConfirmed: true});
  await otherDevice.watch();
  expect(otherDevice.heard).toContainEqual(['account:changed']);
  expect((await mail.signIn(ana.email)).session.password).toBe('kept');
});

test('only the demo shows the code, and a server with no mail asks for none', async ({
  world: {ctx},
  ana,
}) => {
  onTestFinished(() => void (ctx.config.mode = 'demo'));
  ctx.config.mode = 'production';
  expect((await askForCode(ana)).body).toEqual({demoCode: null});
  ctx.sendMail = null;
  expect(await ana.ok('getMe')).toMatchObject({
    needsCode: false,
    emailConfirmed: false,
  });
});

test('a code allows five tries, however they race, and lasts a day', async ({
  world,
  mail,
  ana,
}) => {
  const first = await mail.codeFor(ana.email);
  expect(problemOf(await confirm(ana, '12345'))).toMatch(/6 digits/);
  expect(problemOf(await confirm(ana, otherThan(first)))).toMatch(/4 tries/);
  await askForCode(ana, {again: true});
  expect(await mail.mailsTo(ana.email)).toHaveLength(2);
  expect(await mail.codeFor(ana.email)).toBe(first);

  const guesses = await Promise.all(
    Array.from({length: 8}, () => confirm(ana, otherThan(first))),
  );
  expect(guesses.filter(it => !/no longer/.test(problemOf(it)))).toHaveLength(
    4,
  );
  expect(problemOf(await confirm(ana, first))).toMatch(/no longer works/);

  await askForCode(ana);
  const second = await mail.codeFor(ana.email);
  world.clock.advance(DAY_MS);
  expect(problemOf(await confirm(ana, second))).toMatch(/no longer works/);
  await askForCode(ana);
  expect((await confirm(ana, await mail.codeFor(ana.email))).status).toBe(200);
});

test('codes are limited for each account and each mailbox', async ({
  world,
  ana,
}) => {
  limitRates(world);
  const statuses = async (count: number) => {
    const replies = [];
    while (replies.length < count)
      replies.push((await askForCode(ana, {again: true})).status);
    return replies;
  };
  expect(await statuses(6)).toEqual([200, 200, 200, 200, 200, 429]);
  expect((await askForCode(ana)).status, 'nothing to mail').toBe(200);
  world.clock.advance(15 * MINUTE_MS);
  await statuses(5);
  world.clock.advance(15 * MINUTE_MS);
  expect(await statuses(1)).toEqual([429]);
  expect((await change(ana, 'ana@example.test')).status).toBe(200);
  expect(await statuses(1)).toEqual([200]);
});

test('a mistyped address is corrected, and what went to it stops working', async ({
  people,
  mail,
  ana,
}) => {
  const stale = await mail.codeFor(ana.email);
  const token = await mail.tokenFor(ana.email);
  expect(await change(ana, (await people.patient()).email)).toMatchObject(
    refusal(409, 'email_taken'),
  );
  for (const _tap of [1, 2])
    expect((await change(ana, ' Ana@Example.test ')).body).toMatchObject({
      email: 'ana@example.test',
      needsCode: true,
    });
  expect(await mail.mailsTo('ana@example.test')).toHaveLength(1);
  expect((await mail.spend(token)).status).toBe(401);
  const code = await mail.codeFor('ana@example.test');
  expect((await confirm(ana, stale)).status).toBe(stale === code ? 200 : 400);
  expect((await confirm(ana, code)).status).toBe(200);
  expect((await mail.login('ana@example.test', PASSWORD)).status).toBe(200);
  expect(await change(ana, 'eve@example.test', PASSWORD)).toMatchObject(
    refusal(409, 'action_not_allowed'),
  );
});

test('booking needs no code over the API, and a new address then needs the password', async ({
  people,
  ana,
}) => {
  await ana.bookAndPay(await people.specialist(), at('11 10:00'));
  for (const guess of [undefined, 'a wrong guess'])
    expect(
      (await change(ana, 'eve@example.test', guess)).body.fields,
    ).toHaveProperty('currentPassword');
  expect((await change(ana, 'ana@example.test', PASSWORD)).status).toBe(200);
});

test('a code that meets a 451 is mailed later', async ({world, mail, ana}) => {
  mail.office.refusal = '451 4.7.1 Try again later';
  expect(await mail.mailsTo(ana.email)).toEqual([]);
  mail.office.refusal = '';
  world.clock.advance(MINUTE_MS);
  expect((await confirm(ana, await mail.codeFor(ana.email))).status).toBe(200);
});
