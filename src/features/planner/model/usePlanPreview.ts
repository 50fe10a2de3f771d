import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {applyEtas} from '@domain/stop';
import {useApi} from '@/shared/api/useApi';
import type {PlanRequest} from './planRequest';
import type {OptimizedPlan} from './useOptimization';
import type {RouteDraft} from './useRouteDraft';

/** Calculates the plan of the draft, unless `optimizedPlan` already holds it. */
export function usePlanPreview(
  draft: RouteDraft,
  request: PlanRequest | null,
  optimizedPlan: OptimizedPlan | null,
) {
  const api = useApi();
  const {data, error, isFetching, isPlaceholderData, refetch} = useQuery({
    queryKey: ['planPreview', request],
    queryFn: request ? ({signal}) => api.post('/plans/preview', {body: request, signal}) : skipToken,
    initialData: optimizedPlan ? {plan: optimizedPlan.plan, etas: optimizedPlan.etas} : undefined,
    placeholderData: request ? keepPreviousData : undefined,
  });

  const savedPlan = draft.hasChanges ? null : draft.route?.plan;
  // The stored ETAs belong to the saved sequence.
  const stopsWithoutEtas = draft.hasStops ? draft.stops.map(stop => ({...stop, eta: null})) : [];
  return {
    plan: data?.plan ?? savedPlan ?? null,
    /** `plan` has not been calculated for the current draft. */
    isStale: !data || isPlaceholderData,
    stops: applyEtas(stopsWithoutEtas, data && !isPlaceholderData ? data.etas : []),
    isLoading: isFetching,
    error,
    retry: () => void refetch(),
  };
}
