import type {Reply, RequestOf, RequestParts, Result} from '@physio/client';
import {
  endpoints,
  limits,
  type Endpoint,
  type EndpointName,
  type Page,
} from '@physio/contract';
import {transmit} from './http/transmit';
import {tokenKeeper} from './session/TokenKeeper';

export function isVisitor(): boolean {
  return tokenKeeper.identity.get().status === 'signedOut';
}

/** Calls an endpoint as the signed-in user. A failure is a result, never thrown. */
export function call<Name extends EndpointName>(
  name: Name,
  request: RequestOf<Name>,
): Promise<Result<Reply<Name>>> {
  const parts = request as RequestParts;
  const {access, admitsVisitors}: Endpoint = endpoints[name];
  return access === 'public' || (admitsVisitors && isVisitor())
    ? transmit(name, parts)
    : tokenKeeper.authorised(token => transmit(name, parts, token));
}

/** Follows a list's cursors to its end. */
export async function everyPage<Item>(
  getPage: (query: {
    cursor?: string;
    limit: number;
  }) => Promise<Result<Page<Item>>>,
): Promise<Result<Item[]>> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await getPage({cursor, limit: limits.maxPageSize});
    if (page.error) return page;
    items.push(...page.data.items);
    cursor = page.data.nextCursor ?? undefined;
  } while (cursor);
  return {data: items};
}
