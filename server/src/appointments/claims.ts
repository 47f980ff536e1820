import {MINUTE_MS, type Role} from '@physio/contract';
import {
  findStarts,
  startsWithin,
  type Diary,
  type SlotRequest,
  type SlotService,
  type Starts,
} from '../scheduling/slots';
import type {Span} from '../scheduling/spans';
import {
  enterableRange,
  isOnStep,
  judgePatientStart,
  judgeSpecialistStart,
  type FormerEnd,
  type Verdict,
} from '../scheduling/startCheck';
import {
  keepStarts,
  rankStarts,
  suitsOf,
  type Suits,
} from '../scheduling/suggestions';
import {zoneNamed} from '../scheduling/zones';
import {NEAR_DAYS_MS, type BookingFacts} from './bookingFacts';

/** Time that somebody asks for. */
export interface Claim {
  by: Role;
  service: SlotService;
  /** In order. */
  starts: number[];
  outsideHours?: boolean;
  /** The starts of the patient's own visit or offer that give way to this claim. */
  leaving?: number[];
  /** The starts that a course has already. */
  courseStarts?: number[];
}

export interface Clash {
  start: number;
  verdict: Verdict;
}

/** A claim's diary and slot request, without what gives way to it. */
export interface ClaimView {
  diary: Diary;
  request: SlotRequest;
  formerEnds: FormerEnd[];
  suits: Suits;
}

export function viewFor(
  facts: BookingFacts,
  {service, leaving = []}: Claim,
  now: Date,
): ClaimView {
  const isLeaving = (visit: Span): boolean => leaving.includes(visit.start);
  const stays = (visit: Span): boolean => !isLeaving(visit);
  const {diary, patient} = facts;
  return {
    diary:
      leaving.length > 0
        ? {...diary, visits: diary.visits.filter(stays)}
        : diary,
    request: {
      service,
      now: now.getTime(),
      patientVisits: facts.patientVisits.filter(stays),
    },
    formerEnds: [
      ...facts.formerEnds,
      ...diary.visits
        .filter(isLeaving)
        .map(({start, end}) => ({start, end, ofVisit: true})),
    ],
    suits: suitsOf(patient.suitableTimes, patient.timeZone),
  };
}

function judge(
  {diary, request}: ClaimView,
  claim: Claim,
  start: number,
): Verdict {
  if (claim.by !== 'specialist')
    return judgePatientStart(diary, request, start);
  const verdict = judgeSpecialistStart(diary, request, start);
  return verdict.code === 'outside_hours' && claim.outsideHours
    ? {code: 'free'}
    : verdict;
}

/** Whether two starts of one claim leave each other too little room. */
export function areTooClose(
  {diary}: ClaimView,
  claim: Claim,
  a: number,
  b: number,
): boolean {
  const bufferMin = claim.outsideHours ? 0 : diary.bufferMin;
  return Math.abs(a - b) < (claim.service.durationMin + bufferMin) * MINUTE_MS;
}

/** The double-booking check. A pass holds only while the parties are locked. */
export function findClashes(view: ClaimView, claim: Claim): Clash[] {
  const {diary, formerEnds} = view;
  const {starts, service, courseStarts = [], leaving = []} = claim;
  const judged = starts.map((start, index): Clash => {
    const crowdsEarlier =
      index > 0 && areTooClose(view, claim, starts[index - 1]!, start);
    return {
      start,
      verdict: crowdsEarlier
        ? {code: 'patient_busy'}
        : judge(view, claim, start),
    };
  });
  const isFree = ({verdict}: Clash): boolean => verdict.code === 'free';
  if (claim.by === 'specialist') return judged.filter(each => !isFree(each));

  // One start on the steps lets a course keep that time of day in every week.
  const zone = zoneNamed(diary.timeZone);
  const timeOfDay = (start: number): number => zone.minuteAt(start);
  const keptTimes = new Set(courseStarts.map(timeOfDay));
  for (const {start} of judged.filter(isFree)) {
    if (keptTimes.has(timeOfDay(start))) continue;
    if (leaving.includes(start) || isOnStep(diary, service, formerEnds, start))
      keptTimes.add(timeOfDay(start));
  }
  return judged.flatMap(each => {
    if (!isFree(each)) return [each];
    const {start} = each;
    return keptTimes.has(timeOfDay(start))
      ? []
      : [{start, verdict: {code: 'slot_unavailable'}}];
  });
}

/** The starts that this claim's maker could have instead, within a range. */
export function freeStartsWithin(
  view: ClaimView,
  claim: Claim,
  range?: Span,
): Starts {
  const {diary, request} = view;
  const starts =
    claim.by === 'specialist' && range
      ? startsWithin(diary, request, {
          start: Math.max(range.start, request.now),
          end: Math.min(range.end, enterableRange(diary, request.now).end),
        })
      : findStarts(diary, {...request, range});
  return keepStarts(starts, start => !claim.leaving?.includes(start));
}

/** What to suggest in place of a single start. */
export function nearestStarts(
  view: ClaimView,
  claim: Claim,
  wanted: number,
): number[] {
  const isBySpecialist = claim.by === 'specialist';
  const near = {start: wanted - NEAR_DAYS_MS, end: wanted + NEAR_DAYS_MS};
  return rankStarts(
    freeStartsWithin(view, claim, isBySpecialist ? near : undefined),
    {
      // A specialist has just agreed a time with the patient, which outranks what they saved.
      suits: isBySpecialist ? () => true : view.suits,
      distance: start => Math.abs(start - wanted),
    },
  );
}
