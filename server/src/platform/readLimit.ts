import {setTimeout} from 'node:timers/promises';
import {LRUCache} from 'lru-cache';
import {RateLimited} from './rateLimit';

/** A long reply takes long to make, so each `bytesPerRead` of it is one more read. */
export const READ_LIMIT = {burst: 200, perSecond: 10, bytesPerRead: 20_000};

const GAP_MS = 1000 / READ_LIMIT.perSecond;
const LONGEST_WAIT_MS = 1000;
const REMEMBERED_READERS = 20_000;

/**
 * A token bucket for each reader, who is an account or a network address. It
 * is in memory, since a query for each read would be the very load that it
 * holds off, and it runs on a timer that a step of the clock does not move.
 */
export class ReadLimit {
  private readonly fullAt = new LRUCache<string, number>({
    max: REMEMBERED_READERS,
  });

  /** When the reader's bucket would be full again after so many more reads. */
  private fullAfter(reader: string, reads: number, now: number): number {
    return Math.max(this.fullAt.get(reader) ?? now, now) + reads * GAP_MS;
  }

  /** Waits for the reader's turn, or throws if that is too far off. */
  async takeTurn(reader: string): Promise<void> {
    const now = performance.now();
    const fullAt = this.fullAfter(reader, 1, now);
    const waitMs = Math.round(fullAt - now) - READ_LIMIT.burst * GAP_MS;
    if (waitMs > LONGEST_WAIT_MS)
      throw new RateLimited(Math.ceil((waitMs - LONGEST_WAIT_MS) / 1000));
    this.fullAt.set(reader, fullAt);
    if (waitMs > 0) await setTimeout(waitMs);
  }

  countReply(reader: string, bytes: number): void {
    const reads = Math.floor(bytes / READ_LIMIT.bytesPerRead);
    if (reads > 0)
      this.fullAt.set(reader, this.fullAfter(reader, reads, performance.now()));
  }
}
