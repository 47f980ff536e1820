const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

export type Step = 'advanced' | 'stalled' | 'empty';

/** Runs `step` until nothing is left, and comes back ever later after a stall. */
export class Lane {
  private running = false;
  private woken = false;
  private stalls = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly step: () => Promise<Step>) {}

  wake(): void {
    this.woken = true;
    if (!this.running) void this.run();
  }

  rest(): void {
    clearTimeout(this.timer);
    this.stalls = 0;
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    this.running = true;
    let step: Step;
    do {
      this.woken = false;
      step = await this.step().catch((error: unknown) => {
        console.warn('A step of the outbox failed', error);
        return 'stalled' as const;
      });
      if (step !== 'stalled') this.stalls = 0;
    } while (step === 'advanced' || this.woken);
    this.running = false;
    if (step === 'empty') return;
    const wait = Math.min(FIRST_WAIT_MS * 2 ** this.stalls++, LONGEST_WAIT_MS);
    this.timer = setTimeout(() => this.wake(), wait);
  }
}
