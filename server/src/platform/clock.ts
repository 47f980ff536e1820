/** The only source of the time. SQL never reads the database's clock. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = {now: () => new Date()};

export function later(time: Date, ms: number): Date {
  return new Date(time.getTime() + ms);
}
