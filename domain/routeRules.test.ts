import {buildOrder, PAINT_HAZMAT} from '@test/factories/order';
import {buildRoute, buildRouteStop} from '@test/factories/route';
import {buildVehicle} from '@test/factories/vehicle';
import {createOrderStop} from './order';
import {getOnBoardHazmatProfile, getRouteHazmatProfile} from './route';
import {isPlanStale} from './routePlan';
import {getLegLoads, MAX_ROUTE_STOP_COUNT, validateRoute} from './routeRules';
import {indexById} from './sync/protocol';

const vehicle = buildVehicle({name: 'Sprinter', payloadKg: 1000, hazmatCapable: false});
const first = buildOrder({weightKg: 600});
const second = buildOrder({weightKg: 500});
const paint = buildOrder({...PAINT_HAZMAT, weightKg: 0});
const orders = indexById([first, second, paint]);
const createPickup = order => createOrderStop(order, 'pickup');
const createDelivery = order => createOrderStop(order, 'delivery');
const validateStops = (...stops) => validateRoute(buildRoute({stops, plan: null}), orders, vehicle);

describe('validateRoute', () => {
  it('accepts orders that fit one after the other', () => {
    expect(validateRoute(buildRoute({orders: [first, second]}), orders, vehicle)).toEqual([]);
  });

  it('names the stop after which the payload is exceeded', () => {
    const issues = validateStops(
      createPickup(first),
      createPickup(second),
      createDelivery(first),
      createDelivery(second),
    );

    expect(issues).toEqual([
      {path: ['stops', 1], code: 'payload_exceeded', params: {vehicle: 'Sprinter', excessKg: 100}},
    ]);
  });

  it('names a vehicle that cannot carry dangerous goods', () => {
    expect(validateStops(createPickup(paint), createDelivery(paint))).toMatchObject([
      {code: 'vehicle_not_hazmat_capable', params: {vehicle: 'Sprinter'}},
    ]);
  });

  it.each([
    ['delivery_before_pickup', [createDelivery(first), createPickup(first)]],
    ['order_stop_missing', [createPickup(first)]],
    ['duplicate_stop', [createPickup(first), createDelivery(first), createDelivery(first)]],
    ['stops_required', []],
    ['too_many_stops', Array.from({length: MAX_ROUTE_STOP_COUNT + 1}, () => buildRouteStop())],
  ])('reports %s', (code, stops) => {
    expect(validateStops(...stops)).toMatchObject([{code}]);
  });
});

describe('getLegLoads', () => {
  it('counts an order of 0 kg as a load', () => {
    const loads = getLegLoads([createPickup(paint), createDelivery(paint), buildRouteStop()], orders);

    expect(loads.map(load => load.isLoaded)).toEqual([false, true, false]);
  });

  it('keeps the goods of a failed delivery on board', () => {
    const stops = [createPickup(first), {...createDelivery(first), status: 'failed'}, buildRouteStop()];

    expect(getLegLoads(stops, orders).at(-1).weightKg).toBe(600);
  });
});

it('takes the strictest tunnel code of the orders and the declared goods', () => {
  const declaredHazmat = {hasHazmat: true, tunnelCode: 'C', avoidWaterZones: false};

  expect(getRouteHazmatProfile(buildRoute({orders: [paint], declaredHazmat}), orders)).toEqual({
    hasHazmat: true,
    tunnelCode: 'C',
    avoidWaterZones: true,
  });
});

it.each([
  ['in_transit', 'pending', 'D'],
  ['failed', 'failed', 'D'],
  ['delivered', 'done', null],
])(
  "gives an order that is %s, with its delivery %s, on the vehicle's other route the tunnel code %s",
  (status, deliveryStatus, expectedCode) => {
    const stops = [
      {...createPickup(paint), status: 'done'},
      {...createDelivery(paint), status: deliveryStatus},
      buildRouteStop(),
    ];
    const otherRoute = buildRoute({vehicle, stops, status: 'active', plan: null});

    const profile = getOnBoardHazmatProfile(
      buildRoute({vehicle}),
      [otherRoute],
      indexById([{...paint, status}]),
    );

    expect(profile.tunnelCode).toBe(expectedCode);
  },
);

describe('isPlanStale', () => {
  const route = buildRoute({orders: [first], vehicle});
  const [pickup, delivery] = route.stops;

  it('is false after a stop is done', () => {
    expect(isPlanStale({...route, stops: [{...pickup, status: 'done'}, delivery]}, orders, vehicle)).toBe(
      false,
    );
  });

  it('is false after the vehicle is renamed', () => {
    expect(isPlanStale(route, orders, {...vehicle, name: 'Crafter'})).toBe(false);
  });

  it('is true after the height changes', () => {
    expect(isPlanStale(route, orders, {...vehicle, heightM: 4.2})).toBe(true);
  });

  it('is true after an order becomes dangerous goods', () => {
    expect(isPlanStale(route, indexById([{...first, ...PAINT_HAZMAT}]), vehicle)).toBe(true);
  });

  it('is true after the coordinates of a stop change', () => {
    expect(isPlanStale({...route, stops: [pickup, {...delivery, lat: 52}]}, orders, vehicle)).toBe(true);
  });
});
