// Steps that the mutations of a route have in common.
import {getRouteOrderIds, type RouteRecord} from '../route';
import {validateRoute} from '../routeRules';
import {deriveOrderFromRoute, getRouteStatus} from '../routeStatus';
import type {ValidationIssue} from '../validation';
import {MutationError, type MutationContext, type MutationEffect} from './mutation';

const MAX_FORMER_ID_COUNT = 200;

export function requireRoute({routes}: MutationContext, routeId: string): RouteRecord {
  const route = routes.get(routeId);
  if (!route) throw new MutationError('not_found', `routeId ${routeId} does not exist`);
  return route;
}

export function createRouteClosedError({id, status}: RouteRecord): MutationError {
  return new MutationError('route_closed', `routeId ${id} has status ${status}`);
}

function isNoWorseThan(issue: ValidationIssue, previousIssue: ValidationIssue): boolean {
  const getExcessKg = ({params}: ValidationIssue) => Number(params?.excessKg ?? 0);
  return issue.code === previousIssue.code && getExcessKg(issue) <= getExcessKg(previousIssue);
}

/**
 * Throws the first rule that `route` newly violates. An edit of the vehicle can leave a violation behind, which
 * must block neither a fuel stop nor the removal of an order.
 */
export function requireValidRoute(
  context: MutationContext,
  route: RouteRecord,
  orders = context.orders,
): void {
  const vehicle = context.vehicles.get(route.vehicleId);
  const previousRoute = context.routes.get(route.id);
  const previousIssues =
    previousRoute?.vehicleId === route.vehicleId ? validateRoute(previousRoute, context.orders, vehicle) : [];
  const newIssue = validateRoute(route, orders, vehicle).find(
    issue => !previousIssues.some(previousIssue => isNoWorseThan(issue, previousIssue)),
  );
  if (!newIssue) return;
  const {code, path, params} = newIssue;
  throw new MutationError(code, `${path.join('.')} of routeId ${route.id} violates ${code}`, params);
}

function getFormerIds(knownIds: (string | null)[], currentIds: (string | null)[]): string[] {
  const formerIds = knownIds.filter((id): id is string => id !== null && !currentIds.includes(id));
  return [...new Set(formerIds)].slice(-MAX_FORMER_ID_COUNT);
}

/** Returns `changedRoute` with its derived fields, and the orders whose status changes with it. */
export function createRouteEffect(
  context: MutationContext,
  changedRoute: RouteRecord,
): Required<Pick<MutationEffect, 'routes' | 'orders'>> {
  const previousRoute = context.routes.get(changedRoute.id);
  const previousOrderIds = previousRoute ? getRouteOrderIds(previousRoute) : [];
  const orderIds = getRouteOrderIds(changedRoute);
  const {driverId, formerDriverIds, formerOrderIds} = changedRoute;
  const route: RouteRecord = {
    ...changedRoute,
    status: getRouteStatus(changedRoute),
    formerDriverIds: getFormerIds([...formerDriverIds, previousRoute?.driverId ?? null], [driverId]),
    formerOrderIds: getFormerIds([...formerOrderIds, ...previousOrderIds], orderIds),
  };

  const orders = [...new Set([...previousOrderIds, ...orderIds])].flatMap(orderId => {
    const order = context.orders.get(orderId);
    // A failed order that has been planned again keeps its stops here, but follows its new route.
    if (!order || (order.routeId !== route.id && previousOrderIds.includes(orderId))) return [];
    const derivedOrder = deriveOrderFromRoute(order, route);
    return derivedOrder === order ? [] : [derivedOrder];
  });
  return {routes: [route], orders};
}

/** Returns the routes that change when the stops of an order leave `routeId`. */
export function removeOrderFromRoute(
  context: MutationContext,
  orderId: string,
  routeId: string | null,
): RouteRecord[] {
  const route = routeId === null ? undefined : context.routes.get(routeId);
  if (!route) return [];
  return createRouteEffect(context, {...route, stops: route.stops.filter(stop => stop.orderId !== orderId)})
    .routes;
}
