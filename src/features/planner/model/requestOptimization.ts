import {hasErrorCode} from '@/shared/api/apiError';
import type {ApiClient} from '@/shared/api/client';
import type {Schemas} from '@/shared/api/types';

/** The server holds each request for 10 s, so this amounts to three minutes. */
const MAX_REQUEST_COUNT = 18;

/** Repeats the request while the server is still optimising, and calls `onRepeat` each time. */
export async function requestOptimization(
  api: ApiClient,
  body: Schemas['PlanDraft'],
  onRepeat?: () => void,
): Promise<Schemas['OptimizedPlan']> {
  for (let requestCount = 1; ; requestCount++) {
    try {
      return await api.post('/plans/optimize', {body});
    } catch (error) {
      if (!hasErrorCode(error, 'optimization_running') || requestCount === MAX_REQUEST_COUNT) throw error;
      onRepeat?.();
    }
  }
}
