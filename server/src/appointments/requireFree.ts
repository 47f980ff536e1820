import type {ClosedReason} from '@physio/contract';
import {Refusal} from '../platform/errors';
import {toIsoMinutes} from '../scheduling/days';
import type {Verdict} from '../scheduling/startCheck';
import type {BookingFacts} from './bookingFacts';
import {findClashes, nearestStarts, viewFor, type Claim} from './claims';
import {courseAlternatives} from './courseAlternatives';

const REFUSALS = {
  slot_taken: 'Slot just taken',
  patient_busy: 'This overlaps another visit of the patient',
  slot_unavailable: 'This time is not available',
};

const CLOSED: Record<ClosedReason, string> = {
  hours: 'This time is outside your working hours',
  time_off: 'You have time off then',
  block: 'This time is blocked',
  busy: 'One of your calendars has you busy then',
  buffer: 'This leaves no buffer beside another visit',
};

function refusalFor(verdict: Verdict, details: Refusal['details']): Refusal {
  if (verdict.code === 'outside_hours') {
    const {code, reason} = verdict;
    return new Refusal(code, CLOSED[reason], {...details, reason});
  }
  const code = verdict.code as keyof typeof REFUSALS;
  return new Refusal(code, REFUSALS[code], details);
}

/** Refuses a claim that has a clash, and says what could be had instead. */
export function requireFree(
  facts: BookingFacts,
  claim: Claim,
  now: Date,
): void {
  const view = viewFor(facts, claim, now);
  const clashes = findClashes(view, claim);
  if (clashes.length === 0) return;
  if (!claim.courseStarts) {
    const {start, verdict} = clashes[0]!;
    const alternatives = toIsoMinutes(nearestStarts(view, claim, start));
    if (
      verdict.code === 'slot_taken' &&
      view.request.patientVisits?.some(visit => visit.start === start)
    )
      throw new Refusal(
        verdict.code,
        'The patient already has a visit at this time',
        {alternatives, isOwnVisit: true},
      );
    throw refusalFor(verdict, {alternatives});
  }
  // `outside_hours` invites the specialist to insist, which cannot help against any other clash.
  const {verdict} =
    clashes.find(clash => clash.verdict.code !== 'outside_hours') ??
    clashes[0]!;
  throw refusalFor(verdict, {
    clashes: clashes.map(({start}) => ({
      start: new Date(start).toISOString(),
      alternatives: toIsoMinutes(courseAlternatives(view, claim, start)),
    })),
  });
}
