import type {ApiError, ErrorCode} from '@physio/contract';

/** A request that is turned down. Its message is shown to the user. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ApiError, 'code' | 'message'> = {},
  ) {
    super(message);
  }
}

/** Something that the operator must put right. Printed without a stack. */
export class OperatorError extends Error {}

export class DatabaseInUse extends OperatorError {}

export function invalidInput(fields: Record<string, string>): Refusal {
  const message = Object.entries(fields)
    .map(([field, problem]) => `${field}: ${problem}`)
    .join('; ');
  return new Refusal('invalid_input', message, {fields});
}

/** Also the answer for what exists but is someone else's. */
export function notFound(what: string): Refusal {
  return new Refusal('not_found', `There is no such ${what}`);
}

export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row == null) throw notFound(what);
  return row;
}
