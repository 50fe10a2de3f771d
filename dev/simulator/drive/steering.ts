import {activateLeg, type ItineraryPosition} from '@domain/guidance/itinerary';
import type {LocationFix} from '@domain/locationFix';
import type {GuidanceSession} from '@/features/navigation/model/guidanceStorage';
import {simulatorStore} from '../simulatorStore';
import {driveStore} from './driveStore';
import {followCourse, leaveCourse} from './vehicleModel';

/** Steers along the leg of the latest session, or away from it. Returns the function that receives the sessions. */
export function createSteering(readTrueFix: () => LocationFix | null): (session: GuidanceSession) => void {
  let position: ItineraryPosition | null = null;

  function followLeg(shouldApproach: boolean): void {
    const drive =
      position && followCourse(activateLeg(position).course, position.offsetM, readTrueFix(), shouldApproach);
    driveStore.setState({drive});
  }

  simulatorStore.subscribe(({isOffRoute}, previousState) => {
    if (isOffRoute === previousState.isOffRoute) return;
    const fix = readTrueFix();
    if (isOffRoute && fix) driveStore.setState({drive: leaveCourse(fix, fix.headingDeg ?? 0)});
    else followLeg(true);
  });

  return session => {
    const previousPosition = position;
    position = session.isRunning ? session.position : null;
    driveStore.setState({isNavigating: session.isRunning});
    const isSameLeg =
      position?.legIndex === previousPosition?.legIndex &&
      position?.itinerary.directions.polyline === previousPosition?.itinerary.directions.polyline;
    if (isSameLeg) return;
    if (simulatorStore.getState().isOffRoute) simulatorStore.setState({isOffRoute: false});
    else followLeg(false);
  };
}
