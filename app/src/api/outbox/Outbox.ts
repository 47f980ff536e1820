import {Observable, type Result} from '@physio/client';
import {i18n} from '@/i18n';
import {hasNetwork} from '@/lib/network';
import {followUps, freshProgress, kindOf, withFields, type Kind} from './items';
import {Lane, type Step} from './Lane';
import {keepOnly, removeItem, saveItem} from './storage';
import type {OutboxItem, Outcome} from './types';
import {afterAttempt} from './verdict';

interface Ports {
  /** Null if it stopped short because the item was withdrawn. */
  deliver: (
    item: OutboxItem,
    withdrawn: AbortSignal,
  ) => Promise<Result<unknown> | null>;
  /** Whether the item can go, unseen, once the server has done it. */
  endsQuietly: (item: OutboxItem) => boolean;
  /** The server did or refused the item. `late`: its screen no longer waits. */
  onSettled: (item: OutboxItem, late: boolean) => void;
}

interface Caller {
  resolve: (outcome: Outcome<unknown>) => void;
  /** Whether the caller will show a refusal. If not, the item stays to show it. */
  showsRefusal: () => boolean;
}

// The item lives on in memory, and repeating a stored one later changes nothing.
const ignoreStorageFault = (): undefined => undefined;

function appFault(error: unknown): Result<never> {
  console.warn('A write could not be sent', error);
  return {error: {code: 'internal_error', message: i18n.t('sync:appFault')}};
}

/** One user's writes: stored first, then sent in order until the server answers. */
export class Outbox {
  /** Oldest first. */
  readonly items = new Observable<readonly OutboxItem[]>([]);
  /** The clientIds whose outcome a screen is waiting for. */
  readonly awaited = new Observable<readonly string[]>([]);
  private readonly callers = new Map<string, Caller>();
  // A lane for each kind, so that a slow upload delays no booking and no other thread.
  private readonly lanes = new Map<Kind, Lane>();
  /** By clientId, what stops each attempt that is under way. */
  private readonly attempts = new Map<string, AbortController>();
  private owner: {userId: string} | null = null;

  constructor(private readonly ports: Ports) {}

  /** Takes up this user's stored items, and erases those of anyone else. */
  async open(userId: string): Promise<void> {
    this.close();
    const owner = (this.owner = {userId});
    const stored = await keepOnly(userId).catch(() => []);
    if (this.owner !== owner) return;
    this.items.set(stored);
    this.flush();
  }

  /** Stops, and leaves the items stored for their user's return. */
  close(): void {
    this.owner = null;
    this.release(this.items.get());
    this.items.set([]);
    this.attempts.forEach(attempt => attempt.abort());
    this.lanes.forEach(lane => lane.rest());
  }

  async wipe(): Promise<void> {
    this.close();
    await keepOnly(null).catch(ignoreStorageFault);
  }

  flush(): void {
    const kinds = [...this.lanes.keys(), ...this.items.get().map(kindOf)];
    new Set(kinds).forEach(kind => this.wake(kind));
  }

  /** Resolves with the server's answer, or as queued once the queue stalls. */
  async send(
    item: OutboxItem,
    showsRefusal: () => boolean,
  ): Promise<Outcome<unknown>> {
    const {clientId} = item;
    const outcome = new Promise<Outcome<unknown>>(resolve =>
      this.callers.set(clientId, {resolve, showsRefusal}),
    );
    this.awaited.set([...this.callers.keys()]);
    if (!(await this.add(item))) {
      const message = i18n.t('sync:notStored');
      const error = {code: 'internal_error', message} as const;
      this.answer({clientId, status: 'refused', error});
    }
    return outcome;
  }

  /** Queues an item that nobody waits for. False if it could not be stored. */
  async add(item: OutboxItem): Promise<boolean> {
    const {owner} = this;
    if (!owner) return false;
    // Otherwise an earlier save with a photo would arrive last, and undo this one.
    const followsUpload = this.waiting('upload').some(
      ({name}) => name === item.name,
    );
    const queued = {...item, ...freshProgress(this.items.get()), followsUpload};
    try {
      await saveItem(owner.userId, queued);
    } catch {
      return false;
    }
    if (this.owner !== owner) return false;
    this.show(queued);
    this.wake(kindOf(queued));
    return true;
  }

  /** Sends a refused item again, with some of its fields changed if need be. */
  async retry(clientId: string, fields = {}): Promise<Outcome<unknown>> {
    const item = this.find(clientId);
    if (item?.status !== 'refused') {
      this.flush();
      return {clientId, status: 'queued'};
    }
    return this.send(withFields(item, fields), () => false);
  }

  /** Withdraws or dismisses an item, and deletes its files. */
  async remove(clientId: string): Promise<void> {
    const gone = this.find(clientId);
    if (!gone) return;
    this.items.set(this.items.get().filter(item => item !== gone));
    this.attempts.get(clientId)?.abort();
    this.release([gone]);
    this.flush();
    await removeItem(this.owner?.userId ?? '', gone).catch(ignoreStorageFault);
  }

  private wake(kind: Kind): void {
    const lane = this.lanes.get(kind) ?? new Lane(() => this.sendNext(kind));
    this.lanes.set(kind, lane);
    lane.wake();
  }

  private async sendNext(kind: Kind): Promise<Step> {
    const {owner} = this;
    const [item] = this.waiting(kind);
    if (!item) return 'empty';
    const hadNetwork = hasNetwork();
    // Stored before the attempt, because the app may be killed during it.
    if (hadNetwork && !item.mayHaveArrived)
      await this.update({...item, mayHaveArrived: true});
    if (this.owner !== owner || !this.find(item.clientId)) return 'advanced';
    const attempt = new AbortController();
    this.attempts.set(item.clientId, attempt);
    // A fault of the app's own counts as a server's does, so the item stands aside in the end.
    const result = await this.ports
      .deliver(item, attempt.signal)
      .catch(appFault);
    this.attempts.delete(item.clientId);
    if (!result || this.owner !== owner) return 'advanced';
    const after = afterAttempt(item, result, hadNetwork);
    if (after.status !== 'waiting') {
      await this.settle(after);
      return 'advanced';
    }
    await this.update(after);
    this.release(this.waiting(kind));
    return 'stalled';
  }

  private async settle(item: OutboxItem): Promise<void> {
    const {clientId, reply, error} = item;
    const caller = this.callers.get(clientId);
    try {
      this.ports.onSettled(item, !caller);
    } catch (fault) {
      // The server has answered, so sending the item again would mend nothing.
      console.warn('The reply to a write could not be shown', fault);
    }
    // Withdrawn in mid-flight and too late: the user must learn that it was done.
    if (!error && !this.find(clientId)) this.show(item);
    for (const next of followUps(item)) await this.add(next);
    const seen = error
      ? caller?.showsRefusal()
      : caller !== undefined || this.ports.endsQuietly(item);
    // The files of a refusal on show go back to its form, for another try.
    const files = error && seen ? [] : item.files;
    const surveyPhotos = error && !seen ? item.surveyPhotos : undefined;
    await this.update({...item, files, surveyPhotos});
    this.callers.delete(clientId);
    if (seen) await this.remove(clientId);
    caller?.resolve(
      error
        ? {clientId, status: 'refused', error, kept: !seen}
        : {clientId, status: 'done', reply},
    );
    this.awaited.set([...this.callers.keys()]);
  }

  private waiting(kind: Kind): OutboxItem[] {
    return this.items
      .get()
      .filter(item => item.status === 'waiting' && kindOf(item) === kind);
  }

  private find(clientId: string): OutboxItem | undefined {
    return this.items.get().find(item => item.clientId === clientId);
  }

  private show(item: OutboxItem): void {
    const rest = this.items.get().filter(it => it.clientId !== item.clientId);
    this.items.set([...rest, item].sort((a, b) => a.position - b.position));
  }

  private async update(item: OutboxItem): Promise<void> {
    if (!this.owner || !this.find(item.clientId)) return;
    this.show(item);
    await saveItem(this.owner.userId, item).catch(ignoreStorageFault);
  }

  private release(items: readonly OutboxItem[]): void {
    items.forEach(({clientId}) => this.answer({clientId, status: 'queued'}));
  }

  private answer(outcome: Outcome<unknown>): void {
    const caller = this.callers.get(outcome.clientId);
    if (!caller) return;
    this.callers.delete(outcome.clientId);
    this.awaited.set([...this.callers.keys()]);
    caller.resolve(outcome);
  }
}
