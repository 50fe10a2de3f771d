import type {OrderLoadsById} from '@domain/order';
import type {RoutePlan} from '@domain/route';
import {getLegLoads} from '@domain/routeRules';
import type {RouteStop} from '@domain/stop';
import type {LineSpan} from '@/shared/map/mapTypes';

/** Returns the legs of `plan` that are driven without a load. */
export function createEmptySpans(
  {stopIds, directions: {legs}}: RoutePlan,
  stops: readonly RouteStop[],
  orders: OrderLoadsById,
): LineSpan[] {
  const planStops = stopIds.flatMap(stopId => stops.find(stop => stop.id === stopId) ?? []);
  const legLoads = getLegLoads(planStops, orders);
  return legs.flatMap(({endOffsetM}, index) =>
    legLoads[index]?.isLoaded
      ? []
      : [{kind: 'empty', startOffsetM: legs[index - 1]?.endOffsetM ?? 0, endOffsetM}],
  );
}
