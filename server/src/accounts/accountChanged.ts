import type {Change} from '../platform/change';
import {rooms} from '../platform/live';

/** Has the user's devices read the account again. */
export function accountChanged(change: Change, userId: string): void {
  change.afterCommit(`account:${userId}`, () =>
    change.ctx.live.to(rooms.user(userId)).emit('account:changed'),
  );
}
