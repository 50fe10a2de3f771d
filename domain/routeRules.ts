import {sumBy} from './arrays';
import {isOrderPlannable, type Order, type OrderLoad, type OrderLoadsById} from './order';
import {getRouteHazmatProfile, type RouteRecord} from './route';
import {isStopOpen, type RouteStop} from './stop';
import type {ValidationIssue} from './validation';
import type {Vehicle} from './vehicle';

/** 100 pickups and deliveries, with room for fuel stops, breaks and the return to the start. */
export const MAX_ROUTE_STOP_COUNT = 120;

/** `id` is omitted for a route that has not been saved. */
type RouteDraft = Pick<RouteRecord, 'stops' | 'declaredHazmat'> & {id?: string};

type OrderStatesById = ReadonlyMap<string, OrderLoad & Pick<Order, 'status' | 'routeId'>>;

interface LegLoad {
  weightKg: number;
  /** An order of 0 kg also counts as a load. */
  isLoaded: boolean;
}

/** Returns the load on the leg that leads to each stop. The goods of a failed delivery stay on board. */
export function getLegLoads(stops: readonly RouteStop[], orders: OrderLoadsById): LegLoad[] {
  const loadedOrderIds = new Set<string>();
  return stops.map(({kind, orderId, status}) => {
    const weightKg = sumBy([...loadedOrderIds], id => orders.get(id)?.weightKg ?? 0);
    // Rounding to grams removes the binary error of the sum, which could exceed an exactly filled payload.
    const load = {weightKg: Math.round(weightKg * 1000) / 1000, isLoaded: loadedOrderIds.size > 0};
    if (orderId === null || status === 'failed') return load;
    if (kind === 'pickup') loadedOrderIds.add(orderId);
    else loadedOrderIds.delete(orderId);
    return load;
  });
}

function findStopViolation(
  route: RouteDraft,
  stop: RouteStop,
  index: number,
  orders: OrderStatesById,
): string | null {
  if (route.stops.findIndex(other => other.id === stop.id) !== index) return 'duplicate_stop';
  if (stop.orderId === null || !isStopOpen(stop)) return null;

  const order = orders.get(stop.orderId);
  if (!order) return 'order_not_found';
  if (order.routeId !== route.id && !isOrderPlannable(order)) return 'order_already_planned';

  const pairedIndex = route.stops.findIndex(other => other.orderId === order.id && other.kind !== stop.kind);
  if (pairedIndex === -1) return 'order_stop_missing';
  return stop.kind === 'delivery' && index < pairedIndex ? 'delivery_before_pickup' : null;
}

function validateVehicleLoad(
  route: RouteDraft,
  orders: OrderStatesById,
  vehicle: Vehicle,
): ValidationIssue[] {
  const issues: ValidationIssue[] = [];
  if (getRouteHazmatProfile(route, orders).hasHazmat && !vehicle.hazmatCapable)
    issues.push({path: ['vehicleId'], code: 'vehicle_not_hazmat_capable', params: {vehicle: vehicle.name}});

  const weightsKg = getLegLoads(route.stops, orders).map(load => load.weightKg);
  const peakWeightKg = Math.max(...weightsKg);
  if (peakWeightKg > vehicle.payloadKg) {
    issues.push({
      // The heaviest leg starts at the preceding stop.
      path: ['stops', weightsKg.indexOf(peakWeightKg) - 1],
      code: 'payload_exceeded',
      params: {vehicle: vehicle.name, excessKg: Math.ceil(peakWeightKg - vehicle.payloadKg)},
    });
  }
  return issues;
}

/** The app words these codes as `errors.<code>`. Without `vehicle`, its rules are not checked. */
export function validateRoute(
  route: RouteDraft,
  orders: OrderStatesById,
  vehicle: Vehicle | undefined,
): ValidationIssue[] {
  if (route.stops.length === 0) return [{path: ['stops'], code: 'stops_required'}];
  if (route.stops.length > MAX_ROUTE_STOP_COUNT)
    return [{path: ['stops'], code: 'too_many_stops', params: {max: MAX_ROUTE_STOP_COUNT}}];

  const stopIssues = route.stops.flatMap((stop, index) => {
    const code = findStopViolation(route, stop, index, orders);
    return code ? [{path: ['stops', index], code, params: {name: stop.name}}] : [];
  });
  return [...stopIssues, ...(vehicle ? validateVehicleLoad(route, orders, vehicle) : [])];
}
