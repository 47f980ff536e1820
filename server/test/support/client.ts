import {randomUUID} from 'node:crypto';
import {endpoints, type EndpointName} from '@physio/contract';

export interface Parts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export function pathOf(
  name: EndpointName,
  {params = {}, query = {}}: Parts = {},
) {
  const path = endpoints[name].path.replace(/:(\w+)/g, (_, key) => params[key]);
  const search = new URLSearchParams(
    Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, String(value)]),
  );
  return search.size > 0 ? `${path}?${search}` : path;
}

/** Calls the API over HTTP, by the contract's endpoint names. */
export class Client {
  session;
  private refreshing;

  constructor(public url: string) {}

  get id(): string {
    return this.session.user.id;
  }

  async send(name: EndpointName, parts: Parts = {}, url = this.url) {
    const {body} = parts;
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + pathOf(name, parts), {
      method: endpoints[name].method,
      headers: {
        ...(isJson && {'content-type': 'application/json'}),
        ...(this.session && {
          authorization: `Bearer ${this.session.accessToken}`,
        }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const type = response.headers.get('content-type') ?? '';
    return {
      status: response.status,
      headers: response.headers,
      body: type.includes('json') ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** Like the app, it renews a token that a jump of the clock has ended. */
  async call(name: EndpointName, parts: Parts = {}, url = this.url) {
    const session = this.session;
    const response = await this.send(name, parts, url);
    if (response.body.code !== 'unauthenticated' || !session) return response;
    if (session === this.session) {
      this.refreshing ??= this.renew(url).finally(
        () => (this.refreshing = undefined),
      );
      await this.refreshing;
    }
    // The clock may jump again before the second try arrives.
    return session === this.session ? response : this.call(name, parts, url);
  }

  private async renew(url: string) {
    const {refreshToken} = this.session;
    this.session.clientId ??= randomUUID();
    const body = {refreshToken, clientId: this.session.clientId};
    const renewed = await this.send('refresh', {body}, url);
    if (renewed.status === 200) this.session = renewed.body;
  }

  /** The reply's body. Anything but success throws. */
  async ok(name: EndpointName, parts: Parts = {}, url = this.url) {
    const {status, body} = await this.call(name, parts, url);
    if (status >= 300) {
      throw new Error(`${name} gave ${status}: ${JSON.stringify(body)}`);
    }
    return body;
  }
}
