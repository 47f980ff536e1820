import {expect} from 'vitest';
import {queryAt} from './postgres';

/** Longer by `npm run prove`. */
export const sized = (short: number, long: number) =>
  process.env.PROOF === 'long' ? long : short;

export const SEED = Number(process.env.SEED ?? 20270106);

/** What the gateway has moved for an entry, by its own books. */
const MOVED = `ledger_entries entry
  join test_gateway_records record on record.idempotency_key = entry.id::text
    and record.status = 'succeeded'`;
const timesMoved = (kind: string, owner: string) =>
  `count(*) filter (where moved.kind = '${kind}' and moved.appointment_id = visit.${owner})`;

const tooClose = (party: string, gap: string) => `
  select id from (
    select id, starts_at, ${gap} as gap,
      max(ends_at) over (partition by ${party} order by starts_at, id
        rows between unbounded preceding and 1 preceding) as earlier_end
    from appointments join specialist_profiles on user_id = specialist_id
    where appointments.status <> 'cancelled') visit
  where starts_at < earlier_end + gap`;

/** Each query finds what must not exist. */
const faults = (now: string, visits: string) => ({
  "a specialist's visits within each other's buffer": tooClose(
    'specialist_id',
    `buffer_min * interval '1 min'`,
  ),
  "a patient's visits that overlap": tooClose('patient_id', `interval '0'`),
  'a slot that is still held': `select id from appointments where lapses_at <= '${now}'`,
  'money that the ledger does not know of': `
    select idempotency_key from test_gateway_records record
    left join ledger_entries entry on entry.id::text = idempotency_key
    where record.status = 'succeeded' and entry.status is distinct from 'succeeded'`,
  'a refund that is still owed': `select id from ledger_entries where kind = 'refund' and status <> 'succeeded'`,
  'a payment status that the gateway contradicts': `
    select visit.id from ${visits} visit
    left join (select entry.kind, appointment_id, unnest(visit_ids) as visit_id from ${MOVED}) moved
      on visit_id = visit.id
    where payment_method = 'online' group by visit.id, payment_status
    having ${timesMoved('charge', 'booking_id')} <> (payment_status in ('paid', 'refunded'))::int
      or ${timesMoved('refund', 'id')} <> (payment_status = 'refunded')::int`,
  "an amount that is not its visits' prices": `
    select entry.id from ${MOVED}
    where record.amount_minor <> (select sum(price_minor) from appointments where id = any(visit_ids))`,
  'refunds beyond their charge': `
    select charge.reference from test_gateway_records charge
    join test_gateway_records refund on refund.charge_reference = charge.reference
    group by charge.reference, charge.amount_minor having sum(refund.amount_minor) > charge.amount_minor`,
  'a time that is held with no open offer': `
    select id from appointments where hold_reason = 'offer'
      and not exists (select from waitlist_offers where hold_id = id and turn is not null)`,
  'an open offer with no time held': `select entry_id from waitlist_offers where turn is not null and hold_id is null`,
  'a time that is offered to two people at once': `
    with open as (
      select entry_id, specialist_id, tstzrange(starts_at, ends_at) as time
      from waitlist_offers join waitlist_entries on id = entry_id where turn is not null)
    select one.entry_id from open one join open other using (specialist_id)
    where one.entry_id < other.entry_id and one.time && other.time`,
  'a priced visit that stands without payment': `
    select id from appointments where payment_method = 'online'
      and status in ('confirmed', 'completed', 'no_show') and payment_status <> 'paid'`,
  'a refund against the rules, or none where one is due': `
    select id from appointments where payment_status in ('paid', 'refunded')
      and (payment_status = 'refunded') <> (status = 'cancelled' and (
        cancel_reason <> 'by_patient' or moved_by_specialist
        or cancelled_at <= starts_at - interval '24 hours'
        or (select kind from appointment_events where appointment_id = appointments.id
            and kind in ('paid', 'cancelled') order by id limit 1) = 'cancelled'))`,
});

/** Call it when nothing is in flight and due work has run. */
export async function expectSoundBooks(cluster, since = 0) {
  const visits = `(select * from appointments where ends_at >= '${new Date(since).toISOString()}')`;
  for (const [fault, query] of Object.entries(
    faults(new Date(cluster.now).toISOString(), visits),
  )) {
    // A background job may be midway through an entry that it claimed.
    await expect
      .poll(() => cluster.query(query), {message: fault, timeout: 10_000})
      .toEqual([]);
  }
}

/** Only PostgreSQL can deadlock, and a connection reports its count at the latest when it ends. */
export async function expectNoDeadlock(cluster) {
  await Promise.all(cluster.servers.map(server => server.kill()));
  const ask = async (columns: string) =>
    (
      await queryAt(
        cluster.env.DATABASE_URL,
        `select ${columns} from pg_stat_database where datname = current_database()`,
      )
    )[0];
  await expect.poll(() => ask('numbackends')).toEqual({numbackends: 1});
  expect(await ask('deadlocks::int'), 'a deadlock').toEqual({deadlocks: 0});
}
