import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {uploadPicture} from '../support/files';
import {PROFILE, SURVEY} from '../support/people';
import {at, refusal, test} from '../support/useWorld';

// What other programs send and expect, where the app happens not to.

const naming = (field: string) =>
  refusal(400, 'invalid_input', {fields: {[field]: expect.any(String)}});

test('records name themselves and their owners', async ({people}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const id = expect.any(String);
  const visit = await ana.bookAndPay(maya, at('11 10:00'));
  expect(visit.survey).toMatchObject({id, appointmentId: visit.id});

  const owned = {id, specialistId: maya.id};
  const {rules} = await maya.ok('getAvailability');
  const saved = await maya.ok('putAvailability', {body: {rules}});
  expect(saved.rules[0]).toMatchObject(owned);
  const dates = {startDate: '2027-01-18', endDate: '2027-01-18'};
  expect(await maya.ok('addTimeOff', {body: dates})).toMatchObject(owned);

  const [exercise] = (await maya.ok('listExercises')).items;
  const items = [{exerciseId: exercise.id, sets: 1, reps: 5, restSec: 0}];
  const plan = await maya.ok('createPlan', {
    body: {patientId: ana.id, title: 'Knee', ...dates, weekdays: [1], items},
  });
  expect(plan.items[0].planId).toBe(plan.id);
  expect((await ana.ok('listNotifications')).items[0].userId).toBe(ana.id);
});

test('a profile may leave out its address and city, but not clear them for visits in person', async ({
  people,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const {address, city, ...body} = PROFILE;
  expect(await maya.ok('putMyProfile', {body})).toMatchObject({address, city});
  expect(
    await maya.call('putMyProfile', {body: {...body, address: ' '}}),
  ).toMatchObject(naming('address'));

  const noor = await people.specialist({
    profile: {address: undefined, city: undefined},
  });
  expect(await ana.book(noor, at('11 10:00'))).toMatchObject({
    mode: 'in_person',
    address: null,
  });
});

test('a photo given by its URL is refused rather than dropped', async ({
  people,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const {url} = await uploadPicture(ana);
  expect(
    await ana.tryToBook(maya, at('11 10:00'), {
      survey: {...SURVEY, photoUrls: [url]},
    }),
  ).toMatchObject(naming('survey.photoUrls'));
  await ana.bookAndPay(maya, at('11 10:00'), {
    survey: {...SURVEY, photoUrls: []},
  });

  const [{id}] = (await ana.ok('listThreads')).items;
  const body = {clientId: randomUUID(), text: 'My knee', imageUrl: url};
  expect(await ana.call('sendMessage', {params: {id}, body})).toMatchObject(
    naming('imageUrl'),
  );
});

test('a repeated booking may spell its start another way', async ({people}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const repeat = {clientId: randomUUID()};
  const {id} = await ana.book(maya, at('11 10:00'), repeat);
  for (const start of [
    '2027-01-11T10:00Z',
    '2027-01-11T11:00+01:00',
    '2027-01-11T10:00:00.000000Z',
  ]) {
    expect((await ana.book(maya, start, repeat)).id).toBe(id);
  }
  for (const start of ['2027-01-11T10:00', '2027-02-30T10:00Z', 'soon']) {
    expect(await ana.tryToBook(maya, start)).toMatchObject(naming('start'));
  }
});

test('a JSON content type needs no body, and any other is refused by name', async ({
  world,
  people,
}) => {
  const maya = await people.specialist();
  const send = (method: string, path: string, type: string, body?: string) =>
    fetch(world.url + path, {
      method,
      body,
      headers: {
        authorization: `Bearer ${maya.session.accessToken}`,
        'content-type': type,
      },
    });
  const body = {start: at('11 10:00'), end: at('11 11:00')};
  const asText = await send(
    'POST',
    '/me/blocks',
    'text/plain',
    JSON.stringify(body),
  );
  expect(asText.status).toBe(415);
  expect((await asText.json()).message).toContain('application/json');
  expect((await send('POST', '/me/blocks', 'application/json')).status).toBe(
    400,
  );

  const {id} = await maya.ok('addBlock', {body});
  const removal = await send('DELETE', `/me/blocks/${id}`, 'application/json');
  expect(removal.status).toBe(204);
});
