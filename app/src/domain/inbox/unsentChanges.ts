import type {DiaryEdit, ReminderSources} from '@physio/contract';
import type {OutboxItem} from '@/api';
import {withUnsentLogs} from '@/domain/workouts/workoutDays';

type Visit = ReminderSources['visits'][number];

/** A diary edit names them in its body, or in the query of a DELETE. */
function cancelledByDiaryEdit({request}: OutboxItem): string[] {
  const {body, query} = request as {body?: DiaryEdit; query?: DiaryEdit};
  return body?.cancelVisitIds ?? query?.cancelVisitIds ?? [];
}

/** The visit as the user has asked for it to be. Undefined once they have cancelled it. */
function visitAfter(visit: Visit, item: OutboxItem): Visit | undefined {
  switch (item.name) {
    case 'changeAppointment': {
      const {params, body} = item.request;
      if (params.id !== visit.id) return visit;
      if (body?.status === 'cancelled') return undefined;
      // The server may yet refuse the move, so the new time is only requested.
      return body?.start
        ? {...visit, start: body.start, status: 'requested'}
        : visit;
    }
    case 'cancelCourse':
      return item.request.params.id === visit.course?.id ? undefined : visit;
    case 'eraseDependant':
    case 'eraseRecord':
      return item.request.params.id === visit.patientId ? undefined : visit;
    default:
      return cancelledByDiaryEdit(item).includes(visit.id) ? undefined : visit;
  }
}

/** The switches, with the changes that are still on their way. */
export function withUnsentToggles<Switches extends object>(
  saved: Switches,
  items: readonly OutboxItem[],
): Switches {
  const changes = items.flatMap(item =>
    item.status === 'waiting' &&
    (item.name === 'updateMe' || item.name === 'updateNotificationSettings')
      ? [item.request.body]
      : [],
  );
  return Object.assign({}, saved, ...changes);
}

/** What the user has changed counts at once, although it still waits in the outbox. */
export function withUnsentChanges(
  {role, toggles, visits, plans}: ReminderSources,
  items: readonly OutboxItem[],
): ReminderSources {
  const waiting = items.filter(item => item.status === 'waiting');
  const logs = waiting.flatMap(item =>
    item.name === 'logSession' ? [item.request.body] : [],
  );
  return {
    role,
    toggles: withUnsentToggles(toggles, waiting),
    visits: waiting.reduce(
      (left, item) => left.flatMap(visit => visitAfter(visit, item) ?? []),
      visits,
    ),
    plans: plans.map(plan => withUnsentLogs(plan, logs)),
  };
}
