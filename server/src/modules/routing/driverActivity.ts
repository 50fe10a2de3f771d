import {SECOND_MS} from '@domain/time';

const IDLE_DELAY_MS = SECOND_MS;

let lastRequestTimeMs = -Infinity;

export function recordDriverRequest(): void {
  lastRequestTimeMs = performance.now();
}

/** True while this process receives route requests, which optional parallel work would delay. */
export function isServingDrivers(): boolean {
  return performance.now() - lastRequestTimeMs < IDLE_DELAY_MS;
}
