import {DAY_MS, MINUTE_MS, type SlotList} from '@physio/contract';
import {LRUCache} from 'lru-cache';
import {toIsoMinutes} from './days';
import type {VersionedDiary} from './diaryStore';
import {
  bookableRange,
  findStarts,
  firstSlot,
  holdsTime,
  withoutVisitAt,
  type Diary,
  type SlotRequest,
} from './slots';
import type {Span} from './spans';
import {zoneNamed} from './zones';

interface ListRequest extends Required<SlotRequest> {
  /** The start of a visit that is moving. */
  leaving?: number;
}

function slotList(diary: Diary, request: ListRequest): SlotList {
  const {now, range} = request;
  const {slots, best} = findStarts(diary, request);
  const beyond: Span = {start: range.end, end: Infinity};
  const next = firstSlot(diary, {...request, range: beyond});
  return {
    timeZone: diary.timeZone,
    slots: toIsoMinutes(slots),
    best: toIsoMinutes(best),
    offsets: zoneNamed(diary.timeZone).offsetsOver({
      start: Math.floor(now / DAY_MS) * DAY_MS,
      end: bookableRange(now).end,
    }),
    nextSlot: next === null ? null : new Date(next).toISOString(),
  };
}

const replies = new LRUCache<string, Buffer>({
  maxSize: 4 * 1024 * 1024,
  sizeCalculation: (json, key) => json.length + key.length,
});

/** All that a reply depends on. Starts are whole minutes, so edges can be too. */
function keyOf(diary: VersionedDiary, request: ListRequest): string {
  const {service, leaving, now, range, patientVisits} = request;
  const bookable = bookableRange(now);
  return [
    diary.version,
    diary.visits.reduce(
      (count, visit) => count + Number(holdsTime(visit, now)),
      0,
    ),
    service.durationMin,
    service.mode,
    leaving,
    ...[range.start, range.end, bookable.start, bookable.end].map(edge =>
      Math.ceil(edge / MINUTE_MS),
    ),
    ...patientVisits
      .filter(visit => holdsTime(visit, now))
      .flatMap(({start, end}) => [start, end]),
  ].join();
}

/** A `SlotList` as JSON. All who watch a diary ask for it at the same moment. */
export function slotReply(diary: VersionedDiary, request: ListRequest): Buffer {
  const key = keyOf(diary, request);
  let json = replies.get(key);
  if (!json) {
    const {leaving, patientVisits} = request;
    const list = slotList(
      {...diary, visits: withoutVisitAt(diary.visits, leaving)},
      {...request, patientVisits: withoutVisitAt(patientVisits, leaving)},
    );
    json = Buffer.from(JSON.stringify(list));
    replies.set(key, json);
  }
  return json;
}
