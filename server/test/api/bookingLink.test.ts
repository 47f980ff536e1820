import {expect, onTestFinished} from 'vitest';
import {READ_LIMIT} from '../../src/platform/readLimit';
import {Client} from '../support/client';
import {uploadPicture} from '../support/files';
import {completedVisit} from '../support/linkedPair';
import {PROFILE} from '../support/people';
import {at, test} from '../support/useWorld';

test('a booking link lasts, and shows a visitor the offer but no patient', async ({
  world,
  people,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const photoId = (await uploadPicture(maya)).id;
  await maya.ok('putMyProfile', {body: {...PROFILE, photoId}});
  const visit = await completedVisit(world, ana, maya);
  await ana.ok('createReview', {
    body: {appointmentId: visit.id, stars: 4, text: 'Kind.'},
  });
  const coming = await ana.bookAndPay(maya, at('11 09:00'));

  const visitor = new Client(world.url);
  const params = {id: maya.id};
  const profile = await visitor.ok('getSpecialist', {params});
  const code = profile.bookingUrl.split('/').at(-1);
  expect(profile.bookingUrl).toBe(`${world.url}/app/b/${code}`);
  expect(code).toMatch(/^[2-9a-k]{10}$/);
  const query = {serviceId: maya.service.id};
  const reads = {
    openBookingLink: {params: {code: code.toUpperCase()}},
    getSpecialist: {params},
    listReviews: {params},
    getSlots: {params, query},
    downloadMedia: {params: {id: profile.photoUrl.split('/').at(-1)}},
  };
  const readAll = () =>
    Promise.all(
      Object.entries(reads).map(([name, parts]) =>
        visitor.call(name as never, parts),
      ),
    );
  const statuses = async () => (await readAll()).map(reply => reply.status);

  const [linked, , reviews, slots, photo] = (await readAll()).map(
    reply => reply.body,
  );
  expect(linked).toEqual({specialist: profile, times: {...slots, ...query}});
  expect(profile).toMatchObject({
    isReturning: false,
    services: [{priceMinor: 4800}],
  });
  expect(reviews.items).toMatchObject([
    {author: null, stars: 4, text: 'Kind.'},
  ]);
  expect((await ana.ok('listReviews', {params})).items[0].author).toBe('Ana');
  expect(slots.slots).toEqual(await (await people.patient()).slots(maya));
  expect(slots.slots).toContain(at('11 10:00'));
  expect(slots.slots).not.toContain(at('11 09:00'));
  expect(Buffer.isBuffer(photo)).toBe(true);
  for (const own of [{patientId: ana.id}, {movingId: coming.id}])
    expect(
      (await visitor.call('getSlots', {params, query: {...query, ...own}}))
        .status,
    ).toBe(401);

  // A token that has run out must be renewed, or its owner's own visits would be offered as free.
  const refused = await fetch(`${world.url}/specialists/${maya.id}`, {
    headers: {authorization: 'Bearer spent'},
  });
  expect(refused.status).toBe(401);

  await maya.ok('updateMe', {body: {displayName: 'Maya Whitlock'}});
  expect(await statuses()).toEqual([404, 404, 404, 404, 401]);
  expect((await maya.ok('getSpecialist', {params})).bookingUrl).toBeNull();
  await people.judge(maya, {status: 'verified', subscription: 'none'});
  expect(await statuses()).toEqual([404, 404, 404, 404, 401]);
  await people.judge(maya, {subscription: 'active'});
  expect(
    (await visitor.ok('openBookingLink', {params: {code}})).specialist,
  ).toMatchObject({
    displayName: 'Maya Whitlock',
    bookingUrl: profile.bookingUrl,
  });
});

test("visitors share their address's allowance of reads, and those signed in keep their own", async ({
  world,
  people,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  world.ctx.config.rateLimit = true;
  onTestFinished(() => void (world.ctx.config.rateLimit = false));
  const visitor = new Client(world.url);
  const replies = await Promise.all(
    Array.from({length: READ_LIMIT.burst + 100}, (_, index) =>
      visitor.call('openBookingLink', {params: {code: `guess${index}`}}),
    ),
  );
  expect(new Set(replies.map(reply => reply.status))).toEqual(
    new Set([404, 429]),
  );
  await ana.ok('getSpecialist', {params: {id: maya.id}});
});
