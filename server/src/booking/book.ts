import type {BookingInput} from '@physio/contract';
import AsyncLock from 'async-lock';
import {readBookingFacts} from '../appointments/bookingFacts';
import {requireOwnChoices} from '../appointments/change';
import {
  requireReservable,
  reserve,
  type Reservation,
} from '../appointments/reserve';
import {requirePastOnset} from '../appointments/surveys';
import {deleteBlock} from '../diary/blocks';
import {withDiaryEdit} from '../diary/editDiary';
import {practiceDay} from '../diary/practiceDay';
import {transactOnce, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {invalidInput} from '../platform/errors';

type BookingRequest = Omit<BookingInput, 'start' | 'clientId'> & {
  starts: string[];
};

/** The patient whom a request is for. A specialist must name one. */
export function patientIdFor(
  actor: Caller,
  patientId: string | undefined,
): string {
  if (actor.role === 'specialist' && !patientId)
    throw invalidInput({patientId: 'Say which patient the visit is for'});
  return patientId ?? actor.id;
}

export function reservationFor(
  {clock}: Context,
  actor: Caller,
  request: BookingRequest,
  networkAddress: string,
): Reservation {
  const {survey} = request;
  requireOwnChoices(actor, request);
  if (survey) requirePastOnset(survey, clock.now());
  else if (actor.role === 'patient')
    throw invalidInput({survey: 'Describe the injury'});
  return {
    ...request,
    actor,
    networkAddress,
    patientId: patientIdFor(actor, request.patientId),
    starts: request.starts
      .map(start => Date.parse(start))
      .sort((a, b) => a - b),
  };
}

/**
 * A rush on one service waits here, where it holds no connection that others
 * need. This only saves work: the database's locks keep bookings apart.
 */
const turns = new AsyncLock({maxPending: Infinity});

/** Runs `work`, which reserves, unless the reservation can be refused with no lock. */
export function takeTurn<Result>(
  ctx: Context,
  reservation: Reservation,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const {actor, serviceId} = reservation;
  if (actor.role === 'specialist') return transactOnce(ctx, actor, [], work);
  return turns.acquire(serviceId, async () => {
    const now = ctx.clock.now();
    const facts = await readBookingFacts(ctx.db, actor, reservation, now);
    // A diary that is newer than the other facts may hold this very booking,
    // made by its repeat in another process.
    if (!facts.isRepeat && facts.diary.version === facts.diaryVersion)
      requireReservable(facts, reservation, now);
    return transactOnce(ctx, actor, [facts.specialistId], work);
  });
}

/** Returns the appointment's id. */
export function book(
  ctx: Context,
  actor: Caller,
  input: BookingInput,
  networkAddress: string,
): Promise<string> {
  const reservation = reservationFor(
    ctx,
    actor,
    {...input, starts: [input.start]},
    networkAddress,
  );
  const block = actor.role === 'specialist' ? input.replacesBlock : undefined;
  return takeTurn(ctx, reservation, async change => {
    if (block) {
      // One visit never stands for all the dates of a repeating block.
      const {today: date} = await practiceDay(
        change.trx,
        actor.id,
        new Date(input.start),
      );
      await withDiaryEdit(change, actor.id, () =>
        deleteBlock(change, actor.id, block.id, {date: block.date ?? date}),
      );
    }
    const [visit] = await reserve(change, reservation);
    return visit!.id;
  });
}
