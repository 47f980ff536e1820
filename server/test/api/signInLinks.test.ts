import {DAY_MS, MINUTE_MS, tokenInLink} from '@physio/contract';
import {expect, onTestFinished, vi} from 'vitest';
import {Client} from '../support/client';
import {PASSWORD} from '../support/people';
import {postOffice} from '../support/postOffice';
import {listenAs} from '../support/sockets';
import {at, test as base, refusal} from '../support/useWorld';

const DEAD = refusal(401, 'wrong_credentials');
const NEW_PASSWORD = 'a brand new password';

const test = base.extend({
  async links({world}, provide) {
    const {mails} = await postOffice(world);
    const visitor = new Client(world.url);
    const ask = (email: string) =>
      visitor.call('requestSignInLink', {body: {email}});
    const spend = (token: string, more = {}) =>
      visitor.call('signInByLink', {body: {token, ...more}});
    async function tokenFor(email: string) {
      const before = mails.length;
      await ask(email);
      await vi.waitUntil(() => mails.length > before, {timeout: 10_000});
      return tokenInLink(mails.at(-1).text);
    }
    async function signIn(email: string) {
      const client = new Client(world.url);
      client.session = (await spend(await tokenFor(email))).body;
      return client;
    }
    await provide({mails, visitor, ask, spend, tokenFor, signIn});
  },
});

const login = (client, email: string, password: string) =>
  client.call('login', {body: {email, password}});

test('a link is stored hashed, survives being fetched, and works once within 15 minutes', async ({
  links,
  people,
  world,
}) => {
  const {email, id} = await people.patient();
  const token = await links.tokenFor(email);
  const [mail] = links.mails;
  expect(mail).toMatchObject({to: email, html: false});
  expect(mail.text).toContain(`${world.url}/app/#token=${token}`);
  const stored = await world.query('select * from sign_in_links');
  expect(JSON.stringify(stored)).not.toContain(token);

  await fetch(/http\S+/.exec(mail.text)[0]);
  expect(await links.visitor.ok('previewSignInLink', {body: {token}})).toEqual({
    email,
    isNew: false,
    questionsFor: null,
  });
  world.clock.advance(15 * MINUTE_MS - 1);
  const tries = await Promise.all([1, 2, 3].map(() => links.spend(token)));
  expect(tries.map(({status}) => status).sort()).toEqual([200, 401, 401]);
  expect(tries.find(({body}) => body.user).body.user.id).toBe(id);

  const late = await links.tokenFor(email);
  world.clock.advance(15 * MINUTE_MS);
  expect(await links.spend(late)).toMatchObject(DEAD);
  await world.runDueWork();
  expect(await world.query('select from sign_in_links')).toEqual([]);
});

test('every address gets the same reply, which waits for no mail, and an admin gets no link', async ({
  links,
  people,
  world,
}) => {
  const [ana, admin] = [await people.patient(), await people.admin()];
  const addresses = [admin.email, ana.email, 'nobody@example.test'];
  const stuck = vi.fn(_mail => new Promise<void>(() => {}));
  world.ctx.sendMail = stuck;
  for (const email of addresses) {
    const {status, body} = await links.ask(email);
    expect([status, body.length]).toEqual([204, 0]);
  }
  await expect
    .poll(() => stuck.mock.calls.map(([mail]) => mail.to))
    .toEqual(addresses.slice(1));

  const [anas, nobodys] = stuck.mock.calls.map(([{text}]) => tokenInLink(text));
  await world.query(`
    update users set email = 'nobody@example.test' where role = 'admin'`);
  expect(await links.spend(nobodys)).toMatchObject(DEAD);
  await world.query(`
    update users set deleted_at = created_at where role = 'patient'`);
  expect(await links.spend(anas)).toMatchObject(DEAD);
  expect(await login(links.visitor, ana.email, PASSWORD)).toMatchObject(DEAD);

  world.ctx.sendMail = null;
  expect((await links.ask(ana.email)).status).toBe(409);
});

test('link requests are limited for each address, registered or not', async ({
  links,
  world,
}) => {
  world.ctx.sendMail = async () => {};
  world.ctx.config.rateLimit = true;
  onTestFinished(() => void (world.ctx.config.rateLimit = false));
  const statuses = [];
  for (let count = 0; count < 6; count++)
    statuses.push((await links.ask('tom@example.test')).status);
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  expect((await links.ask('li@example.test')).status).toBe(204);
});

test('a newcomer must give a role and a name, and a refusal leaves the link unspent', async ({
  links,
}) => {
  const token = await links.tokenFor(' Tom@Example.test');
  const displayName = 'Tom Reyes';
  for (const details of [{}, {role: 'patient'}, {role: 'admin', displayName}])
    expect((await links.spend(token, details)).status).toBe(400);
  const {body} = await links.spend(token, {role: 'specialist', displayName});
  expect(body).toMatchObject({
    password: 'none',
    user: {email: 'tom@example.test', role: 'specialist', onboarded: false},
  });
});

test("the owner's first link shuts out whoever registered the address, and later links shut out nobody", async ({
  links,
  people,
}) => {
  const [squatter, bystander] = [
    await people.patient(),
    await people.patient(),
  ];
  const {email} = squatter;
  const [dropped, spared] = [
    await listenAs(squatter),
    await listenAs(bystander),
  ];
  const token = await links.tokenFor(email);
  const [racing, {body: session}] = await Promise.all([
    login(links.visitor, email, PASSWORD),
    links.spend(token),
  ]);
  expect(session.password).toBe('dropped');
  await expect.poll(() => dropped.socket.connected).toBe(false);
  expect((await squatter.call('getMe')).status).toBe(401);
  squatter.session = racing.body;
  expect((await squatter.send('getMe')).status).toBe(401);
  expect(await login(links.visitor, email, PASSWORD)).toMatchObject(DEAD);

  const owner = Object.assign(new Client(squatter.url), {session});
  await owner.ok('setPassword', {body: {password: NEW_PASSWORD}});
  expect((await links.signIn(email)).session.password).toBe('kept');
  await owner.ok('getMe');
  expect((await login(links.visitor, email, NEW_PASSWORD)).status).toBe(200);
  await spared.watch();
});

test('a mailbox alone does not open an unconfirmed account with visits, but what its patient knows does', async ({
  links,
  people,
  world,
}) => {
  const maya = await people.specialist({name: 'Dr. Maya Okáfor-Lind'});
  const ana = await people.patient();
  const visit = await ana.book(maya, at('20 10:00'));
  const token = await links.tokenFor(ana.email);
  expect(
    await links.visitor.ok('previewSignInLink', {body: {token}}),
  ).toMatchObject({questionsFor: 'patient'});
  for (const more of [
    {},
    {role: 'patient', displayName: 'Ana'},
    {startAfresh: true},
  ])
    expect((await links.spend(token, more)).status).toBe(400);

  world.ctx.config.rateLimit = true;
  onTestFinished(() => void (world.ctx.config.rateLimit = false));
  const right = {contactName: 'maya okafor', birthYear: 1980};
  for (const wrong of [
    {birthYear: 1981},
    {birthYear: undefined},
    {contactName: 'Ana Silva'},
    {contactName: 'Maya Maya'},
    {contactName: 'Tom Reyes Maya Okafor'},
  ])
    expect(
      await links.spend(token, {answers: {...right, ...wrong}}),
    ).toMatchObject(refusal(403, 'forbidden'));
  expect(await links.spend(token, {answers: right})).toMatchObject(
    refusal(409, 'limit_reached'),
  );
  await ana.appointment(visit);

  world.clock.advance(30 * DAY_MS);
  const {body} = await links.spend(await links.tokenFor(ana.email), {
    answers: right,
  });
  expect(body).toMatchObject({password: 'dropped', user: {id: ana.id}});
  expect((await links.signIn(ana.email)).id).toBe(ana.id);
});

test('a specialist names a patient who was treated or booked first, not one who booked just now', async ({
  links,
  people,
  world,
}) => {
  const [maya, noor] = [await people.specialist(), await people.specialist()];
  const ana = await people.patient();
  const tom = await people.patient({name: 'Tom Reyes'});
  const stranger = await people.patient({name: 'Eve Moss'});
  await ana.bookAndPay(noor, at('20 09:00'));
  await ana.bookAndPay(maya, at('20 10:00'));
  world.clock.advance(MINUTE_MS);
  const treated = await tom.bookAndPay(maya, at('11 10:00'));
  await stranger.bookAndPay(maya, at('12 10:00'));
  world.clock.advance(Date.parse(treated.end) - world.clock.now().getTime());
  await maya.change(treated, {status: 'completed'});

  const answer = async ({email}, contactName: string) =>
    (await links.spend(await links.tokenFor(email), {answers: {contactName}}))
      .status;
  expect(await answer(maya, 'Eve Moss')).toBe(403);
  expect(await answer(maya, 'Tom Reyes')).toBe(200);
  expect(await answer(noor, 'Ana Silva')).toBe(200);
});

test("an address's owner can start afresh, which shuts out whoever used it and shows nothing of theirs", async ({
  links,
  people,
  world,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const visit = await ana.bookAndPay(maya, at('20 10:00'));
  async function startAfresh({email, id}) {
    const owner = new Client(world.url);
    const newcomer = {startAfresh: true, role: 'patient', displayName: 'Owner'};
    const token = await links.tokenFor(email);
    owner.session = (await links.spend(token, newcomer)).body;
    expect(owner.session.user).toMatchObject({email, displayName: 'Owner'});
    expect(owner.id).not.toBe(id);
    expect((await owner.ok('listAppointments')).items).toEqual([]);
    expect(await login(links.visitor, email, PASSWORD)).toMatchObject(DEAD);
  }

  await startAfresh(ana);
  expect((await ana.call('getMe')).status).toBe(401);
  expect((await maya.appointment(visit)).status).toBe('confirmed');
  await startAfresh(maya);
  const tom = await people.patient();
  expect(await tom.tryToBook(maya, at('21 10:00'))).toMatchObject(
    refusal(409, 'not_bookable'),
  );
  await world.runDueWork();
  expect(links.mails, 'the two links alone').toHaveLength(2);
  expect(await world.query('select from mail_outbox')).toEqual([]);
});

test('a new password needs the current one or a fresh link, and ends the other sessions', async ({
  links,
  people,
  world,
}) => {
  const ana = await people.patient();
  const set = (client, currentPassword?: string) =>
    client.call('setPassword', {
      body: {currentPassword, password: NEW_PASSWORD},
    });
  const needsCurrent = refusal(400, 'invalid_input', {
    fields: {currentPassword: expect.any(String)},
  });
  const tablet = Object.assign(new Client(ana.url), {
    session: await ana.signIn(),
  });
  expect(await set(ana)).toMatchObject(needsCurrent);
  expect(await set(ana, 'a wrong guess')).toMatchObject(needsCurrent);
  expect((await set(ana, PASSWORD)).status).toBe(204);
  expect((await tablet.call('getMe')).status).toBe(401);
  await ana.ok('getMe');

  const stale = await links.signIn(ana.email);
  world.clock.advance(30 * MINUTE_MS);
  expect(await set(stale)).toMatchObject(refusal(403, 'forbidden'));
  const fresh = await links.signIn(ana.email);
  expect((await set(fresh)).status).toBe(204);
  expect(await set(fresh)).toMatchObject(needsCurrent);
});
