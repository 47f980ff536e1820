import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {Cluster} from '../support/cluster';
import {sized} from '../support/invariants';
import {EVERY_DAY, hours, SURVEY} from '../support/people';
import {at, databaseEnv} from '../support/useWorld';

const PATIENTS = 200;
const ROUNDS = sized(3, 100);

test(
  `of ${PATIENTS} patients who go for one time, one wins, ${ROUNDS} times over`,
  {timeout: sized(600_000, 1_800_000)},
  async () => {
    const cluster = await Cluster.start(await databaseEnv());
    const {people, urls} = cluster;
    const maya = await people.specialist({
      rules: hours(EVERY_DAY, '00:00', '24:00'),
      service: null,
    });
    const services = [];
    for (const durationMin of [30, 60, 90])
      services.push(await maya.addService({durationMin, priceMinor: 0}));
    const patients = await Promise.all(
      Array.from({length: PATIENTS}, () => people.patient()),
    );

    for (let round = 0; round < ROUNDS; round++) {
      const hour = Date.parse(at('11 00:00')) + round * 6 * 3_600_000;
      const replies = await Promise.all(
        patients.map((patient, index) => {
          const service = services[index % services.length];
          // The shortest starts inside the others, so equal starts are not the only clash.
          const start = new Date(
            hour + (service === services[0] ? 30 * 60_000 : 0),
          ).toISOString();
          const body = {
            clientId: randomUUID(),
            serviceId: service.id,
            start,
            survey: SURVEY,
          };
          return patient.call('book', {body}, urls[index % urls.length]);
        }),
      );
      const outcomes = replies
        .map(({status, body}) => `${status} ${body.code ?? body.status}`)
        .sort();
      expect(outcomes).toEqual([
        '201 requested',
        ...Array(PATIENTS - 1).fill('409 slot_taken'),
      ]);
      await maya.change(replies.find(reply => reply.status === 201).body, {
        status: 'confirmed',
      });
    }
    expect(await cluster.query('select count(*) from appointments')).toEqual([
      {count: ROUNDS},
    ]);
  },
);

test('a booking whose repeats race it is never refused for its own sake', async () => {
  const {people, urls} = await Cluster.start(await databaseEnv());
  const maya = await people.specialist({service: {priceMinor: 0}});
  const ana = await people.patient();
  for (const start of (await ana.slots(maya)).slice(0, 10)) {
    const serviceId = maya.service.id;
    const body = {clientId: randomUUID(), serviceId, start, survey: SURVEY};
    const visits = await Promise.all(
      [0, 1, 2, 3, 4, 5].map(async turn => {
        // Spread out, so that some arrive just as the first one commits.
        await setTimeout(turn * 6);
        return ana.ok('book', {body}, urls[turn % urls.length]);
      }),
    );
    expect(new Set(visits.map(visit => visit.id)).size).toBe(1);
  }
});
