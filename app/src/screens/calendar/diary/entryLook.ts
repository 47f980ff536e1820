import {phaseOf} from '@/domain/appointment/visitState';
import type {DiaryEntry} from '@/domain/calendar/diaryDay';

/** A box has the height of its time, so its text cannot grow far. Larger text gets the list. */
export const MOST_TEXT_SCALE = 1.2;

type Look =
  | 'visit'
  | 'over'
  | 'pending'
  | 'clash'
  | 'offer'
  | 'block'
  | 'busy'
  | 'free';

const LOOKS: Record<Look, string> = {
  visit: 'border-l-[3px] border-accent bg-tint',
  over: 'border-l-[3px] border-line bg-well',
  pending: 'border-l-[3px] border-warning bg-warning-soft',
  clash: 'border-l-[3px] border-danger bg-danger-soft',
  offer: 'border border-dashed border-info bg-info-soft',
  block: 'bg-well',
  busy: '',
  free: 'border border-dashed border-line',
};

function lookOf(entry: DiaryEntry): Look {
  if (entry.kind === 'unsent') return 'pending';
  if (entry.kind !== 'visit') return entry.kind;
  if (entry.isOverBusy) return 'clash';
  if (entry.visit.status === 'requested') return 'pending';
  return phaseOf(entry.visit) === 'over' ? 'over' : 'visit';
}

/** The classes of an entry's surface. Its words say the same, so colour carries no meaning alone. */
export function surfaceOf(entry: DiaryEntry): string {
  return LOOKS[lookOf(entry)];
}
