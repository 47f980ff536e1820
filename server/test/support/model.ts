import {DAY_MS, HOUR_MS, MINUTE_MS} from '@physio/contract';
import {expect} from 'vitest';

/** What the server has acknowledged about one appointment. */
interface Promised {
  patient;
  specialist;
  /** Concurrent moves are answered in any order, so the last few all count. */
  starts: Set<string>;
  paid: boolean;
  cancelled: boolean;
}

/** The stretch of the diaries that is competed for, and checked. */
export function comingDays({now}) {
  const [from, to] = [0, 3].map(days =>
    new Date(now + days * DAY_MS).toISOString(),
  );
  return {from, to};
}

/** All that the server has promised, and the checks that it keeps to it. */
export class Model {
  /** Visits leave it once a check has found them cancelled or long past. */
  readonly promised = new Map<string, Promised>();
  private readonly everBooked = new Set<string>();

  constructor(private readonly cluster) {}

  noteBooking(visit, patient, specialist) {
    if (!this.everBooked.has(visit.id)) {
      this.everBooked.add(visit.id);
      this.promised.set(visit.id, {
        patient,
        specialist,
        starts: new Set(),
        paid: false,
        cancelled: false,
      });
    }
    this.note(visit);
  }

  note = visit => {
    const promise = this.promised.get(visit.id);
    if (!promise) return;
    promise.starts.add(visit.start);
    promise.paid ||= ['paid', 'refunded'].includes(visit.paymentStatus);
    promise.cancelled ||= visit.status === 'cancelled';
  };

  /** Nothing acknowledged is lost, and nothing exists that was not asked for. */
  async expectPromisesKept() {
    const [{count}] = await this.cluster.query(
      'select count(*) from appointments',
    );
    expect(count).toBe(this.everBooked.size);
    const stored = await this.cluster.query(`
      select id, status, payment_status, starts_at from appointments where id = any('{${[...this.promised.keys()]}}')`);
    expect(stored).toHaveLength(this.promised.size);
    for (const {id, status, paymentStatus, startsAt} of stored) {
      const promise = this.promised.get(id);
      expect([...promise.starts]).toContain(startsAt);
      if (promise.paid) expect(['paid', 'refunded']).toContain(paymentStatus);
      if (promise.cancelled) expect(status).toBe('cancelled');
      promise.starts = new Set([startsAt]);
      if (
        status === 'cancelled' ||
        Date.parse(startsAt) < this.cluster.now - DAY_MS
      )
        this.promised.delete(id);
    }
  }

  /** Books, and gives back, each slot that one service offers in the coming days. */
  async expectOffersHonoured(prober, specialist, serviceId: string) {
    const days = comingDays(this.cluster);
    const parts = {
      params: {id: specialist.id},
      query: {serviceId, ...days},
    };
    const [offer, ...others] = await Promise.all(
      this.cluster.urls.map(url => prober.ok('getSlots', parts, url)),
    );
    for (const other of others) expect(other).toEqual(offer);
    for (const start of offer.slots) {
      const visit = await prober.book(specialist, start, {serviceId});
      this.everBooked.add(visit.id);
      await prober.change(visit, {status: 'cancelled'});
    }
    const [{starts}] = await this.cluster.query(
      `select starts from openings where service_id = '${serviceId}'`,
    );
    const indexed = starts.map(minute =>
      new Date(minute * MINUTE_MS).toISOString(),
    );
    const earliest = new Date(this.cluster.now + 2 * HOUR_MS).toISOString();
    expect(
      indexed.filter(start => start >= earliest && start < days.to),
    ).toEqual(offer.slots);
    return offer.slots.length;
  }
}
