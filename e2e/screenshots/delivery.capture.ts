import {createEmptyPage} from '@domain/sync/protocol';
import {COMPANIES} from '../../server/dev/sample-region/landmarks';
import {drawSignature} from '../support/delivery';
import {visitFromRow} from '../tour/accountScreens';
import {test} from './fixtures';
import {createErrorResponse, editResponses, suspendRequests, triggerSync} from './interception';
import {
  openLastDelivery,
  openOrder,
  visitMissingState,
  visitStorageFailure,
  visitSubmissionStates,
  visitWithText,
} from './steps';

const MISSING_STOP_KEY = 'stopDetail.gone.title';

function refuseMutations(page) {
  const error = createErrorResponse('route_closed').json;
  return page.route('**/api/sync', route => {
    const {cursor, mutations} = route.request().postDataJSON();
    return route.fulfill({
      json: {...createEmptyPage(cursor), results: mutations.map(({id}) => ({id, error}))},
    });
  });
}

async function removeFromTeam(page) {
  await editResponses(page, '**/api/auth/session', account => (account.team = null));
  await page.route('**/api/sync', route => route.fulfill(createErrorResponse('team_required', 403)));
  await triggerSync(page);
}

test('stop', async ({app, tour}) => {
  await openLastDelivery(tour, COMPANIES.machineFactory.name);
  await visitMissingState(tour, 'StopDetail', 'routes', MISSING_STOP_KEY);
  await app.setSimulatorState({deniedPermissions: ['camera']});
  await tour.pressButton('checklist.scan');
  await visitWithText(tour, 'camera.denied', 'StopDetail', 'permission-denied');
  await tour.pressButton('common.close');

  await tour.pressButton('stop.statuses.failed');
  await tour.pressButton('stopFailure.confirm');
  await visitWithText(tour, 'validation.reason_required', 'StopFailure', 'invalid');
  await visitMissingState(tour, 'StopFailure', 'routes', MISSING_STOP_KEY);
  await tour.selectOption('stop.failReasons.refused');
  await visitStorageFailure(tour, 'StopFailure', 'stopFailure.confirm');
  await tour.pressButton('stopFailure.confirm');
  await tour.waitForText('daySummary.allSent');
  await visitMissingState(tour, 'DaySummary', 'routes', 'routes.detail.missing.title');
});

test('POD that is captured offline and then refused', async ({app, page, tour}) => {
  await openLastDelivery(tour, COMPANIES.machineFactory.name);
  await app.setSimulatorState({deniedPermissions: ['camera', 'location']});
  await tour.pressButton('stopDetail.complete.delivery');
  await visitWithText(tour, 'stopDetail.unscanned.message', 'StopDetail', 'unscanned-sheet');
  await tour.pressButton('stopDetail.unscanned.confirm');
  await visitWithText(tour, 'pod.location.missing', 'PodCapture', 'location-denied');
  await tour.pressButton('pod.addPhoto');
  await visitWithText(tour, 'camera.denied', 'PodCapture', 'permission-denied');
  await tour.pressButton('common.close');

  await app.setSimulatorState({isOffline: true});
  await page.getByLabel(tour.getLabel('pod.signaturePad')).scrollIntoViewIfNeeded();
  await drawSignature(page, tour.getLabel('pod.signaturePad'));
  await tour.fillField('pod.signedBy', 'K. Brandt');
  await tour.visitScreen('PodCapture', 'offline');
  await visitStorageFailure(tour, 'PodCapture', 'pod.confirm');
  await tour.pressButton('pod.confirm');
  await tour.visitScreen('DaySummary', 'offline');
  await app.pressButton(new RegExp(COMPANIES.machineFactory.name));
  await visitFromRow(tour, 'pod.title', 'PodDetail', 'offline');
  await tour.visitScreen('StopDetail', 'offline');
  await tour.goBack();
  await tour.pressButton('sync.badgeLabel');
  await tour.visitScreen('SyncStatus', 'offline');

  await refuseMutations(page);
  await app.setSimulatorState({isOffline: false});
  await visitWithText(tour, 'sync.headings.rejected', 'SyncStatus', 'refused');
  await removeFromTeam(page);
  await visitWithText(tour, 'sync.discard.title', 'TeamSetup', 'refused-pod-sheet');
});

test('stored POD', async ({app, page, tour}) => {
  const photoUrl = '**/api/pods/*/photos/*';
  const releaseRequests = await suspendRequests(page, photoUrl);
  await app.open('owner');
  await openOrder(tour, COMPANIES.dairy.name);
  await tour.visitScreen('OrderDetail', 'delivered');
  await tour.pressRow('pod.title');
  await visitWithText(tour, 'pod.location.recorded', 'PodDetail', 'loading');
  releaseRequests(createErrorResponse());
  await visitWithText(tour, 'common.retry', 'PodDetail', 'error');

  await page.unroute(photoUrl);
  await visitSubmissionStates(tour, 'PodDetail', '/pods/.+/pdf', 'pod.share', 'share-');
  await tour.pressButton('pod.photoLabel');
  await tour.visitScreen('PodDetail', 'photo-viewer');
  await tour.pressButton('common.close');
  await visitMissingState(tour, 'PodDetail', 'pods', 'pod.gone.title');
});
