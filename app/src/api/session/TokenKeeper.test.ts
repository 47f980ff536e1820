import {readTokens, writeTokens} from '@/lib/tokens';
import {noteServerTime} from '../http/serverClock';
import {transmit} from '../http/transmit';
import {TokenKeeper} from './TokenKeeper';

jest.mock('../http/transmit', () => ({transmit: jest.fn()}));
jest.mock('@/lib/tokens', () => {
  let stored: string | null = null;
  return {
    readTokens: jest.fn(async () => stored),
    writeTokens: async (tokens: string) => void (stored = tokens),
    eraseTokens: async () => void (stored = null),
  };
});

const server = transmit as jest.Mock;
const failure = (code: string) => ({error: {code, message: code}});

function session(serial: number, {sub = 'ana', lifeS = 900} = {}) {
  const claims = {sub, role: 'patient', serial, exp: Date.now() / 1000 + lifeS};
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return {accessToken: `h.${payload}.s`, refreshToken: `refresh-${serial}`};
}

/** A call that only the given session may make. */
const acceptOnly = ({accessToken}: {accessToken: string}) =>
  jest.fn(async (token: string) =>
    token === accessToken ? {data: 'ok'} : failure('unauthenticated'),
  );

async function signedIn(first = session(1)) {
  const keeper = new TokenKeeper();
  await keeper.begin(first);
  return keeper;
}

const refreshBodies = () => server.mock.calls.map(([, {body}]) => body);

beforeEach(() => {
  server.mockReset();
  noteServerTime(new Date().toISOString());
});

it('restores the user and role with no request', async () => {
  await signedIn();
  const keeper = new TokenKeeper();
  await keeper.restore();

  expect(keeper.identity.get()).toEqual({
    status: 'signedIn',
    userId: 'ana',
    role: 'patient',
  });
  expect(server).not.toHaveBeenCalled();
});

it('starts signed out when the stored tokens are damaged', async () => {
  await writeTokens('{"accessToken":');
  const keeper = new TokenKeeper();
  await keeper.restore();
  expect(keeper.identity.get().status).toBe('signedOut');
});

it('shares one refresh among calls that get a 401 together', async () => {
  const keeper = await signedIn();
  const next = session(2);
  server.mockResolvedValue({data: next});

  const results = await Promise.all(
    [1, 2, 3].map(() => keeper.authorised(acceptOnly(next))),
  );

  expect(results).toEqual(Array(3).fill({data: 'ok'}));
  expect(server).toHaveBeenCalledTimes(1);
  expect(await readTokens()).toContain('refresh-2');
});

it("refreshes before expiry, by the server's clock", async () => {
  const keeper = await signedIn();
  const next = session(2, {lifeS: 1800});
  server.mockResolvedValue({data: next});
  noteServerTime(new Date(Date.now() + 870_000).toISOString());
  const attempt = acceptOnly(next);

  expect(await keeper.authorised(attempt)).toEqual({data: 'ok'});
  expect(attempt).toHaveBeenCalledTimes(1);
});

it.each(['unreachable', 'internal_error', 'rate_limited'])(
  'stays signed in after %s, and repeats the same refresh after a restart',
  async code => {
    const keeper = await signedIn(session(1, {lifeS: -1}));
    server.mockResolvedValue(failure(code));
    expect(await keeper.authorised(jest.fn())).toEqual(failure(code));
    expect(keeper.identity.get().status).toBe('signedIn');

    const restarted = new TokenKeeper();
    await restarted.restore();
    await restarted.authorised(jest.fn());
    const [first, second] = refreshBodies();
    expect(first).toEqual({
      refreshToken: 'refresh-1',
      clientId: expect.any(String),
    });
    expect(second).toEqual(first);
  },
);

it('renews nothing behind a locked screen, where the new tokens could not be stored', async () => {
  const keeper = await signedIn(session(1, {lifeS: -1}));
  jest.mocked(readTokens).mockRejectedValueOnce(new Error('Device locked'));

  expect((await keeper.authorised(jest.fn())).error.code).toBe('unreachable');
  expect(server).not.toHaveBeenCalled();
  expect(keeper.identity.get().status).toBe('signedIn');
});

it('signs out when the refresh is refused', async () => {
  const keeper = await signedIn();
  server.mockResolvedValue(failure('unauthenticated'));
  await keeper.authorised(acceptOnly(session(2)));

  expect(keeper.identity.get()).toEqual({status: 'signedOut', expired: true});
  expect(await readTokens()).toBeNull();
});

it('refreshes with the token that another tab stored', async () => {
  const keeper = await signedIn();
  await signedIn(session(2));
  const next = session(3);
  server.mockResolvedValue({data: next});

  expect(await keeper.authorised(acceptOnly(next))).toEqual({data: 'ok'});
  expect(refreshBodies()).toMatchObject([{refreshToken: 'refresh-2'}]);
});

it('sends one clientId from two tabs that keep refreshing together', async () => {
  const first = await signedIn();
  const second = new TokenKeeper();
  await second.restore();
  for (const next of [session(2), session(3)]) {
    server.mockResolvedValue({data: next});
    await Promise.all(
      [first, second].map(tab => tab.authorised(acceptOnly(next))),
    );
  }

  const [a, b, c, d] = refreshBodies();
  expect([b, d]).toEqual([a, c]);
  expect(c.clientId).not.toBe(a.clientId);
});

it("never repeats one user's call as the next user", async () => {
  const keeper = await signedIn();
  const attempt = jest.fn(async () => {
    await keeper.end();
    await keeper.begin(session(2, {sub: 'tom'}));
    return failure('unauthenticated');
  });
  await keeper.authorised(attempt);

  expect(attempt).toHaveBeenCalledTimes(1);
  expect(server.mock.calls).toEqual([
    ['logout', {body: {refreshToken: 'refresh-1'}}],
  ]);
});

it('stores nothing from a refresh that lands after sign-out', async () => {
  const keeper = await signedIn(session(1, {lifeS: -1}));
  server.mockImplementationOnce(async () => {
    await keeper.end();
    return {data: session(2)};
  });
  await keeper.authorised(jest.fn());

  expect(await readTokens()).toBeNull();
  expect(keeper.identity.get()).toEqual({status: 'signedOut', expired: false});
});
