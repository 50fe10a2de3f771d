import {createStore} from 'zustand';
import type {LatLon} from '@domain/geometry';
import {sliceLine} from '@domain/measuredLine';
import type {Drive} from './vehicleModel';

interface DriveState {
  isNavigating: boolean;
  drive: Drive | null;
  headingDeg: number | null;
}

export const driveStore = createStore<DriveState>(() => ({
  isNavigating: false,
  drive: null,
  headingDeg: null,
}));

/** Returns the route from the simulated vehicle to the next stop. */
export function getRoadAhead(): LatLon[] | null {
  const {drive} = driveStore.getState();
  return drive?.course ? sliceLine(drive.line, drive.offsetM, drive.line.lengthM) : null;
}
