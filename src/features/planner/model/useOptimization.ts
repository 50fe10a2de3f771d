import {hashKey, useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {partitionStops} from '@domain/optimization';
import {useOrdersById} from '@/entities/order/model/useOrders';
import type {Schemas} from '@/shared/api/types';
import {useApi} from '@/shared/api/useApi';
import {useToast} from '@/shared/ui/ToastProvider';
import {createPlanRequest, type PlanRequest} from './planRequest';
import {requestOptimization} from './requestOptimization';
import {sortOpenStops} from './stopSequence';
import type {RouteDraft} from './useRouteDraft';

export type OptimizedPlan = Schemas['OptimizedPlan'];

interface AppliedOptimization {
  result: OptimizedPlan;
  /** Identifies the draft that `result` describes. */
  requestHash: string;
  previousStopIds: string[];
}

export function useOptimization(draft: RouteDraft, request: PlanRequest | null) {
  const {t} = useTranslation();
  const api = useApi();
  const ordersById = useOrdersById();
  const {showToast, showError} = useToast();
  const [applied, setApplied] = useState<AppliedOptimization | null>(null);
  const [isSlow, setIsSlow] = useState(false);
  const requestHash = hashKey([request]);

  function applyResult(result: OptimizedPlan, submittedRequest: PlanRequest) {
    if (hashKey([submittedRequest]) !== requestHash)
      return showToast({message: t('planner.optimize.outdated')});

    const stops = sortOpenStops(draft.stops, result.stopIds);
    draft.setStops(stops);
    setApplied({
      result,
      requestHash: hashKey([createPlanRequest({...draft, stops}, ordersById)]),
      previousStopIds: draft.stops.map(stop => stop.id),
    });
  }

  const mutation = useMutation({
    mutationFn: (body: PlanRequest) => requestOptimization(api, body, () => setIsSlow(true)),
    onSettled: () => setIsSlow(false),
    onSuccess: applyResult,
    onError: showError,
  });

  function optimizeStops() {
    if (request) mutation.mutate(request);
  }

  function undoOptimization() {
    if (applied) draft.setStops(sortOpenStops(draft.stops, applied.previousStopIds));
    setApplied(null);
  }

  return {
    /** Null again after any edit. */
    result: applied?.requestHash === requestHash ? applied.result : null,
    isAvailable:
      request !== null &&
      partitionStops({start: request.fields.start, stops: draft.stops}).movableStops.length > 1,
    isRunning: mutation.isPending,
    isSlow,
    optimizeStops,
    undoOptimization,
  };
}
