import {describe, expect, test} from 'vitest';
import {Cluster} from '../support/cluster';
import {crashOnce} from '../support/crashes';
import {expectNoDeadlock, expectSoundBooks, SEED} from '../support/invariants';
import {queryAt} from '../support/postgres';
import {Traffic} from '../support/traffic';
import {databaseEnv} from '../support/useWorld';

/** A trigger that makes the database quietly get one thing wrong. */
const trigger = (event: string, table: string, body: string) => `
  create function fault() returns trigger language plpgsql as $$ begin ${body}; return new; end $$;
  create trigger fault ${event} on ${table} for each row execute function fault()`;

const FAULTS = {
  'a lost move': trigger(
    'before update',
    'appointments',
    'new.starts_at = old.starts_at; new.ends_at = old.ends_at',
  ),
  'a lost confirmation': trigger(
    'before update',
    'appointments',
    `if old.status = 'requested' and new.status = 'confirmed' and new.payment_method = 'free'
      then new.status = 'requested'; end if`,
  ),
  'a lost diary edit': trigger(
    'after insert',
    'blocks',
    'delete from blocks where id = new.id',
  ),
  'half a course': trigger(
    'before insert',
    'appointments',
    'if new.id <> new.booking_id then new.booking_id = new.id; end if',
  ),
};

// These prove the proofs, so they run with the long ones.
describe.runIf(process.env.PROOF && process.env.TEST_DATABASE === 'postgres')(
  'the proofs go red on',
  () => {
    test.for(Object.entries(FAULTS))(
      '%s',
      {timeout: 600_000},
      async ([fault, plant]) => {
        const cluster = await Cluster.start(await databaseEnv());
        const traffic = await new Traffic(cluster, SEED).setUp();
        await cluster.query(plant);
        await expect(async () => {
          for (let round = 0; round < 10; round++) await traffic.playRound(10);
        }).rejects.toThrow(fault);
      },
    );

    test(
      'a refund that a crash before the gateway leaves unsent',
      {timeout: 600_000},
      async () => {
        const cluster = await Cluster.start(await databaseEnv(), 1);
        const traffic = await new Traffic(cluster, SEED, true).setUp();
        await cluster.query(
          trigger(
            'before insert',
            'ledger_entries',
            `new.due_at = '2099-01-01'`,
          ),
        );
        await expect(
          crashOnce(traffic, {method: 'refund', moment: 'before'}, true),
        ).rejects.toThrow(
          /a refund that is still owed|money that the ledger does not know of/,
        );
      },
    );

    test.for(['charge', 'refund'])(
      'a %s that the gateway never made',
      {timeout: 600_000},
      async kind => {
        const cluster = await Cluster.start(await databaseEnv());
        const traffic = await new Traffic(cluster, SEED).setUp();
        const forget = () =>
          cluster.query(
            `delete from test_gateway_records where kind = '${kind}' and status = 'succeeded' returning kind`,
          );
        while ((await forget()).length === 0) await traffic.playRound(10);
        await expect(expectSoundBooks(cluster)).rejects.toThrow(
          'a payment status that the gateway contradicts',
        );
      },
    );

    test('a deadlock', async () => {
      const cluster = await Cluster.start(await databaseEnv());
      const lockBoth = (first: number, second: number) =>
        queryAt(
          cluster.env.DATABASE_URL,
          `select pg_advisory_xact_lock(${first}), pg_sleep(0.5); select pg_advisory_xact_lock(${second})`,
        );
      await Promise.allSettled([lockBoth(1, 2), lockBoth(2, 1)]);
      await expect(expectNoDeadlock(cluster)).rejects.toThrow('a deadlock');
    });
  },
);
