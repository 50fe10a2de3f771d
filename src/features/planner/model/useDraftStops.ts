import {useMemo, useState} from 'react';
import type {Route} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import {applyStopEdit, getStopEdits} from '@domain/sync/stopEdits';
import {useOrdersById} from '@/entities/order/model/useOrders';
import {appendOrders, rebaseStopEdits, type Tour} from './stopSequence';

const EMPTY_TOUR: Tour = {start: null, stops: []};

/** Holds edits instead of a copy of the stops, so that the driver's concurrent changes show and survive. */
export function useDraftStops(route: Route | undefined, initialOrderIds: readonly string[]) {
  const ordersById = useOrdersById();
  const savedTour = route ?? EMPTY_TOUR;
  const savedStops = savedTour.stops;

  const [edits, setEdits] = useState(() => {
    const orders = initialOrderIds.flatMap(orderId => ordersById.get(orderId) ?? []);
    return getStopEdits(savedStops, appendOrders(savedTour, orders));
  });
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
