import {setTimeout} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {Random} from '../../src/demo/random';
import {Cluster} from '../support/cluster';
import {expectSoundBooks, SEED, sized} from '../support/invariants';
import {Traffic} from '../support/traffic';
import {databaseEnv} from '../support/useWorld';

const KILLS = sized(3, 50);
const GATEWAY_MOMENTS = [
  {method: 'charge', moment: 'after'},
  {method: 'refund', moment: 'after'},
  {method: 'charge', moment: 'before'},
  {method: 'refund', moment: 'before'},
];

test(
  `${KILLS} kills lose no booking, and move no money twice`,
  {timeout: sized(200_000, 3_600_000)},
  async () => {
    const cluster = await Cluster.start(await databaseEnv(), 1);
    const [server] = cluster.servers;
    const traffic = await new Traffic(cluster, SEED, true).setUp();
    const random = new Random(SEED);

    for (let kill = 0; kill < KILLS; kill++) {
      let isAlive = true;
      const hands = Array.from({length: 8}, async () => {
        while (isAlive) await traffic.step();
      });
      await setTimeout(random.between(200, 1200));
      if (kill % 3 === 2) await server.kill();
      else
        await server.ask(
          'dieAtGateway',
          GATEWAY_MOMENTS[(kill - Math.floor(kill / 3)) % 4],
        );
      await server.exited;
      isAlive = false;
      await Promise.all(hands);

      await server.start(cluster.now);
      // Half of the time the phones retry first, and half of the time due work is first.
      if (kill % 2 === 0) await traffic.jumpClock();
      await traffic.sendUnansweredAgain();
      // Past every hold and the longest wait between two tries of a refund.
      await cluster.advance(6 * 3_600_000);
      await cluster.runDueWork();
      await traffic.model.expectPromisesKept();
      await expectSoundBooks(cluster);
    }
    await cluster.advance(25 * 3_600_000);
    await cluster.runDueWork();
    await expect
      .poll(() =>
        cluster.query(`select id from ledger_entries where status = 'open'`),
      )
      .toEqual([]);
    expect(traffic.outcomes.get('pay ok')).toBeGreaterThan(KILLS);
  },
);
