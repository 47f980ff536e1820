import type {Subject} from './types';

/** Holds a tap on a reminder until there are screens to open. */
export class Taps {
  private waiting: Subject | undefined;
  private listener: ((subject: Subject) => void) | undefined;

  report(subject: Subject): void {
    if (this.listener) this.listener(subject);
    else this.waiting = subject;
  }

  listen(listener: (subject: Subject) => void): () => void {
    const {waiting} = this;
    this.listener = listener;
    this.forget();
    if (waiting) listener(waiting);
    return () => (this.listener = undefined);
  }

  forget(): void {
    this.waiting = undefined;
  }
}
