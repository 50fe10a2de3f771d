import {useMemo, useState} from 'react';
import type {Route} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import {applyStopEdit, getStopEdits} from '@domain/sync/stopEdits';
import {useOrdersById} from '@/entities/order/model/useOrders';
import {rebaseStopEdits} from './stopSequence';

const NO_STOPS: RouteStop[] = [];

/** Holds edits instead of a copy of the stops, so that the driver's concurrent changes show and survive. */
export function useDraftStops(route: Route | undefined, createInitialStops: () => RouteStop[]) {
  const ordersById = useOrdersById();
  const savedStops = route?.stops ?? NO_STOPS;

  const [edits, setEdits] = useState(() => getStopEdits(savedStops, createInitialStops()));
  const stopEdits = useMemo(
    () => rebaseStopEdits(edits, savedStops, ordersById),
    [edits, savedStops, ordersById],
  );
  const stops = useMemo(() => stopEdits.reduce(applyStopEdit, savedStops), [stopEdits, savedStops]);

  return {
    stops,
    stopEdits,
    setStops: (editedStops: RouteStop[]) => setEdits(getStopEdits(savedStops, editedStops)),
  };
}
