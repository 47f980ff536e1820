import {HOUR_MS} from '@physio/contract';
import {expect} from 'vitest';
import {completedVisit} from '../support/linkedPair';
import {mailbox} from '../support/mailbox';
import {PROFILE} from '../support/people';
import {at, refusal, test} from '../support/useWorld';

const names = page => page.items.map(item => item.displayName);

test('dossiers are filtered, searched and paged, oldest first', async ({
  world,
  people,
}) => {
  const admin = await people.admin();
  for (const details of [
    {name: 'Zoë Müller', verified: false, profile: {npi: '1234567893'}},
    {name: 'Tom Reyes', verified: false},
    {name: 'Maya Okafor'},
  ]) {
    await people.specialist(details);
    world.clock.advance(1000);
  }
  const list = query => admin.ok('listDossiers', {query});

  const first = await list({status: 'pending', limit: 1});
  expect(first.items).toMatchObject([
    {displayName: 'Zoë Müller', npi: '1234567893', address: PROFILE.address},
  ]);
  const second = await list({status: 'pending', cursor: first.nextCursor});
  expect(names(second)).toEqual(['Tom Reyes']);
  for (const search of ['zoe MULL', '1234567893', first.items[0].email])
    expect(names(await list({search}))).toEqual(['Zoë Müller']);
  expect(names(await list({search: '%'}))).toEqual([]);
});

test('a verification approves only the name, specialty and NPI that the admin saw', async ({
  people,
}) => {
  const admin = await people.admin();
  const maya = await people.specialist({verified: false});
  const verify = seen =>
    admin.call('judgeSpecialist', {
      params: {id: maya.id},
      body: {status: 'verified', seen},
    });
  const seen = {
    specialty: 'osteopath',
    npi: '1234567893',
    displayName: 'Maya Okafor',
  };
  await maya.ok('putMyProfile', {body: {...PROFILE, ...seen}});

  for (const stale of [
    {specialty: PROFILE.specialty},
    {npi: null},
    {displayName: 'Maya Lind'},
  ])
    expect(await verify({...seen, ...stale})).toMatchObject(
      refusal(409, 'action_not_allowed'),
    );
  expect((await maya.ok('getMyProfile')).status).toBe('pending');
  expect((await admin.ok('listAdminActions')).items).toEqual([]);
  expect((await verify(seen)).body.status).toBe('verified');
});

test('a new name needs a new check, and the admin sees the one that was verified', async ({
  people,
}) => {
  const admin = await people.admin();
  const maya = await people.specialist({name: 'maya okafor'});
  const ana = await people.patient();
  const visit = await ana.bookAndPay(maya, at('11 10:00'));
  async function rename(displayName: string) {
    await maya.ok('updateMe', {body: {displayName}});
    return (await admin.ok('listDossiers')).items[0];
  }
  expect(await rename(' Maya  Okafor')).toMatchObject({
    status: 'verified',
    formerName: null,
  });

  await rename('Eva Nowak');
  expect(await rename('Eva Novak')).toMatchObject({
    status: 'pending',
    formerName: 'Maya Okafor',
  });
  expect((await ana.ok('searchSpecialists')).items).toEqual([]);
  expect(await ana.tryToBook(maya, at('11 11:00'))).toMatchObject(
    refusal(409, 'not_bookable'),
  );
  expect((await ana.appointment(visit)).status).toBe('confirmed');

  await people.judge(maya, {status: 'rejected', reason: 'Not your name'});
  expect(await rename('Maya Lind')).toMatchObject({
    status: 'pending',
    rejectionReason: 'Not your name',
  });
  expect(await people.judge(maya, {status: 'verified'})).toMatchObject({
    formerName: null,
    rejectionReason: null,
    obstacles: [],
  });
});

test('a decision says what still keeps a specialist from being booked', async ({
  people,
}) => {
  const maya = await people.specialist({
    verified: false,
    subscribed: false,
    service: null,
    rules: [],
  });
  expect((await people.judge(maya, {status: 'verified'})).obstacles).toEqual([
    'no_subscription',
    'no_services',
    'no_hours',
  ]);
  await maya.addService();
  expect(
    (await people.judge(maya, {subscription: 'active'})).obstacles,
  ).toEqual(['no_hours']);
});

test('a specialist is told once of each decision, in the inbox and by mail', async ({
  world,
  people,
}) => {
  const mail = await mailbox(world);
  const maya = await people.specialist({verified: false});
  const reason = 'The NPI is <b>Eva Novak</b>’s.\nPlease give your own.';
  for (const judgement of [
    {status: 'rejected', reason},
    {status: 'verified'},
    {subscription: 'past_due'},
    {subscription: 'none'},
    {subscription: 'active'},
    {status: 'pending'},
  ]) {
    await Promise.all([1, 2].map(() => people.judge(maya, judgement)));
    await world.runDueWork();
  }

  expect((await maya.ok('listNotifications')).items.reverse()).toMatchObject([
    {event: 'profile_rejected', reason},
    {event: 'profile_verified', reason: null},
    {event: 'subscription_lapsed'},
    {event: 'subscription_started'},
    {event: 'profile_pending'},
  ]);
  const mails = await mail.mailsTo(maya.email);
  expect(mails.map(it => it.subject)).toEqual([
    'Your profile was not approved',
    'Your profile is verified',
    'Your subscription has lapsed',
    'Your subscription is active',
    'Your profile is being checked again',
  ]);
  expect(mails[0]).toMatchObject({
    text: expect.stringContaining(reason),
    html: false,
  });
  await expect(
    people.judge(maya, {status: 'verified', reason}),
  ).rejects.toThrow(/Only a rejection/);
});

test("a rejection's mail gives no reason to an unconfirmed address, and never follows a verification", async ({
  world,
  people,
}) => {
  const mail = await mailbox(world);
  const maya = await people.specialist({verified: false, confirmed: false});
  const rejection = {status: 'rejected', reason: 'You are not Eva Novak'};
  await people.judge(maya, rejection);
  const {subject, text} = (await mail.mailsTo(maya.email)).at(-1);
  expect(subject).toBe('Your profile was not approved');
  expect(text).not.toContain('Novak');
  expect((await maya.ok('getMyProfile')).rejectionReason).toBe(
    rejection.reason,
  );

  mail.office.mails.length = 0;
  mail.office.isDown = true;
  await people.judge(maya, {...rejection, reason: 'A better reason'});
  await world.runDueWork();
  await people.judge(maya, {status: 'verified'});
  mail.office.isDown = false;
  world.clock.advance(HOUR_MS);
  expect(await mail.mailsTo(maya.email)).toMatchObject([
    {subject: 'Your profile is verified'},
  ]);
});

test('hidden reviews leave the rating, and each real change is recorded once', async ({
  world,
  people,
}) => {
  const admin = await people.admin();
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const review = async (start, stars, text) => {
    const {id} = await completedVisit(world, ana, maya, {}, start);
    return ana.ok('createReview', {body: {appointmentId: id, stars, text}});
  };
  await review('12:00', 5, 'Kind');
  const rude = await review('16:00', 1, 'Rude words');
  const moderate = hidden =>
    admin.ok('moderateReview', {params: {id: rude.id}, body: {hidden}});
  const rating = () => ana.ok('getSpecialist', {params: {id: maya.id}});

  await Promise.all([moderate(true), moderate(true)]);
  expect(await rating()).toMatchObject({ratingAvg: 5, reviewCount: 1});
  expect(
    (await ana.ok('listReviews', {params: {id: maya.id}})).items,
  ).toMatchObject([{text: 'Kind'}]);
  const query = {specialistId: maya.id, state: 'hidden'};
  expect((await admin.ok('listModeratedReviews', {query})).items).toMatchObject(
    [{id: rude.id, author: 'Ana', hidden: true}],
  );
  await moderate(false);
  expect(await rating()).toMatchObject({ratingAvg: 3, reviewCount: 2});

  const visit = await ana.bookAndPay(maya, at('11 10:00'));
  await people.judge(maya, {status: 'verified', subscription: 'past_due'});
  await people.judge(maya, {status: 'rejected'});
  expect((await ana.appointment(visit)).paymentStatus).toBe('refunded');

  const first = await admin.ok('listAdminActions', {query: {limit: 3}});
  const rest = await admin.ok('listAdminActions', {
    query: {cursor: first.nextCursor},
  });
  expect([...first.items, ...rest.items]).toMatchObject([
    {kind: 'status_rejected', adminEmail: admin.email, review: null},
    {kind: 'subscription_past_due', specialistName: 'Maya Okafor'},
    {kind: 'review_restored'},
    {kind: 'review_hidden', review: {stars: 1, text: 'Rude words'}},
    {kind: 'status_verified'},
  ]);
});
