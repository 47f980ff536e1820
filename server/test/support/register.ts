let ticks = 0;
/** Orders the sending and the answering of requests within this test. */
export const tick = () => ++ticks;

/**
 * One value that acknowledged writes compete for. Writes that overlap may land
 * in either order, but one that was answered before another was sent has lost.
 */
export class Register {
  private writes = [];

  constructor(initial) {
    this.settle(initial);
  }

  wrote(value, sentAt: number) {
    this.writes.push({value, sentAt, answeredAt: tick()});
  }

  get possible() {
    const lastSent = Math.max(...this.writes.map(write => write.sentAt));
    return this.writes
      .filter(write => write.answeredAt > lastSent)
      .map(write => write.value);
  }

  settle(value) {
    this.writes = [{value, sentAt: -1, answeredAt: 0}];
  }
}
