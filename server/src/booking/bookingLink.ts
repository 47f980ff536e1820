import {
  likeliestFirst,
  type OpenedLink,
  type SlotList,
  type SlotQuery,
} from '@physio/contract';
import type {Caller, Context} from '../platform/context';
import {found} from '../platform/errors';
import {viewSpecialist} from '../specialists/profiles';
import {listSlots} from './slotList';

export async function openBookingLink(
  ctx: Context,
  caller: Caller | null,
  code: string,
  range: Pick<SlotQuery, 'from' | 'to'>,
): Promise<OpenedLink> {
  const profile = await ctx.db
    .selectFrom('specialistProfiles')
    .select('userId')
    .where('linkCode', '=', code)
    .executeTakeFirst();
  const specialist = await viewSpecialist(
    ctx,
    caller,
    found(profile, 'specialist').userId,
  );
  const serviceId = likeliestFirst(
    specialist.services,
    specialist.isReturning,
  )[0]?.id;
  if (!serviceId || !specialist.bookable) return {specialist, times: null};
  const slots = await listSlots(ctx, caller, specialist.id, {
    serviceId,
    ...range,
  });
  return {
    specialist,
    times: {...(JSON.parse(slots.toString()) as SlotList), serviceId},
  };
}
