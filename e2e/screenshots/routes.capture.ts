import {COMPANIES} from '../../server/dev/sample-region/landmarks';
import {test} from './fixtures';
import {overrideSyncedData} from './interception';
import {openRoute, visitMissingState, visitRequestStates, visitTrialExpiry, visitWithText} from './steps';

const {beverageWholesaler} = COMPANIES;
const MISSING_ROUTE_KEY = 'routes.detail.missing.title';

function addStartGaps({plans}) {
  for (const plan of plans.updated) plan.directions.startGapM = 420;
}

function removePlans({plans}) {
  plans.updated = [];
}

function failPlans(changes) {
  removePlans(changes);
  for (const route of changes.routes.updated)
    route.planError = {code: 'no_legal_route', stopId: route.stops[0].id};
}

async function visitPlanStates(tour, screenName) {
  await overrideSyncedData(tour.page, removePlans);
  await visitWithText(tour, 'routeNotices.calculating', screenName, 'plan-loading');
  await tour.app.setSimulatorState({isOffline: true});
  await visitWithText(tour, 'routeNotices.needsCalculation', screenName, 'plan-offline');
  await tour.app.setSimulatorState({isOffline: false});
  await overrideSyncedData(tour.page, failPlans);
  await visitWithText(tour, 'errors.no_legal_route', screenName, 'plan-error');
  await overrideSyncedData(tour.page, addStartGaps);
  await visitWithText(tour, 'routeNotices.startGap', screenName, 'start-gap');
}

test('saved route', async ({app, page, tour}) => {
  await app.open('owner');
  await tour.waitForText('today.startNavigation');
  await visitPlanStates(tour, 'Today');
  await openRoute(tour, beverageWholesaler.name);
  await visitPlanStates(tour, 'RouteDetail');
  await visitMissingState(tour, 'RouteDetail', 'routes', MISSING_ROUTE_KEY);

  await tour.pressRow('costSummary.title');
  await visitMissingState(tour, 'CostSummary', 'routes', MISSING_ROUTE_KEY);
  await overrideSyncedData(page, removePlans);
  await visitWithText(tour, 'costSummary.unavailable.title', 'CostSummary', 'empty');
});

test('planner with a new route', async ({app, page, tour}) => {
  await page.clock.install();
  await app.open('owner');
  await tour.openTab('Routes');
  await tour.pressButton('routes.plan');
  await tour.visitScreen('RoutePlanner', 'empty');
  await tour.pressButton('planner.addOrders');
  await page.getByRole('checkbox').first().click();
  await tour.visitScreen('RoutePlanner', 'order-picker');
  await tour.pressButton('planner.orders.add');
  await visitTrialExpiry(tour, 'RoutePlanner');
});

test('planner with a saved route', async ({app, tour}) => {
  await app.open('owner');
  await openRoute(tour, beverageWholesaler.name);
  await visitRequestStates(tour, 'RoutePlanner', {
    path: '/plans/preview',
    sendRequest: () => tour.pressButton('routes.detail.edit'),
  });
  await tour.pressButton('planner.optimize.action');
  await visitWithText(tour, 'planner.optimize.cheaper', 'RoutePlanner', 'optimized');
  await tour.pressButton('route.assign');
  await visitWithText(tour, 'route.chooseDriver', 'RoutePlanner', 'driver-sheet');
  await tour.closeOverlay();
  await app.pressButton(new RegExp(beverageWholesaler.name));
  await visitWithText(tour, 'planner.stop.openOrder', 'RoutePlanner', 'stop-sheet');
  await tour.closeOverlay();
  await visitMissingState(tour, 'RoutePlanner', 'routes', MISSING_ROUTE_KEY);
});
