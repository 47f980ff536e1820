import type {ApiError, ErrorCode} from '@physio/contract';

const REASONS = [
  'slot_taken',
  'patient_busy',
  'slot_unavailable',
] as const satisfies ErrorCode[];

/** A start that the server refused, and the nearest ones that it offered. */
export interface LostTime {
  start: string;
  reason: (typeof REASONS)[number];
  alternatives: string[];
}

/** Null when the refusal was about something other than the time. */
export function lostTimeOf(
  error: {code: string} & Pick<ApiError, 'alternatives' | 'isOwnVisit'>,
  start: string,
): LostTime | null {
  const reason = error.isOwnVisit
    ? 'patient_busy'
    : REASONS.find(code => code === error.code);
  if (!reason) return null;
  return {start, reason, alternatives: error.alternatives ?? []};
}
