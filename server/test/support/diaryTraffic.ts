import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@physio/contract';
import {EVERY_DAY, hours} from './people';

/** One random edit of a specialist's hours or closures. */
export function editDiaryAtRandom(
  {random, cluster, model, sender},
  specialist,
) {
  const date = new Date(cluster.now + random.between(1, 3) * DAY_MS)
    .toISOString()
    .slice(0, 10);
  const time = (minute: number) =>
    new Date(Date.parse(date) + minute * 60_000).toISOString();
  const minute = 9 * 60 + random.between(0, 60) * 5;
  const edit = {
    clientId: randomUUID(),
    overVisits: random.pick(['ask', 'keep', 'cancel']),
    cancelVisitIds: [...model.visits.keys()].slice(-400),
  };
  const noteCovered = ({affectedVisitIds = []}, sentAt) => {
    if (edit.overVisits !== 'cancel') return;
    for (const id of affectedVisitIds)
      model.changed(id, {status: 'cancelled'}, sentAt);
  };
  const add = (name, remove, body) =>
    sender.send(
      specialist,
      name,
      {body: {...edit, ...body}},
      (reply, sentAt) => {
        model.entryExists(reply.id, true, sentAt);
        noteCovered(reply, sentAt);
        specialist.removable.push([remove, reply.id]);
      },
    );

  if (specialist.removable.length > 0 && random.chance(0.7)) {
    const [name, id] = specialist.removable.pop();
    const parts = {params: {id}, query: {clientId: randomUUID()}};
    return sender.send(specialist, name, parts, (_, sentAt) =>
      model.entryExists(id, false, sentAt),
    );
  }
  const opens = random.pick(['08:30', '09:00', '10:00']);
  return random.pick([
    () =>
      add('addBlock', 'removeBlock', {
        start: time(minute),
        end: time(minute + random.between(5, 90)),
        repeat: random.chance(0.3) ? {everyWeeks: 1} : undefined,
      }),
    () => add('addTimeOff', 'removeTimeOff', {startDate: date, endDate: date}),
    () =>
      add('addExtraHours', 'removeExtraHours', {
        date,
        startTime: '15:00',
        endTime: '17:10',
      }),
    () =>
      sender.send(
        specialist,
        'putAvailability',
        {body: {...edit, rules: hours(EVERY_DAY, opens, '15:00')}},
        (reply, sentAt) => {
          model.opensAt(specialist.id, opens, sentAt);
          noteCovered(reply, sentAt);
        },
      ),
  ])();
}
