import {MINUTE_MS} from '@physio/contract';
import type {Change} from '../platform/change';
import type {Caller} from '../platform/context';
import {Refusal} from '../platform/errors';
import {spanFrom, type SlotService} from '../scheduling/slots';
import {spanOf} from '../scheduling/spans';
import {offeredAmong, offersInTheWay, readBookingFacts} from './bookingFacts';
import {requireAllowed, type AppointmentRow} from './lifecycle';
import {takeUpOffers} from './offerHolds';
import {passOnOffers} from './openOffers';
import {requireFree} from './requireFree';
import {amend} from './store';

export interface Move {
  start: number;
  /** A specialist's choices. */
  durationMin?: number;
  outsideHours?: boolean;
}

/** What slots need to know of a visit, which keeps its terms when its service changes. */
export function serviceOf(visit: AppointmentRow): SlotService {
  const {start, end} = spanOf(visit);
  return {mode: visit.mode, durationMin: (end - start) / MINUTE_MS};
}

export async function move(
  change: Change,
  visit: AppointmentRow,
  by: Caller,
  {start, durationMin, outsideHours}: Move,
): Promise<void> {
  const {trx, now} = change;
  requireAllowed({action: 'reschedule'}, visit, by.role, now);
  const before = spanOf(visit);
  const service = {...serviceOf(visit), ...(durationMin && {durationMin})};
  const after = spanFrom(start, service);
  if (after.start === before.start && after.end === before.end) return;

  const starts = [start];
  const facts = await readBookingFacts(trx, by, {...visit, starts}, now);
  const offered = offeredAmong(facts, starts);
  const leaving = [before.start, ...offered];
  requireFree(
    facts,
    {by: by.role, service, starts, outsideHours, leaving},
    now,
  );
  // A request lapses at its start, so this move would cancel it.
  if (visit.status === 'requested' && start <= now.getTime())
    throw new Refusal(
      'action_not_allowed',
      'This time has begun, so only a confirmed visit can be moved to it',
    );
  await takeUpOffers(change, visit.patientId, offered);
  await passOnOffers(change, offersInTheWay(facts, [after]));
  await amend(
    change,
    [visit],
    {
      startsAt: new Date(after.start),
      endsAt: new Date(after.end),
      address:
        visit.mode === 'in_person' ? (facts.address ?? visit.address) : null,
      movedBySpecialist: by.role === 'specialist',
    },
    {kind: 'moved', by, fromStart: visit.startsAt, toStart: new Date(start)},
  );
}
