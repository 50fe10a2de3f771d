import type {Clock} from '@domain/time';

export interface DevClock extends Clock {
  /** Moves the clock, which keeps running from `now`. */
  setNow(now: Date): void;
}

export function createDevClock(): DevClock {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(now) {
      offsetMs = now.getTime() - Date.now();
    },
  };
}
