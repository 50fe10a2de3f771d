import {act, screen} from '@testing-library/react-native';
import {buildCourse, buildFixOnLine, buildManeuver, buildRoad} from './factories/drive';
import {buildGuidedRoute} from './factories/guidedRoute';
import {buildSession} from './factories/session';
import {TEST_NOW} from './factories/time';
import {buildVehicle} from './factories/vehicle';
import {createFakeServices} from './fakes/services';
import {renderApp} from './renderApp';

export const SESSION = buildSession();
export const VEHICLE = buildVehicle();
export const OWN_TRIP = {createdBy: SESSION.user.id, driverId: SESSION.user.id, status: 'active'};
const EXIT = buildManeuver('exit_right', 800, {
  exitNumber: '12',
  roadRefs: ['A 111'],
  signDestinations: ['Heckerdamm'],
  lanes: [
    {directions: ['straight'], activeDirection: null},
    {directions: ['straight', 'slight_right'], activeDirection: 'slight_right'},
  ],
});

function buildMotorway() {
  const road = buildRoad([[[90, 20_000]]]);
  const maneuvers = [EXIT, buildManeuver('left', 1000), buildManeuver('arrive', 20_000)];
  return {
    ...road,
    legs: [{...road.legs[0], maneuvers}],
    speedLimits: [{offsetM: 0, limitKmh: 80}],
    hazards: [{type: 'clearance', limitKind: 'height', limit: 4.2, offsetM: 3000, lengthM: 20}],
  };
}

const ROAD = buildMotorway();
const LINE = buildCourse(ROAD).line;

export async function openNavigation({
  services = createFakeServices(),
  fleetVehicle = VEHICLE,
  otherRoutes = [],
  orders = [],
  ...overrides
} = {}) {
  const route = buildGuidedRoute(ROAD, {vehicle: VEHICLE, driverId: SESSION.user.id, ...overrides});
  let nowMs = Date.parse(TEST_NOW);
  services.clock = {getNow: () => new Date(nowMs)};
  const app = await renderApp({
    services,
    session: SESSION,
    routes: [route, ...otherRoutes],
    orders,
    vehicles: [fleetVehicle],
    screens: ['Today', {name: 'Navigation', params: {routeId: route.id}}],
  });

  async function emitFix(offsetM, fixOverrides = {}) {
    nowMs += 1000;
    await act(async () => services.location.emitFix({...buildFixOnLine(LINE, offsetM, 20), ...fixOverrides}));
  }
  return {...app, route, emitFix};
}

export async function startDriving(options) {
  const navigation = await openNavigation(options);
  await screen.findByText('Waiting for GPS');
  await navigation.emitFix(600);
  return navigation;
}

/** Reverts what the unmount writes, because a killed process runs no cleanup. */
export async function killProcess({storage}) {
  const storedEntries = Object.fromEntries(storage.entries);
  await screen.unmountAsync();
  await storage.setMany(storedEntries);
}
