import {translatePoint} from '@domain/geometry';
import {formatInstant, HOUR_MS} from '@domain/time';
import {COMPANIES, DEPOT} from '../../server/dev/sample-region/landmarks';
import {TEST_NOW} from '../../test/factories/time';
import {test} from './fixtures';
import {createErrorResponse, editResponses, overrideSyncedData, suspendRequests} from './interception';
import {startNavigation, visitLandscape, visitMissingState, visitRequestStates, visitWithText} from './steps';

const {brewery} = COMPANIES;

/** Runs in the page, and keeps the simulator from placing the vehicle on the route. */
function lockPosition(position) {
  const store = globalThis.simulatorStore;
  store.setState({position});
  store.subscribe(state => {
    if (state.position !== position) store.setState({position});
  });
}

function addTimedBans({plans}) {
  const period = {
    startsAt: TEST_NOW,
    endsAt: formatInstant(Date.parse(TEST_NOW) + 14 * HOUR_MS),
    timeZone: 'Europe/Berlin',
  };
  for (const plan of plans.updated) {
    plan.directions.timedBans = [
      {...period, offsetM: 900, lengthM: 500, nationalRule: null},
      {...period, offsetM: 40_000, lengthM: 5000, nationalRule: {country: 'AT', reason: 'public_holiday'}},
    ];
  }
}

test('address search and route preview', async ({app, page, tour}) => {
  await editResponses(page, '**/api/route', ({alternatives}) => {
    for (const directions of alternatives) directions.startGapM = 420;
  });
  await app.open('owner');
  await tour.waitForText('today.startNavigation');
  await app.setSimulatorState({deniedPermissions: ['location']});
  await tour.pressButton('today.createRoute');
  await visitWithText(tour, 'place.empty.title', 'RoutePreview', 'search-empty');
  await tour.pressButton('place.chooseOnMap');
  await visitWithText(tour, 'place.pin.confirm', 'RoutePreview', 'map-pin');
  await tour.goBack();
  await visitRequestStates(tour, 'RoutePreview', {
    path: '/geocode',
    prefix: 'search-',
    sendRequest: () => tour.fillField('place.searchLabel', 'Xyzzy'),
  });
  await visitWithText(tour, 'place.noResults.title', 'RoutePreview', 'search-no-matches');

  await tour.fillField('place.searchLabel', brewery.name);
  await app.pressButton(new RegExp(`^${brewery.name}`));
  await visitWithText(tour, 'place.location.denied', 'RoutePreview', 'permission-denied');
  await tour.pressButton('routePreview.changeStart');
  await tour.fillField('place.searchLabel', DEPOT.name);
  await visitRequestStates(tour, 'RoutePreview', {
    path: '/route',
    sendRequest: () => app.pressButton(new RegExp(`^${DEPOT.name}`)),
  });
  await visitWithText(tour, 'routeNotices.startGap', 'RoutePreview', 'start-gap');
});

test('navigation without a stored plan', async ({app, page, tour}) => {
  await overrideSyncedData(page, ({plans}) => (plans.updated = []));
  const releaseRequests = await suspendRequests(page, '**/api/route');
  await app.open('owner');
  await startNavigation(tour);
  await visitWithText(tour, 'navigation.statuses.routing.title', 'Navigation', 'loading');
  releaseRequests(createErrorResponse('no_legal_route', 422));
  await visitWithText(tour, 'errors.no_legal_route', 'Navigation', 'error');
  await app.setSimulatorState({isOffline: true});
  await visitWithText(tour, 'navigation.staleRoute', 'Navigation', 'plan-offline');
  await app.setSimulatorState({isOffline: false, deniedPermissions: ['location']});
  await visitWithText(tour, 'navigation.locationDenied.title', 'Navigation', 'permission-denied');
  await visitMissingState(tour, 'Navigation', 'routes', 'navigation.endings.reassigned.title');
});

test('navigation away from the start of the route', async ({app, page, tour}) => {
  await overrideSyncedData(page, ({plans}) => (plans.updated = []));
  await page.route('**/api/route', route => {
    const postData = route.request().postDataJSON();
    postData.stops[0] = {lat: DEPOT.lat, lon: DEPOT.lon};
    return route.continue({postData});
  });
  await app.open('owner');
  await tour.waitForText('today.startNavigation');
  await page.evaluate(lockPosition, translatePoint(DEPOT, 315, 420));
  await startNavigation(tour);
  await visitWithText(tour, 'navigation.statuses.joining.message', 'Navigation', 'start-gap');
});

test('driving bans on a stored plan', async ({app, page, tour}) => {
  await overrideSyncedData(page, addTimedBans);
  await app.open('driver');
  await visitWithText(tour, 'timedBan.title', 'Today', 'driving-bans');
  await app.setSimulatorState({isOffline: true});
  await startNavigation(tour);
  await page.getByLabel(tour.getLabel('navigation.speedLimit')).waitFor();
  await tour.visitScreen('Navigation', 'driving-bans');
});

test('navigation and fuel stations', async ({app, page, tour}) => {
  await editResponses(page, '**/api/fuel?*', search => (search.stations = []));
  await app.open('driver');
  await startNavigation(tour);
  await page.getByLabel(tour.getLabel('navigation.speedLimit')).waitFor();
  await visitLandscape(tour, 'Navigation', 'landscape');
  await app.setSimulatorState({isOffline: true});
  await visitWithText(tour, 'navigation.offline', 'Navigation', 'offline');
  await app.setSimulatorState({isOffline: false});

  await visitRequestStates(tour, 'FuelStations', {
    path: '/fuel',
    sendRequest: () => tour.pressButton('navigation.fuel'),
  });
  await visitWithText(tour, 'fuel.empty.title', 'FuelStations', 'empty');
  await visitMissingState(tour, 'FuelStations', 'routes', 'routes.detail.missing.title');
  await tour.goBack();
  await page.getByRole('button', {expanded: false}).click();
  await tour.visitScreen('Navigation', 'trip-sheet');
});
