import {endpoints} from '@physio/contract';
import {expect} from 'vitest';
import type {Random} from '../../src/demo/random';
import {tick} from './register';

/** Sends the requests of random traffic, and keeps count of how they end. */
export class Sender {
  readonly outcomes = new Map<string, number>();
  /** Requests that got no answer, to be sent again as the app's queue would. */
  private unanswered: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly cluster,
    private readonly random: Random,
    private readonly expectsCrashes: boolean,
  ) {}

  /** `onSuccess` also learns when the request was first sent. */
  async send(
    person,
    name,
    parts,
    onSuccess = (_body, _sentAt): unknown => null,
    sentAt = tick(),
  ) {
    let reply;
    try {
      reply = await person.call(
        name,
        parts,
        this.random.pick(this.cluster.urls),
      );
    } catch (error) {
      if (!this.expectsCrashes) throw error;
      if (endpoints[name].method !== 'GET')
        this.unanswered.push(() =>
          this.send(person, name, parts, onSuccess, sentAt),
        );
      return;
    }
    const outcome = `${name} ${reply.body.code ?? 'ok'}`;
    expect(
      [200, 201, 204, 400, 402, 404, 409],
      `${outcome}: ${reply.body.message}`,
    ).toContain(reply.status);
    this.outcomes.set(outcome, (this.outcomes.get(outcome) ?? 0) + 1);
    if (reply.status < 300) await onSuccess(reply.body, sentAt);
  }

  async sendUnansweredAgain() {
    const again = this.unanswered;
    this.unanswered = [];
    await Promise.all(again.map(request => request()));
  }
}
