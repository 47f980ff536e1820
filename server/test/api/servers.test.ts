import fs from 'node:fs/promises';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {endpoints} from '@physio/contract';
import {expect, inject, onTestFinished} from 'vitest';
import {DEMO_EMAILS, DEMO_PASSWORD, seedDemo} from '../../src/demo/seed';
import {Client} from '../support/client';
import {queryAt} from '../support/postgres';
import {at, databaseEnv, test} from '../support/useWorld';
import {newDataDir} from '../support/folders';
import {World} from '../support/world';

async function bookablePair({people}) {
  const maya = await people.specialist({subscribed: false});
  await people.judge(maya, {subscription: 'active'});
  return [maya, await people.patient()];
}

test('production takes no test cards or local receipts, and keeps its data from the demo', async () => {
  const database = await databaseEnv();
  const env = {...database, DATA_DIR: await newDataDir(database)};
  let world = await World.start({env, mode: 'production'});
  onTestFinished(() => world.stop());
  const [maya, ana] = await bookablePair(world);
  expect(await ana.ok('getFeatures')).toEqual({
    payments: 'at_visit',
    subscriptions: 'by_admin',
    signInLinks: false,
    contact: null,
  });
  expect(
    (await maya.call('subscribe', {body: {receipt: 'local'}})).status,
  ).toBe(400);
  const visit = await ana.book(maya, at('11 10:00'));
  expect((await ana.pay(visit)).status).toBe(409);
  expect((await maya.change(visit, {status: 'confirmed'})).body).toMatchObject({
    status: 'confirmed',
    paymentMethod: 'at_visit',
    paymentStatus: 'none',
  });
  await world.stop({keepData: true});
  expect(world.ctx.publicUrl(), 'for mail that a shutdown finishes').toBe(
    world.url,
  );

  await expect(World.start({env, mode: 'demo'})).rejects.toThrow(
    'holds production data',
  );
  const PAYMENT_GATEWAY = path.join(env.DATA_DIR, 'gateway.mjs');
  await fs.writeFile(
    PAYMENT_GATEWAY,
    `const answer = async ({token}) => ({status: token === 'own' ? 'succeeded' : 'declined', reference: 'r'});
    export default {charge: answer, refund: answer, lookUp: async () => null};`,
  );
  world = await World.start({
    env: {...env, PAYMENT_GATEWAY},
    mode: 'production',
  });
  ana.url = world.url;
  const hold = await ana.book(maya, at('12 10:00'));
  expect((await ana.pay(hold, 'test_ok')).status).toBe(402);
  expect((await ana.pay(hold, 'own')).body.paymentStatus).toBe('paid');
});

test('a shutdown finishes a payment whose client has left', async () => {
  const database = await databaseEnv();
  const env = {...database, DATA_DIR: await newDataDir(database)};
  let world = await World.start({env});
  onTestFinished(() => world.stop());
  const [maya, ana] = await bookablePair(world);
  const hold = await ana.book(maya, at('11 10:00'));
  const {gateway} = world.ctx;
  let stopped;
  world.ctx.gateway = {
    ...gateway,
    async charge(request) {
      stopped = world.stop({keepData: true});
      await setTimeout(300);
      return gateway.charge(request);
    },
  };
  await expect(ana.pay(hold)).rejects.toThrow('fetch failed');
  await stopped;

  world = await World.start({env});
  ana.url = world.url;
  expect((await ana.appointment(hold)).paymentStatus).toBe('paid');
});

test('the demo is seeded once, with specialists who can be booked', async ({
  world,
}) => {
  await world.query(`delete from settings where name = 'demo_seeded_at'`);
  await seedDemo(world.ctx);
  await seedDemo(world.ctx);
  const patient = new Client(world.url);
  patient.session = await patient.ok('login', {
    body: {email: DEMO_EMAILS.patient, password: DEMO_PASSWORD},
  });
  const {items} = await patient.ok('searchSpecialists', {query: {limit: 100}});
  expect(items).toHaveLength(30);
  expect(new Set(items.map(item => item.specialty)).size).toBe(8);
  expect(items.filter(item => !item.earliestSlot)).toEqual([]);
});

test.runIf(process.env.TEST_DATABASE === 'postgres')(
  'a database that is not in UTF-8 stops the start',
  async () => {
    const url = inject('postgresUrl');
    await queryAt(
      url,
      "create database latin encoding 'LATIN1' template template0",
    );
    const env = {DATABASE_URL: url.replace(/postgres$/, 'latin')};
    await expect(World.start({env})).rejects.toThrow('a database in LATIN1');
  },
);

test('OpenAPI describes every endpoint of the contract', async ({world}) => {
  const {paths} = await (await fetch(`${world.url}/openapi.json`)).json();
  const described = Object.values(paths)
    .flatMap(Object.values)
    .map(call => call.operationId);
  expect(described.sort()).toEqual(Object.keys(endpoints).sort());
  expect(
    paths['/appointments'].post.requestBody.content['application/json'].schema
      .required,
  ).toContain('start');
  for (const call of Object.values(paths).flatMap(Object.values)) {
    const {status = 200} = endpoints[call.operationId];
    expect(call.responses, call.operationId).toHaveProperty(`${status}`);
  }
  expect(
    paths['/media'].post.requestBody.content['multipart/form-data'].schema
      .required,
  ).toEqual(['file']);
});
