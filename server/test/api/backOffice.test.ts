import {expect} from 'vitest';
import {completedVisit} from '../support/linkedPair';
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

test('a verification approves only the specialty and NPI that the admin saw', async ({
  people,
}) => {
  const admin = await people.admin();
  const maya = await people.specialist({verified: false});
  const verify = seen =>
    admin.call('judgeSpecialist', {
      params: {id: maya.id},
      body: {status: 'verified', seen},
    });
  const seen = {specialty: 'osteopath', npi: '1234567893'};
  await maya.ok('putMyProfile', {body: {...PROFILE, ...seen}});

  for (const stale of [{specialty: PROFILE.specialty}, {npi: null}])
    expect(await verify({...seen, ...stale})).toMatchObject(
      refusal(409, 'action_not_allowed'),
    );
  expect((await maya.ok('getMyProfile')).status).toBe('pending');
  expect((await admin.ok('listAdminActions')).items).toEqual([]);
  expect((await verify(seen)).body.status).toBe('verified');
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
