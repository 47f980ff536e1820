import {DAY_MS, HOUR_MS, MINUTE_MS} from '@physio/contract';
import {expect} from 'vitest';
import {Register} from './register';

/** The stretch of the diaries that is competed for, and checked. */
export function comingDays({now}) {
  const [from, to] = [0, 3].map(days =>
    new Date(now + days * DAY_MS).toISOString(),
  );
  return {from, to};
}

const CHOSEN_CANCELLATIONS = ['by_patient', 'by_specialist', 'declined'];

/** All that the server has acknowledged, and the checks that it keeps to it. */
export class Model {
  /** Visits leave it once a check has found them cancelled or long past. */
  readonly visits = new Map();
  /** How many visits each booking has. */
  private readonly bookings = new Map<string, number>();
  /** Whether each block, time off and extra hours exists. */
  private readonly entries = new Map<string, Register>();
  private readonly openingTimes = new Map<string, Register>();

  constructor(private readonly cluster) {}

  /** `starts` are the ones that were asked for, and `account` is null for a practice record. */
  booked(visits, starts: string[], account, specialist) {
    const {bookingId} = visits[0];
    if (!this.bookings.has(bookingId)) {
      this.bookings.set(bookingId, starts.length);
      expect(visits).toHaveLength(starts.length);
      visits.forEach((visit, index) =>
        this.visits.set(visit.id, {
          account,
          specialist,
          bookingId,
          serviceId: visit.serviceId,
          courseId: visit.course?.id,
          start: new Register(starts[index]),
          mark: new Register('none'),
        }),
      );
    }
    visits.forEach(this.saw);
  }

  /** Facts that never come undone, so any reply may supply them. */
  saw = visit => {
    const known = this.visits.get(visit.id);
    if (!known) return;
    known.paid ||=
      visit.paymentMethod === 'online' &&
      ['paid', 'refunded'].includes(visit.paymentStatus);
    known.accepted ||= ['confirmed', 'completed', 'no_show'].includes(
      visit.status,
    );
    known.cancelled ||= visit.status === 'cancelled';
  };

  /** What was asked for counts, since a server that lost the change would also reply without it. */
  changed(id: string, {start, status}, sentAt: number) {
    const known = this.visits.get(id);
    if (!known) return;
    if (start) known.start.wrote(start, sentAt);
    if (status === 'cancelled') {
      known.cancelled = true;
      // Declining one visit of a request declines them all.
      this.mayBeCancelled(({bookingId}) => bookingId === known.bookingId);
    } else if (status) {
      known.accepted = true;
      known.mark.wrote(status === 'confirmed' ? 'none' : status, sentAt);
    }
  }

  mayBeCancelled(which) {
    for (const known of this.visits.values())
      known.mayBeCancelled ||= which(known);
  }

  entryExists(id: string, exists: boolean, sentAt: number) {
    if (!this.entries.has(id)) this.entries.set(id, new Register(false));
    this.entries.get(id).wrote(exists, sentAt);
  }

  opensAt(specialistId: string, time: string, sentAt: number) {
    if (!this.openingTimes.has(specialistId))
      this.openingTimes.set(specialistId, new Register(time));
    this.openingTimes.get(specialistId).wrote(time, sentAt);
  }

  /** Nothing acknowledged is lost, and nothing exists that was not asked for. */
  async expectPromisesKept() {
    await this.expectWholeBookings();
    await this.expectVisitsKept();
    await this.expectDiaryEditsKept();
  }

  private async expectWholeBookings() {
    const stored = await this.cluster.query(`
      select booking_id, count(*) from appointments
      where hold_reason is distinct from 'offer' group by booking_id`);
    const unexpected = stored.filter(
      ({bookingId, count}) => this.bookings.get(bookingId) !== count,
    );
    expect(
      unexpected,
      'half a course, or a booking that nobody was told of',
    ).toEqual([]);
    expect(stored.length, 'a lost booking').toBe(this.bookings.size);
  }

  private async expectVisitsKept() {
    const stored = await this.cluster.query(`
      select id, status, payment_status, starts_at, cancel_reason from appointments
      where id = any('{${[...this.visits.keys()]}}')`);
    for (const {id, status, paymentStatus, startsAt, cancelReason} of stored) {
      const known = this.visits.get(id);
      const mark = ['completed', 'no_show'].includes(status) ? status : 'none';
      expect(known.start.possible, 'a lost move').toContain(startsAt);
      if (known.paid)
        expect(['paid', 'refunded'], 'a lost payment').toContain(paymentStatus);
      if (known.cancelled)
        expect(status, 'a lost cancellation').toBe('cancelled');
      if (known.accepted) {
        expect(
          ['requested', 'unanswered', 'payment_expired'],
          'a lost confirmation',
        ).not.toContain(cancelReason ?? status);
      }
      if (CHOSEN_CANCELLATIONS.includes(cancelReason))
        expect(
          known.mayBeCancelled,
          'a cancellation that nobody asked for',
        ).toBe(true);
      if (status !== 'cancelled')
        expect(known.mark.possible, 'a lost mark').toContain(mark);
      known.start.settle(startsAt);
      known.mark.settle(mark);
      known.mayBeCancelled = false;
      if (
        status === 'cancelled' ||
        Date.parse(startsAt) < this.cluster.now - DAY_MS
      )
        this.visits.delete(id);
    }
  }

  private async expectDiaryEditsKept() {
    const rows = await this.cluster.query(`
      select id from blocks union all select id from repeating_blocks
      union all select id from time_off union all select id from extra_hours`);
    const stored = new Set(rows.map(row => row.id));
    expect(
      [...stored].filter(id => !this.entries.has(id)),
      'a diary edit that nobody asked for',
    ).toEqual([]);
    for (const [id, exists] of this.entries) {
      expect(exists.possible, 'a lost diary edit').toContain(stored.has(id));
      if (stored.has(id)) exists.settle(true);
      else this.entries.delete(id);
    }
    const hours = await this.cluster.query(
      'select distinct specialist_id, start_time from availability_rules',
    );
    for (const {specialistId, startTime} of hours) {
      const opens = this.openingTimes.get(specialistId);
      expect(opens.possible, 'lost weekly hours').toContain(startTime);
      opens.settle(startTime);
    }
  }

  /** Books, and gives back, each start that one service shows in the coming days. */
  async expectShownStartsBookable(prober, specialist, serviceId: string) {
    const days = comingDays(this.cluster);
    const parts = {params: {id: specialist.id}, query: {serviceId, ...days}};
    const [shown, ...others] = await Promise.all(
      this.cluster.urls.map(url => prober.ok('getSlots', parts, url)),
    );
    for (const other of others) expect(other).toEqual(shown);
    const starts = new Set([...shown.slots, ...shown.best]);
    for (const start of starts) {
      const visit = await prober.book(specialist, start, {serviceId});
      this.bookings.set(visit.id, 1);
      await prober.change(visit, {status: 'cancelled'});
    }

    const [index] = await this.cluster.query(
      `select starts from openings where service_id = '${serviceId}'`,
    );
    const indexed = index.starts.map(minute =>
      new Date(minute * MINUTE_MS).toISOString(),
    );
    const earliest = new Date(this.cluster.now + 2 * HOUR_MS).toISOString();
    expect(
      indexed.filter(start => start >= earliest && start < days.to),
    ).toEqual(shown.slots);
    return starts.size;
  }
}
