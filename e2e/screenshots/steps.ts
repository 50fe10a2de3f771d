import {MINUTE_MS} from '@domain/time';
import {visitFromRow, visitRootScreens} from '../tour/accountScreens';
import {
  createErrorResponse,
  expireTrial,
  failStorageWrites,
  overrideSyncedData,
  suspendRequests,
} from './interception';
import {OPTIONS} from './options';

/** Visits the screen once it shows the text of `key`, and scrolls to that text. */
export async function visitWithText(tour, key, screenName, stateName) {
  await tour.app.getText(tour.getLabel(key)).evaluate(element => element.scrollIntoViewIfNeeded());
  await tour.visitScreen(screenName, stateName);
}

/** Visits the loading, error and offline states of the request to `path`. Their names start with `prefix`. */
export async function visitRequestStates(
  tour,
  screenName,
  {path, sendRequest, repeatRequest = () => tour.pressButton('common.retry'), prefix = ''},
) {
  const url = new RegExp(`/api${path}(\\?|$)`);
  const releaseRequests = await suspendRequests(tour.page, url);
  await Promise.all([tour.page.waitForRequest(url), sendRequest()]);
  await tour.visitScreen(screenName, `${prefix}loading`);

  releaseRequests(createErrorResponse());
  await visitWithText(tour, 'errors.service_unavailable', screenName, `${prefix}error`);

  await tour.app.setSimulatorState({isOffline: true});
  await repeatRequest();
  await visitWithText(tour, 'errors.needs_connection', screenName, `${prefix}offline`);
  await tour.page.unroute(url);
  await tour.app.setSimulatorState({isOffline: false});
}

export function visitSubmissionStates(tour, screenName, path, buttonKey, prefix = '') {
  const submitForm = () => tour.pressButton(buttonKey);
  return visitRequestStates(tour, screenName, {
    path,
    prefix,
    sendRequest: submitForm,
    repeatRequest: submitForm,
  });
}

/** Visits the screen after a sync has removed all entities of `entityType`, and then restores them. */
export async function visitMissingState(tour, screenName, entityType, titleKey) {
  await overrideSyncedData(tour.page, changes => (changes[entityType].updated = []));
  await visitWithText(tour, titleKey, screenName, 'missing');
  await overrideSyncedData(tour.page, () => undefined);
  await tour.app.getText(tour.getLabel(titleKey)).waitFor({state: 'hidden'});
}

/** Visits the error state of a form that is saved on the phone, whose storage is then full. */
export async function visitStorageFailure(tour, screenName, buttonKey) {
  const restoreStorage = await tour.page.evaluateHandle(failStorageWrites);
  await tour.pressButton(buttonKey);
  await tour.waitForText('errors.storage_failed');
  await restoreStorage.evaluate(restore => restore());
  await tour.visitScreen(screenName, 'error');
}

/** Ends the trial while the screen is open. The test must have called `page.clock.install`. */
export async function visitTrialExpiry(tour, screenName) {
  await expireTrial(tour.page);
  // The account is refreshed once a minute.
  await tour.page.clock.fastForward(MINUTE_MS);
  await visitWithText(tour, 'trial.readOnly', screenName, 'trial-expired');
}

/** Signs in as the owner. Without a route, the app draws no map and downloads no tiles, which saves seconds. */
export async function openWithoutRoutes({app, page}) {
  await overrideSyncedData(page, ({routes}) => (routes.updated = []));
  await app.open('owner');
}

export async function openRoute(tour, customer) {
  await tour.openTab('Routes');
  await tour.app.pressButton(new RegExp(customer));
}

/** The list mounts only the rows near the viewport, so this searches for the order. */
export async function openOrder(tour, customer) {
  await tour.openTab('Orders');
  await tour.pressButton('orders.search');
  await tour.fillField('orders.searchLabel', customer);
  await tour.app.pressButton(new RegExp(`^${customer}`));
}

/** Starts the route on Today, with the vehicle at rest. */
export async function startNavigation(tour, buttonKey = 'today.startNavigation') {
  await tour.openTab('Today');
  await tour.app.setSimulatorState({isPaused: true});
  await tour.pressButton(buttonKey);
}

export async function visitLists(tour, stateName) {
  await visitRootScreens(tour, stateName);
  await visitFromRow(tour, 'team.title', 'Team', stateName);
}

export async function visitLandscape(tour, screenName, stateName) {
  const {width, height} = OPTIONS.viewport;
  await tour.page.setViewportSize({width: height, height: width});
  await tour.visitScreen(screenName, stateName);
  await tour.page.setViewportSize({width, height});
}

/** Signs in as the dispatcher, and opens the only open stop of their active route. */
export async function openLastDelivery(tour, customer) {
  await tour.app.open('dispatcher');
  await openRoute(tour, customer);
  await tour.waitForText('route.start');
  await tour.app.pressButton(new RegExp(customer));
  await tour.waitForText('stopDetail.title');
}
