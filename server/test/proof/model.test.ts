import {expect, test} from 'vitest';
import {Cluster} from '../support/cluster';
import {
  expectNoDeadlock,
  expectSoundBooks,
  SEED,
  sized,
} from '../support/invariants';
import {Traffic} from '../support/traffic';
import {databaseEnv} from '../support/useWorld';

const isPostgres = process.env.TEST_DATABASE === 'postgres';
const OPERATIONS = isPostgres ? sized(500, 100_000) : sized(300, 10_000);

/** The run means little unless it met real contention, and every kind of booking. */
const MUST_HAPPEN = [
  ...[
    'book ok',
    'book slot_taken',
    'bookCourse ok',
    'pay ok',
    'pay card_declined',
    'changeAppointment ok',
    'joinWaitlist ok',
  ],
  ...sized(
    [],
    [
      'payCourse ok',
      'cancelCourse ok',
      'acceptOffer ok',
      'declineOffer ok',
      'book outside_hours',
    ],
  ),
];

test(
  `${OPERATIONS} random operations lose nothing and do nothing twice`,
  {timeout: sized(600_000, 14_400_000)},
  async () => {
    const cluster = await Cluster.start(await databaseEnv());
    const traffic = await new Traffic(cluster, SEED).setUp();
    const {outcomes} = traffic.sender;
    const unmet = () => MUST_HAPPEN.filter(outcome => !outcomes.has(outcome));
    let startsTried = 0;
    // Races decide what happens, so a run may need more operations to meet it all.
    while (traffic.operations < OPERATIONS * (unmet().length > 0 ? 4 : 1)) {
      await traffic.playRound(sized(10, 50));
      startsTried += await traffic.expectShownStartsBookable();
    }
    await expectSoundBooks(cluster);
    if (isPostgres) await expectNoDeadlock(cluster);

    expect(startsTried).toBeGreaterThan(0);
    expect(unmet()).toEqual([]);
    if (process.env.PROOF)
      console.log({startsTried, ...Object.fromEntries([...outcomes].sort())});
  },
);
