import {SECOND_MS} from '@domain/time';
import {hasErrorCode} from '@/shared/api/apiError';
import type {Unsubscribe} from '@/shared/services/subscription';
import type {SyncEngine} from './syncEngine';

interface SyncTiming {
  pollIntervalMs: number;
  minRetryDelayMs: number;
  maxRetryDelayMs: number;
}

/** Even without a reconnect event, a change travels in either direction within 30 s. */
const SYNC_TIMING: SyncTiming = {
  pollIntervalMs: 15 * SECOND_MS,
  minRetryDelayMs: SECOND_MS,
  maxRetryDelayMs: 25 * SECOND_MS,
};

/** The jitter keeps the phones of a fleet from retrying at the same moment after an outage. */
function getRetryDelayMs(failureCount: number, {minRetryDelayMs, maxRetryDelayMs}: SyncTiming): number {
  const upperBoundMs = Math.min(maxRetryDelayMs, minRetryDelayMs * 2 ** failureCount);
  return (upperBoundMs * (1 + Math.random())) / 2;
}

/**
 * Synchronises now, after each change of the queue, at the poll interval, and with backoff after a failure.
 * After a 401 it pauses until it is started again.
 */
export function startSyncScheduler(engine: SyncEngine, timing = SYNC_TIMING): Unsubscribe {
  const synchronize = () => void engine.synchronize();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const unsubscribe = engine.store.subscribe((state, previousState) => {
    if (state.isSyncing || hasErrorCode(state.error, 'unauthorized')) {
      clearTimeout(timer);
    } else if (previousState.isSyncing) {
      failureCount = state.error ? failureCount + 1 : 0;
      timer = setTimeout(
        synchronize,
        state.error ? getRetryDelayMs(failureCount, timing) : timing.pollIntervalMs,
      );
    } else if (state.queue !== previousState.queue) {
      synchronize();
    }
  });
  synchronize();

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
