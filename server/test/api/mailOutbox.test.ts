import {DAY_MS} from '@physio/contract';
import {expect, onTestFinished, vi} from 'vitest';
import {
  CLAIM_MS,
  claimMail,
  FIRST_MAIL_RETRY_MS,
  sendDueMail,
} from '../../src/notifications/mailOutbox';
import {postOffice} from '../support/postOffice';
import {at, test} from '../support/useWorld';

const waiting = world => world.query('select from mail_outbox');

test('the other party is mailed in their own zone, once, with no health details, and with a name only at a confirmed address', async ({
  people,
  world,
}) => {
  const office = await postOffice(world);
  const maya = await people.specialist({service: {priceMinor: 0}});
  const ana = await people.patient({
    name: '<b>Ana</b>',
    timeZone: 'America/New_York',
    confirmed: false,
  });
  const visit = await ana.book(maya, at('11 10:00'));
  await maya.change(visit, {status: 'confirmed'});
  await maya.change(visit, {start: at('11 15:00')});
  await ana.change(visit, {status: 'cancelled'});
  expect(office.calls, 'no request waits for mail').toBe(0);
  await Promise.all([1, 2, 3].map(() => world.runDueWork()));

  const mail = Object.fromEntries(office.mails.map(it => [it.subject, it]));
  expect(office.mails, "five, and Ana's code").toHaveLength(6);
  const cancellations = office.mails.filter(
    ({subject}) => subject === 'Your appointment is cancelled',
  );
  expect(cancellations.map(({to}) => to).sort()).toEqual(
    [ana.email, maya.email].sort(),
  );
  expect(mail).toMatchObject({
    'New appointment request': {to: maya.email, html: false},
    'Your appointment is confirmed': {to: ana.email},
    'Your appointment has moved': {to: ana.email},
  });
  expect(mail['New appointment request'].text).toMatch(/^<b>Ana<\/b>.*10:00/);
  expect(mail['Your appointment has moved'].text).toMatch(
    /^A specialist.*11 January 2027 at 10:00.*at 05:00.*America\/New_York/s,
  );
  expect(JSON.stringify(office.mails)).not.toMatch(
    /knee|stairs|follow-up|okafor/i,
  );
});

test('mail outlasts an outage and a crash, and never arrives out of date', async ({
  people,
  world,
}) => {
  const office = await postOffice(world);
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const {ctx, clock} = world;
  office.isDown = true;
  const visit = await ana.bookAndPay(maya, at('11 10:00'));
  const callsAfter = async (ms: number) => {
    clock.advance(ms);
    for (let turn = 0; turn < 3; turn++) await sendDueMail(ctx);
    return office.calls;
  };
  expect(await callsAfter(0)).toBe(2);
  expect(await callsAfter(FIRST_MAIL_RETRY_MS)).toBe(4);
  expect(await callsAfter(FIRST_MAIL_RETRY_MS)).toBe(4);

  await maya.change(visit, {status: 'cancelled'});
  // A process claims the cancellation and dies.
  await claimMail(ctx.db, clock.now());
  office.isDown = false;
  await callsAfter(FIRST_MAIL_RETRY_MS);
  await callsAfter(CLAIM_MS);
  expect(office.mails).toMatchObject([
    {to: maya.email, subject: 'New appointment'},
    {to: ana.email, subject: 'Your appointment is cancelled'},
  ]);
  expect(await waiting(world)).toEqual([]);
});

test('a retried mail keeps the visits of a course that have no newer news', async ({
  people,
  world,
}) => {
  const office = await postOffice(world);
  const maya = await people.specialist({service: {priceMinor: 0}});
  const ana = await people.patient();
  const {body: course} = await ana.bookCourse(
    maya,
    ['11', '13', '15', '18', '20'].map(day => at(`${day} 10:00`)),
  );
  await world.runDueWork();
  const mailsAfterOutage = async (act: () => Promise<unknown>) => {
    office.isDown = true;
    await world.runDueWork();
    await act();
    Object.assign(office, {isDown: false, mails: []});
    world.clock.advance(FIRST_MAIL_RETRY_MS);
    await world.runDueWork();
    return office.mails.map(({text}) => text.split('\n')[0]);
  };
  const cancelUntil = (endDate: string) => () =>
    maya.ok('addTimeOff', {
      body: {
        startDate: '2027-01-11',
        endDate,
        overVisits: 'cancel',
        cancelVisitIds: course.appointments.map(({id}) => id),
      },
    });

  await maya.change(course.appointments[0], {status: 'confirmed'});
  expect
    .soft(await mailsAfterOutage(cancelUntil('2027-01-11')))
    .toEqual([
      expect.stringMatching(/11 January.* is cancelled/),
      expect.stringMatching(/course of 4 .* 13 January.* is confirmed/),
    ]);
  await maya.change(course.appointments[2], {start: at('15 11:00')});
  expect(
    await mailsAfterOutage(cancelUntil('2027-01-15')),
    'a move does not follow the cancellation of several dates',
  ).toEqual([expect.stringMatching(/^These 2 appointments/)]);
});

test('no mail waits for an unknown address, a user who said no, or a server without mail', async ({
  people,
  world,
}) => {
  const office = await postOffice(world);
  const [maya, ana] = [await people.specialist(), await people.patient()];
  office.unknown = maya.email;
  await ana.bookAndPay(maya, at('11 10:00'));
  expect(
    await ana.ok('updateNotificationSettings', {body: {email: false}}),
  ).toMatchObject({email: false, visitReminders: true, sendsMail: true});
  await ana.bookAndPay(maya, at('11 11:00'));
  await world.runDueWork();
  expect(office).toMatchObject({calls: 2, mails: []});

  world.ctx.sendMail = null;
  await ana.bookAndPay(maya, at('11 12:00'));
  expect(await waiting(world)).toEqual([]);
  expect((await maya.ok('getNotificationSettings')).sendsMail).toBe(false);
});

test.for([
  ['554 5.7.1 Relay access denied', 'error', 2],
  ['550 relay not permitted', 'error', 2],
  ['550 5.1.8 Sender address rejected', 'error', 2],
  ['452 4.2.2 Mailbox full', 'warn', 2],
  ['550 5.1.1 User unknown', 'warn', 0],
  ['556 5.1.10 Domain has null MX', 'warn', 0],
] as const)(
  '"%s" at RCPT TO is logged at level %s, and %i mails arrive once it is put right',
  async ([reply, level, arriving], {people, world}) => {
    const office = await postOffice(world);
    const log = vi.spyOn(world.ctx.log, level).mockReturnValue();
    onTestFinished(() => log.mockRestore());
    const [maya, ana] = [await people.specialist(), await people.patient()];
    office.refusal = `${reply} <${ana.email}>`;
    await ana.bookAndPay(maya, at('11 10:00'));
    for (const _mail of [1, 2]) await sendDueMail(world.ctx);
    expect(log).toHaveBeenCalledTimes(2);
    expect(JSON.stringify(log.mock.calls)).not.toContain(ana.email);

    office.refusal = '';
    world.clock.advance(DAY_MS);
    await world.runDueWork();
    expect(office.mails).toHaveLength(arriving);
  },
);
