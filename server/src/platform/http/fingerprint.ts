import {createHash} from 'node:crypto';

/** The validated input, without the fields that a schema's default added to it. */
function asSent(validated: unknown, sent: unknown): unknown {
  if (
    !validated ||
    !sent ||
    typeof validated !== 'object' ||
    typeof sent !== 'object'
  )
    return validated;
  const sentAt = (key: string | number): unknown =>
    (sent as Record<string, unknown>)[key];
  return Array.isArray(validated)
    ? validated.map((item, index) => asSent(item, sentAt(index)))
    : Object.fromEntries(
        Object.entries(validated)
          .filter(([key]) => Object.hasOwn(sent, key))
          .map(([key, value]) => [key, asSent(value, sentAt(key))]),
      );
}

export interface RequestInput {
  query: unknown;
  body: unknown;
}

/**
 * Tells the repeat of a request from another use of its clientId. Receipts keep
 * it for a year, so it must not change with a release: a schema may gain
 * fields, with defaults too, but its old fields must keep their order.
 */
export function fingerprintOf(
  name: string,
  params: unknown,
  validated: RequestInput,
  sent: RequestInput,
): string {
  const {query, body} = asSent(validated, sent) as RequestInput;
  return createHash('sha256')
    .update(JSON.stringify([name, params, query, body]))
    .digest('base64url');
}
