import fs from 'node:fs';
import path from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {restore} from '../../src/operations/restore';
import {readConfig} from '../../src/platform/config';
import {newDataDir} from '../support/folders';
import {Patient, Specialist} from '../support/people';
import {at, databaseEnv, refusal} from '../support/useWorld';
import {World} from '../support/world';

// Release 0.1.0 wrote this backup. facts.json lists each write that it was sent.
const FOLDER = path.join(import.meta.dirname, '../releases/0.1.0-edges');
const facts = JSON.parse(
  fs.readFileSync(path.join(FOLDER, 'facts.json'), 'utf8'),
);

test('after an upgrade from 0.1.0, its writes are known as repeats, its charges can be refunded, and no doubtful price is charged', async () => {
  const database = await databaseEnv();
  const env = {...database, DATA_DIR: await newDataDir(database)};
  await restore(
    readConfig('demo', env, 'dist'),
    path.join(FOLDER, 'backup.tar.gz'),
  );
  const world = await World.start({env});
  onTestFinished(() => world.stop());
  world.clock.set(facts.now);
  await world.runDueWork();

  const people = await Promise.all(
    [
      [Patient, facts.ana],
      [Specialist, facts.maya],
      [Specialist, facts.luz],
    ].map(async ([Role, {email, service}]) => {
      const person = Object.assign(new Role(world.url), {email, service});
      person.session = await person.signIn();
      return person;
    }),
  );
  const [ana, maya, luz] = people;
  const {paid, hold, unclearPaid, unclearHold} = facts.visits;

  const everything = () =>
    world.query(`select (select count(*) from appointment_events) as events, (select count(*) from ledger_entries) as entries,
      (select count(*) from services) as services, (select count(*) from messages) as messages, (select count(*) from blocks) as blocks`);
  const before = await everything();
  for (const {email, name, parts} of facts.writes) {
    const {status, body} = await people
      .find(person => person.email === email)
      .call(name, parts);
    expect(status, `${name}: ${body?.code}`).toBeLessThan(300);
  }
  expect(await everything()).toEqual(before);

  expect((await ana.pay(hold)).body).toMatchObject({
    status: 'confirmed',
    paymentStatus: 'paid',
  });
  for (const visit of [paid, unclearPaid])
    expect(
      (await ana.change(visit, {status: 'cancelled'})).body.paymentStatus,
    ).toBe('refunded');
  expect(await ana.appointment(unclearPaid)).toMatchObject({
    priceMinor: 80_000,
    priceUnclear: true,
  });
  expect(await ana.pay(unclearHold)).toMatchObject(
    refusal(409, 'hold_expired'),
  );
  expect(await ana.tryToBook(luz, at('18 10:00'))).toMatchObject(
    refusal(409, 'not_bookable'),
  );
  expect(
    (await ana.ok('searchSpecialists')).items.filter(item => item.earliestSlot),
  ).toMatchObject([{id: maya.id}]);
  expect((await luz.ok('listNotifications')).items).toContainEqual(
    expect.objectContaining({event: 'prices_to_check'}),
  );

  const service = {params: {id: luz.service.id}};
  expect(
    (await luz.call('updateService', {...service, body: {archived: false}}))
      .status,
  ).toBe(400);
  await luz.ok('updateService', {
    ...service,
    body: {archived: false, priceMinor: 8_000_000},
  });
  expect(await ana.bookAndPay(luz, at('18 10:00'))).toMatchObject({
    priceMinor: 8_000_000,
    priceUnclear: false,
  });
});
