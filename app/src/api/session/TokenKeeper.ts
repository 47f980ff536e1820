import {Observable, type Failure, type Result} from '@physio/client';
import {
  ERROR_STATUS,
  type AccessClaims,
  type Role,
  type Session,
} from '@physio/contract';
import {jwtDecode} from 'jwt-decode';
import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {i18n} from '@/i18n';
import {isInFront} from '@/lib/foreground';
import {eraseTokens, readTokens, writeTokens} from '@/lib/tokens';
import {unreachable} from '../http/replies';
import {serverNow} from '../http/serverClock';
import {transmit} from '../http/transmit';

const REFRESH_AHEAD_MS = 60_000;

const storedTokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Goes with the refresh token, so that a lost reply can be asked for again. */
  clientId: z.string(),
});
type Tokens = z.output<typeof storedTokens>;

export type Identity =
  | {status: 'unknown'}
  | {status: 'signedOut'; expired: boolean}
  | {status: 'signedIn'; userId: string; role: Role};

function claimsOf({accessToken}: Tokens): AccessClaims {
  return jwtDecode<AccessClaims>(accessToken);
}

/** Null when there are none, and undefined when they cannot be read. */
async function loadTokens(): Promise<Tokens | null | undefined> {
  try {
    const text = await readTokens();
    if (text === null) return null;
    const tokens = storedTokens.parse(JSON.parse(text));
    return claimsOf(tokens).sub ? tokens : undefined;
  } catch {
    return undefined;
  }
}

export function signedOut(): {error: Failure} {
  return {error: {code: 'unauthenticated', message: i18n.t('sync:signedOut')}};
}

function endsSession({code}: Failure): boolean {
  return code !== 'unreachable' && [401, 403].includes(ERROR_STATUS[code]);
}

/** Holds the session's tokens and renews them. */
export class TokenKeeper {
  readonly identity = new Observable<Identity>({status: 'unknown'});
  private tokens: Tokens | null = null;
  /** The last write failed, so storage holds older tokens than memory. */
  private storageIsBehind = false;
  private renewal: Promise<Result<Tokens>> | null = null;

  async restore(): Promise<void> {
    const stored = await loadTokens();
    if (stored) this.open(stored);
    else this.forget({expired: false});
  }

  async begin(session: Session): Promise<void> {
    this.open(await this.store(session));
  }

  /** Works offline too: the tokens go at once, and the server hears if it can. */
  async end(): Promise<void> {
    const refreshToken = this.tokens?.refreshToken;
    this.tokens = null;
    await eraseTokens().catch(() => undefined);
    this.forget({expired: false});
    if (refreshToken) void transmit('logout', {body: {refreshToken}});
  }

  /** Drops the session from memory only. */
  forget({expired}: {expired: boolean}): void {
    this.tokens = null;
    this.renewal = null;
    this.identity.set({status: 'signedOut', expired});
  }

  /** Runs `attempt` with a live token, and once more with a new one after a 401. */
  async authorised<Data>(
    attempt: (token: string) => Promise<Result<Data>>,
  ): Promise<Result<Data>> {
    const identity = this.identity.get();
    const tokens = await this.liveTokens();
    if (tokens.error) return tokens;
    const result = await attempt(tokens.data.accessToken);
    if (result.error?.code !== 'unauthenticated') return result;
    // One user's request must never be repeated as the next user.
    if (this.identity.get() !== identity) return signedOut();
    const renewed = await this.renew(tokens.data);
    return renewed.error ? renewed : attempt(renewed.data.accessToken);
  }

  private async liveTokens(): Promise<Result<Tokens>> {
    const {tokens} = this;
    if (!tokens) return signedOut();
    const leftMs = (): number => claimsOf(tokens).exp * 1000 - serverNow();
    if (leftMs() > REFRESH_AHEAD_MS) return {data: tokens};
    const renewed = await this.renew(tokens);
    const stillGood = this.tokens === tokens && leftMs() > 0;
    return renewed.error && stillGood ? {data: tokens} : renewed;
  }

  /** Everyone who holds the same stale tokens shares one call. */
  private async renew(stale: Tokens): Promise<Result<Tokens>> {
    if (!this.tokens) return signedOut();
    if (this.tokens !== stale) return {data: this.tokens};
    const renewal = (this.renewal ??= this.rotate(stale));
    const result = await renewal;
    if (this.renewal === renewal) this.renewal = null;
    return result;
  }

  private async rotate(stale: Tokens): Promise<Result<Tokens>> {
    const stored = await loadTokens();
    if (this.tokens !== stale) return signedOut();
    // A locked Android phone can neither read nor store tokens, and renewing would spend the stored ones.
    if (stored === undefined && !isInFront()) return unreachable();
    if (stored && claimsOf(stored).sub !== claimsOf(stale).sub) {
      this.forget({expired: true});
      return signedOut();
    }
    // Tabs share one session, so all must send the stored token and its clientId.
    const {refreshToken, clientId} =
      stored && !this.storageIsBehind ? stored : stale;
    const reply = await transmit('refresh', {body: {refreshToken, clientId}});
    if (this.tokens !== stale) return signedOut();
    if (reply.data) {
      const tokens = await this.store(reply.data);
      if (this.tokens !== stale) return signedOut();
      this.tokens = tokens;
      return {data: tokens};
    }
    if (!endsSession(reply.error)) return reply;
    await eraseTokens().catch(() => undefined);
    this.forget({expired: true});
    return signedOut();
  }

  private async store({accessToken, refreshToken}: Session): Promise<Tokens> {
    const tokens = {accessToken, refreshToken, clientId: uuid()};
    // If this fails, the session still works until the app closes.
    this.storageIsBehind = await writeTokens(JSON.stringify(tokens)).then(
      () => false,
      () => true,
    );
    return tokens;
  }

  private open(tokens: Tokens): void {
    const {sub: userId, role} = claimsOf(tokens);
    this.tokens = tokens;
    this.identity.set({status: 'signedIn', userId, role});
  }
}

export const tokenKeeper = new TokenKeeper();
