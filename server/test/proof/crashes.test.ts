import {expect, test} from 'vitest';
import {Cluster} from '../support/cluster';
import {crashOnce, MOMENTS} from '../support/crashes';
import {SEED, sized} from '../support/invariants';
import {Traffic} from '../support/traffic';
import {databaseEnv} from '../support/useWorld';

const KILLS = sized(MOMENTS.length, 50);

test(
  `${KILLS} kills lose no booking, and move no money twice`,
  {timeout: sized(600_000, 3_600_000)},
  async () => {
    const cluster = await Cluster.start(await databaseEnv(), 1);
    const traffic = await new Traffic(cluster, SEED, true).setUp();
    const payments = () => traffic.sender.outcomes.get('pay ok') ?? 0;
    // A slow machine pays less between two kills, so it may need more of them.
    for (let kill = 0; kill < 4 * KILLS; kill++) {
      if (kill >= KILLS && payments() > KILLS) break;
      await crashOnce(traffic, MOMENTS[kill % MOMENTS.length], kill % 2 === 1);
    }
    expect(payments()).toBeGreaterThan(KILLS);

    await cluster.advance(25 * 3_600_000);
    await cluster.runDueWork();
    await expect
      .poll(() =>
        cluster.query(`select id from ledger_entries where status = 'open'`),
      )
      .toEqual([]);
  },
);
