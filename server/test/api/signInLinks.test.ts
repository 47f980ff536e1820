import {HOUR_MS, MINUTE_MS, tokenInLink} from '@physio/contract';
import {expect} from 'vitest';
import {Client} from '../support/client';
import {limitRates, mailbox} from '../support/mailbox';
import {PASSWORD} from '../support/people';
import {listenAs} from '../support/sockets';
import {at, test as base, refusal} from '../support/useWorld';

const DEAD = refusal(401, 'wrong_credentials');
const NEW_PASSWORD = 'a brand new password';

const test = base.extend({
  links: ({world}, provide) => mailbox(world).then(provide),
});

test('a link is stored hashed, survives being fetched, and works once within 15 minutes', async ({
  links,
  people,
  world,
}) => {
  const {email, id} = await people.patient();
  const token = await links.tokenFor(email);
  const [mail] = links.office.mails;
  expect(mail).toMatchObject({to: email, html: false});
  expect(mail.text).toContain(`${world.url}/app/#token=${token}`);
  const stored = await world.query('select * from sign_in_links');
  expect(JSON.stringify(stored)).not.toContain(token);

  await fetch(/http\S+/.exec(mail.text)[0]);
  expect(await links.visitor.ok('previewSignInLink', {body: {token}})).toEqual({
    email,
    isNew: false,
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
  for (const email of addresses) {
    const {status, body} = await links.ask(email);
    expect([status, body.length]).toEqual([204, 0]);
  }
  expect(links.office.calls).toBe(0);
  await world.runDueWork();
  const {mails} = links.office;
  expect(mails.map(mail => mail.to)).toEqual(addresses.slice(1));

  const [anas, nobodys] = mails.map(({text}) => tokenInLink(text));
  await world.query(`
    update users set email = 'nobody@example.test' where role = 'admin'`);
  expect(await links.spend(nobodys)).toMatchObject(DEAD);
  await world.query(`
    update users set deleted_at = created_at where role = 'patient'`);
  expect(await links.spend(anas)).toMatchObject(DEAD);
  expect(await links.login(ana.email, PASSWORD)).toMatchObject(DEAD);

  world.ctx.sendMail = null;
  expect((await links.ask(ana.email)).status).toBe(409);
});

test('link requests are limited for each address, registered or not', async ({
  links,
  world,
}) => {
  limitRates(world);
  const statuses = [];
  for (let count = 0; count < 6; count++)
    statuses.push(
      (
        await links.ask(
          count % 2 ? 'tom@bücherei.test' : 'tom@xn--bcherei-n2a.test',
        )
      ).status,
    );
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
    await people.patient({confirmed: false}),
    await people.patient(),
  ];
  const {email} = squatter;
  const [dropped, spared] = [
    await listenAs(squatter),
    await listenAs(bystander),
  ];
  const token = await links.tokenFor(email);
  const [racing, {body: session}] = await Promise.all([
    links.login(email, PASSWORD),
    links.spend(token),
  ]);
  expect(session.password).toBe('dropped');
  await expect.poll(() => dropped.socket.connected).toBe(false);
  expect((await squatter.call('getMe')).status).toBe(401);
  squatter.session = racing.body;
  expect((await squatter.send('getMe')).status).toBe(401);
  expect(await links.login(email, PASSWORD)).toMatchObject(DEAD);

  const owner = Object.assign(new Client(squatter.url), {session});
  await owner.ok('setPassword', {body: {password: NEW_PASSWORD}});
  expect((await links.signIn(email)).session.password).toBe('kept');
  await owner.ok('getMe');
  expect((await links.login(email, NEW_PASSWORD)).status).toBe(200);
  await spared.watch();
});

test('a link never opens an unconfirmed account with visits or a verified profile', async ({
  links,
  people,
}) => {
  const maya = await people.specialist({confirmed: false});
  const ana = await people.patient({confirmed: false});
  const code = await links.codeFor(ana.email);
  const refused = refusal(403, 'forbidden', {
    message: expect.stringContaining('ask admin@demo.test'),
  });
  expect(await links.spend(await links.tokenFor(maya.email))).toMatchObject(
    refused,
  );

  const token = await links.tokenFor(ana.email);
  const visit = await ana.bookAndPay(maya, at('20 10:00'));
  expect(
    await links.visitor.call('previewSignInLink', {body: {token}}),
  ).toMatchObject(refused);
  for (const more of [
    {answers: {contactName: 'Maya Okafor', birthYear: 1980}},
    {startAfresh: true, role: 'patient', displayName: 'Owner'},
  ])
    expect(await links.spend(token, more)).toMatchObject(refused);
  await people.judge(maya, {status: 'pending'});
  expect(await links.spend(await links.tokenFor(maya.email))).toMatchObject(
    refused,
  );
  expect((await ana.appointment(visit)).status).toBe('confirmed');

  await ana.ok('confirmEmail', {body: {code}});
  expect((await links.enter(token)).id).toBe(ana.id);
});

test('a link that meets a 451 is mailed later with its whole life, but not after an hour', async ({
  links,
  people,
  world,
}) => {
  const [ana, tom] = [await people.patient(), await people.patient()];
  links.office.refusal = '451 4.7.1 Try again later';
  await links.ask(tom.email);
  world.clock.advance(HOUR_MS - 10 * MINUTE_MS);
  await links.ask(ana.email);
  await links.ask(ana.email);
  await world.runDueWork();
  await world.runDueWork();
  expect(links.office).toMatchObject({calls: 2, mails: []});

  links.office.refusal = '';
  world.clock.advance(10 * MINUTE_MS);
  await world.runDueWork();
  expect(links.office.mails).toMatchObject([{to: ana.email}]);
  world.clock.advance(14 * MINUTE_MS);
  const token = tokenInLink(links.office.mails[0].text);
  expect((await links.enter(token)).id).toBe(ana.id);
});

test('a new password needs the current one or a fresh link, and ends the other sessions', async ({
  links,
  people,
  world,
}) => {
  const ana = await people.patient({confirmed: false});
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
