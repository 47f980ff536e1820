import {inspect} from 'node:util';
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

/** Keys that say what went wrong. Any other may hold a request or a secret. */
const TELLING_KEY =
  /^(name|type|code|errno|status|statusCode|message|reason|description|details?|errors?)$/;

function tellingParts(value: unknown, depth: number): unknown {
  if (value instanceof Error) return value.message;
  if (typeof value !== 'object' || value === null) return value;
  if (depth === 0) return '…';
  if (Array.isArray(value))
    return value.map(item => tellingParts(item, depth - 1));
  return Object.fromEntries(
    Object.entries(value).map(([key, part]) => [
      key,
      TELLING_KEY.test(key) ? tellingParts(part, depth - 1) : '…',
    ]),
  );
}

/** One line for the log. Code that is not ours can throw anything, null too. */
export function describeThrown(thrown: unknown): string {
  // A name with several addresses fails with one error each, and no message.
  if (thrown instanceof AggregateError && !thrown.message)
    return thrown.errors.map(describeThrown).join('; ');
  const parts = tellingParts(thrown, 3);
  return typeof parts === 'string'
    ? parts
    : inspect(parts, {breakLength: Infinity, compact: true});
}
