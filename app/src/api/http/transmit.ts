import {
  exchange,
  pathOf,
  type Reply,
  type RequestParts,
  type Result,
} from '@physio/client';
import type {EndpointName} from '@physio/contract';
import {serverAddress} from '@/lib/serverAddress';
import {noteReachability} from './replies';
import {noteServerTime} from './serverClock';

export function urlOf(name: EndpointName, request: RequestParts): string {
  return serverAddress() + pathOf(name, request);
}

/** One HTTP exchange, which also tells the app the server's time and whether it answers. */
export async function transmit<Name extends EndpointName>(
  name: Name,
  request: RequestParts,
  token?: string,
): Promise<Result<Reply<Name>>> {
  const {result, serverTime} = await exchange(
    serverAddress(),
    name,
    request,
    token,
  );
  noteServerTime(serverTime);
  return noteReachability(result);
}
