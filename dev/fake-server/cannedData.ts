import type {Role} from '@domain/account';
import {formatAnswerLine} from '@domain/chat';
import {encodePolyline} from '@domain/polyline';
import {deriveOrderFromRoute} from '@domain/routeStatus';
import {createRouteStop} from '@domain/stop';
import {createEmptyPage} from '@domain/sync/protocol';
import type {Schemas} from '@/shared/api/types';
import {buildOrder, buildStop} from '@test/factories/order';
import {buildPlan, buildRoute} from '@test/factories/route';
import {buildVehicle} from '@test/factories/vehicle';
import {COMPANIES, DEPOT, FUEL_STATIONS} from '../../server/dev/sample-region/landmarks';
import testLogins from '../test-logins.json' with {type: 'json'};

const NOW = new Date().toISOString();
const ROUTE_ID = crypto.randomUUID();
const DISPLAY_NAMES = {owner: 'Anna Berger', dispatcher: 'Jonas Keller', driver: 'Marek Nowak'};

export const TEAM: Schemas['Team'] = {
  id: crypto.randomUUID(),
  name: 'Berger Transporte',
  trialEndsAt: NOW,
  subscriptionState: 'active',
  fuelPrices: {diesel: 1.8, petrol: 1.85, electric: 0.45, lng: 1.4},
};

export const VEHICLE: Schemas['Vehicle'] = buildVehicle();

const ORDER: Schemas['Order'] = buildOrder({
  customer: COMPANIES.paperMill.name,
  pickup: buildStop(COMPANIES.paperMill),
  delivery: buildStop(COMPANIES.furnitureFactory),
});

/** Returns one assigned route with its order. */
export function createChanges(userId: string): Schemas['SyncResponse']['changes'] {
  const authorship = {createdBy: userId, updatedAt: NOW};
  const order = {...ORDER, ...authorship};
  const {plan, ...route} = buildRoute({
    ...authorship,
    id: ROUTE_ID,
    orders: [order],
    vehicle: VEHICLE,
    driverId: userId,
    start: DEPOT,
    startAt: NOW,
  });
  return {
    ...createEmptyPage(null).changes,
    orders: {updated: [deriveOrderFromRoute(order, route)], removedIds: []},
    routes: {updated: [route], removedIds: []},
    plans: {updated: plan ? [{...plan, id: route.id}] : [], removedIds: []},
  };
}

export function createUser(email: string, displayName: string, role: Role): Schemas['User'] {
  return {id: crypto.randomUUID(), email, displayName, locale: 'en', teamId: TEAM.id, role, createdAt: NOW};
}

export const TEST_USERS = testLogins.map(({email, role}) =>
  createUser(email, DISPLAY_NAMES[role as Role], role as Role),
);

export const CHAT_ANSWER =
  formatAnswerLine('paragraph', 'This answer comes from the fake server.') +
  formatAnswerLine('note', 'Always verify legal driving-time limits yourself.');

export const CHAT_TOPICS: Schemas['ChatTopic'][] = [
  {id: 'nextStop', category: 'route', title: 'Next stop', question: 'What is my next stop?'},
];

export const FUEL_SEARCH: Schemas['FuelSearch'] = {
  fuelType: 'diesel',
  polyline: encodePolyline([DEPOT, ORDER.pickup, ORDER.delivery]),
  stations: [
    {
      ...FUEL_STATIONS.tannstetten,
      id: 'tannstetten',
      prices: {diesel: 1.699},
      updatedAt: NOW,
      distanceKm: 20,
      detourKm: 1.2,
      detourMin: 3,
      beforeStopId: ORDER.delivery.id,
    },
  ],
};

export function createGeocodeResult({name, address, ...location}: typeof DEPOT): Schemas['GeocodeResult'] {
  return {...location, name, label: address, detail: address, precision: 'company', isExactMatch: false};
}

export function createPlanPreview({fields, stops}: Schemas['PlanDraft']): Schemas['PlanPreview'] {
  const route = buildRoute({...fields, vehicle: VEHICLE, stops: stops.map(stop => createRouteStop(stop))});
  return {
    plan: buildPlan(route, {vehicle: VEHICLE}),
    etas: route.stops.flatMap(({id, eta}) => (eta ? [{stopId: id, eta}] : [])),
  };
}
