import {expect, test} from 'vitest';
import {Cluster} from '../support/cluster';
import {expectSoundBooks, SEED, sized} from '../support/invariants';
import {Traffic} from '../support/traffic';
import {databaseEnv} from '../support/useWorld';

const OPERATIONS =
  process.env.TEST_DATABASE === 'postgres'
    ? sized(500, 100_000)
    : sized(300, 10_000);
const HANDS = 10;
const STEPS_PER_ROUND = sized(10, 50);

test(
  `${OPERATIONS} random operations lose nothing and do nothing twice`,
  {timeout: sized(200_000, 7_200_000)},
  async () => {
    const cluster = await Cluster.start(await databaseEnv());
    const traffic = await new Traffic(cluster, SEED).setUp();
    let slotsTried = 0;
    while (traffic.operations < OPERATIONS) {
      const roundStart = cluster.now;
      await Promise.all(
        Array.from({length: HANDS}, async () => {
          for (let step = 0; step < STEPS_PER_ROUND; step++)
            await traffic.step();
        }),
      );
      await traffic.jumpClock();
      await traffic.model.expectPromisesKept();
      await expectSoundBooks(cluster, roundStart);
      slotsTried += await traffic.expectOffersHonoured();
    }
    await expectSoundBooks(cluster);
    expect(
      await cluster.query(
        'select deadlocks from pg_stat_database where datname = current_database()',
      ),
    ).toEqual([{deadlocks: 0}]);

    // The run means little unless it met real contention.
    expect(slotsTried).toBeGreaterThan(0);
    expect([...traffic.outcomes.keys()]).toEqual(
      expect.arrayContaining([
        'book ok',
        'book slot_taken',
        'pay ok',
        'pay card_declined',
        'changeAppointment ok',
      ]),
    );
    if (process.env.PROOF)
      console.log({
        slotsTried,
        ...Object.fromEntries([...traffic.outcomes].sort()),
      });
  },
);
