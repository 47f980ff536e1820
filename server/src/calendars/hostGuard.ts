import type {Agent} from 'node:http';
import ipaddr from 'ipaddr.js';
import {RequestFilteringHttpsAgent} from 'request-filtering-agent';
import {ReadFailure} from './failures';

/** ipaddr.js calls the unassigned rest of IPv6 unicast too. */
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(text: string): boolean {
  const address = ipaddr.process(text);
  return (
    address.range() === 'unicast' &&
    (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6))
  );
}

/** It checks the very addresses that it connects to, so a name cannot change in between. */
const publicOnly = new RequestFilteringHttpsAgent({
  // The library's own refusals have no type, so the filter makes them all.
  allowPrivateIPAddress: true,
  allowMetaIPAddress: true,
  filter(address) {
    if (!isPublicAddress(address)) throw new ReadFailure('not_public');
    return true;
  },
});

export function isListed(url: URL, calendarHosts: string[]): boolean {
  const port = url.port || (url.protocol === 'http:' ? 80 : 443);
  return [url.hostname, `${url.hostname}:${port}`].some(entry =>
    calendarHosts.includes(entry),
  );
}

/** The agent for one request, or none for a host that the operator has listed. */
export function guardFor(url: URL, calendarHosts: string[]): Agent | undefined {
  if (isListed(url, calendarHosts)) return undefined;
  if (url.protocol !== 'https:') throw new ReadFailure('not_https');
  return publicOnly;
}
