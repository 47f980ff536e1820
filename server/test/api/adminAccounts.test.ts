import {HOUR_MS, tokenInLink} from '@physio/contract';
import {expect} from 'vitest';
import {mailbox} from '../support/mailbox';
import {PASSWORD, Patient} from '../support/people';
import {at, test as base, refusal} from '../support/useWorld';

const NEW_PASSWORD = 'a brand new password';

const test = base.extend({
  mail: ({world}, provide) => mailbox(world).then(provide),
  async office({people}, provide) {
    const admin = await people.admin();
    await provide({
      admin,
      find: async (search?: string) =>
        (await admin.ok('listAccounts', {query: {search}})).items,
      setEmail: ({id}, email: string | null, more = {}) =>
        admin.call('setAccountEmail', {params: {id}, body: {email, ...more}}),
      issue: async ({id}) =>
        tokenInLink((await admin.ok('issueSignInLink', {params: {id}})).url),
      record: async () =>
        (await admin.ok('listAdminActions')).items.filter(it => it.accountId),
    });
  },
});

const eventsOf = async person =>
  (await person.ok('listNotifications')).items
    .filter(entry => entry.kind === 'account')
    .map(entry => entry.event);

test('an admin looks accounts up, and can touch neither an admin nor a deleted one', async ({
  people,
  office,
}) => {
  const zoe = await people.patient({name: 'Zoë Müller', confirmed: false});
  await zoe.bookAndPay(await people.specialist(), at('11 10:00'));
  expect(await office.find()).toEqual([]);
  for (const search of [' zoe MULL ', zoe.email])
    expect(await office.find(search)).toMatchObject([
      {id: zoe.id, birthYear: 1980, emailConfirmed: false, comingVisits: 1},
    ]);
  expect(await office.find(office.admin.email)).toEqual([]);

  await office.setEmail(zoe, 'zoe@example.test');
  await office.issue(zoe);
  await zoe.ok('deleteAccount', {body: {currentPassword: PASSWORD}});
  expect(await office.find()).toEqual([]);
  expect(JSON.stringify(await office.record())).not.toMatch(
    new RegExp(`zoe@|${zoe.email}|Müller`),
  );
  for (const target of [zoe, office.admin]) {
    expect((await office.setEmail(target, 'x@example.test')).status).toBe(404);
    await expect(office.issue(target)).rejects.toThrow('404');
  }
});

test('with no mail, an issued link replaces a forgotten password once, and confirms no address', async ({
  world,
  people,
  mail,
  office,
}) => {
  world.ctx.sendMail = null;
  const ana = await people.patient({confirmed: false});
  const visit = await ana.bookAndPay(await people.specialist(), at('11 10:00'));
  const late = await office.issue(ana);
  world.clock.advance(HOUR_MS);
  expect((await mail.spend(late)).status).toBe(401);
  const [replaced, token] = [await office.issue(ana), await office.issue(ana)];
  expect((await mail.spend(replaced)).status).toBe(401);

  const owner = await mail.enter(token);
  expect(owner.session).toMatchObject({
    password: 'kept',
    user: {id: ana.id, emailConfirmed: false},
  });
  expect((await mail.spend(token)).status).toBe(401);
  await owner.ok('setPassword', {body: {password: NEW_PASSWORD}});
  await owner.ok('getAppointment', {params: {id: visit.id}});
  expect((await mail.login(ana.email, NEW_PASSWORD)).status).toBe(200);
  expect(await eventsOf(owner)).toEqual(Array(3).fill('link_issued'));
  expect(await office.record()).toMatchObject(
    Array(3).fill({
      kind: 'link_issued',
      adminEmail: office.admin.email,
      accountName: 'Ana Silva',
    }),
  );
});

test('the owner hears of a link even with e-mail switched off, and ends it with a new password', async ({
  people,
  mail,
  office,
}) => {
  const ana = await people.patient();
  await ana.ok('updateNotificationSettings', {body: {email: false}});
  const token = await office.issue(ana);
  const [notice] = await mail.mailsTo(ana.email);
  expect(notice.subject).toMatch(/link was issued/);
  expect(notice.text).toContain('ask admin@demo.test');
  expect(notice.text).not.toContain(token);
  await ana.ok('setPassword', {
    body: {currentPassword: PASSWORD, password: NEW_PASSWORD},
  });
  expect((await mail.spend(token)).status).toBe(401);
});

test('a corrected address is recorded once, told to both mailboxes, and still to be confirmed', async ({
  people,
  mail,
  office,
}) => {
  const [ana, tom] = [await people.patient(), await people.patient()];
  const email = 'ana@example.test';
  expect(await office.setEmail(ana, tom.email)).toMatchObject(
    refusal(409, 'email_taken'),
  );
  const seen = {seenEmail: ana.email};
  const taps = await Promise.all(
    [1, 2].map(() => office.setEmail(ana, ' Ana@Example.test', seen)),
  );
  for (const {body} of taps)
    expect(body).toMatchObject({email, emailConfirmed: false});
  expect(await office.setEmail(ana, null, seen)).toMatchObject(
    refusal(409, 'action_not_allowed'),
  );

  expect((await mail.login(email, PASSWORD)).body.user).toMatchObject({
    id: ana.id,
    needsCode: true,
  });
  expect(await office.record()).toMatchObject([
    {kind: 'email_corrected', formerEmail: ana.email, email},
  ]);
  expect(await eventsOf(ana)).toEqual(['email_corrected']);
  expect(await mail.mailsTo(ana.email)).toMatchObject([
    {subject: expect.stringMatching(/taken off/)},
  ]);
  expect(await mail.mailsTo(email)).toMatchObject([
    {subject: expect.stringMatching(/now your/)},
  ]);
  expect(mail.office.mails.map(it => it.text).join()).not.toMatch(
    /Ana|Silva|example/,
  );
});

test('a freed address goes to its reader, while the account keeps its visits and can have another', async ({
  world,
  people,
  mail,
  office,
}) => {
  const ana = await people.patient({confirmed: false});
  const visit = await ana.bookAndPay(await people.specialist(), at('11 10:00'));
  await office.setEmail(ana, null);

  const reader = Object.assign(new Patient(world.url), {email: ana.email});
  await reader.register('patient', 'Anna Silver');
  expect((await reader.ok('listAppointments')).items).toEqual([]);
  expect(await office.find()).toMatchObject([
    {id: ana.id, email: null, comingVisits: 1},
  ]);
  expect(await office.record()).toMatchObject([
    {kind: 'email_freed', formerEmail: ana.email, email: null},
  ]);
  expect(await eventsOf(ana)).toEqual(['email_freed']);
  expect(
    (await ana.change(visit, {status: 'cancelled'})).body.paymentStatus,
  ).toBe('refunded');

  const email = 'ana@example.test';
  await ana.ok('changeEmail', {body: {email, currentPassword: PASSWORD}});
  expect((await mail.login(email, PASSWORD)).body.user.id).toBe(ana.id);
});

test('a specialist with no address can be neither booked nor verified', async ({
  people,
  office,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const waiting = async () =>
    (await office.admin.ok('listDossiers', {query: {status: 'pending'}})).items;
  await office.setEmail(maya, null);
  expect(await ana.tryToBook(maya, at('11 10:00'))).toMatchObject(
    refusal(409, 'not_bookable'),
  );
  expect(await waiting()).toEqual([]);
  await expect(people.judge(maya, {status: 'verified'})).rejects.toThrow(
    /address first/,
  );

  await office.setEmail(maya, maya.email);
  expect(await waiting()).toMatchObject([{id: maya.id, needsCode: true}]);
  await people.judge(maya, {status: 'verified'});
  await ana.book(maya, at('11 10:00'));
});
