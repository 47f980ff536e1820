import {expect} from 'vitest';

/** Longer by `npm run prove`. */
export const sized = (short: number, long: number) =>
  process.env.PROOF === 'long' ? long : short;

export const SEED = Number(process.env.SEED ?? 20270106);

const moved = (kind: string) => `(
  select coalesce(sum(record.amount_minor), 0) from ledger_entries entry
  join test_gateway_records record on record.idempotency_key = entry.id::text
  where entry.appointment_id = visit.id and record.kind = '${kind}' and record.status = 'succeeded'
    and entry.status <> 'failed')`;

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
    select id from ${visits} visit where
      ${moved('charge')} <> case when payment_status in ('paid', 'refunded') then price_minor else 0 end
      or ${moved('refund')} <> case when payment_status = 'refunded' then price_minor else 0 end`,
  'a priced visit that stands without payment': `
    select id from appointments where price_minor > 0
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
