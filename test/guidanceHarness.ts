import {NO_HAZMAT} from '@domain/hazmat';
import {systemClock} from '@domain/time';
import {createAssignment} from '@/features/navigation/model/assignment';
import {fetchItinerary} from '@/features/navigation/model/fetchItinerary';
import {GuidanceController} from '@/features/navigation/model/GuidanceController';
import {createGuidanceStorage} from '@/features/navigation/model/guidanceStorage';
import {createGuidanceStore} from '@/features/navigation/model/guidanceStore';
import {createApiClient} from '@/shared/api/client';
import {buildCourse, buildFixOnLine} from './factories/drive';
import {createFakeServices} from './fakes/services';

/** Emits one fix per second of Jest's fake timers. */
async function driveAlong(services, directions, {fromM = 0, toM, speedMps = 20}) {
  const {line} = buildCourse(directions);
  for (let offsetM = fromM; offsetM <= toM; offsetM += speedMps) {
    services.location.emitFix(buildFixOnLine(line, offsetM, speedMps));
    await jest.advanceTimersByTimeAsync(1000);
  }
}

/** Runs a `GuidanceController` on fake services. Passing the same `storage` again simulates a restart. */
export async function startGuidance(
  route,
  {vehicle = route.plan.vehicle, hazmat = NO_HAZMAT, response, storage} = {},
) {
  const services = {...createFakeServices(), clock: systemClock, ...(storage && {storage})};
  if (response) services.network.setResponse('POST /route', response);
  const api = createApiClient(services);
  const {loadSession, saveSession} = createGuidanceStorage(services.storage);
  const store = createGuidanceStore();
  const announcements = [];
  const reportEtas = jest.fn();

  const dependencies = {
    services,
    store,
    reportEtas,
    saveSession,
    fetchItinerary: (request, signal) => fetchItinerary(api, request, signal),
    speakAnnouncement: announcement => announcements.push(announcement),
  };
  const controller = new GuidanceController(
    dependencies,
    createAssignment(route, vehicle, hazmat),
    await loadSession(),
  );

  return {
    services,
    controller,
    announcements,
    reportEtas,
    getSnapshot: store.getState,
    getPolyline: () => store.getState().leg?.itinerary.directions.polyline ?? null,
    getRequests: () => services.network.getRequests('POST /route').map(request => request.body),
    driveAlong: (directions, options) => driveAlong(services, directions, options),
    changeAssignment: changes =>
      controller.setAssignment(
        createAssignment(changes.route ?? route, changes.vehicle ?? vehicle, changes.hazmat ?? hazmat),
      ),
  };
}
