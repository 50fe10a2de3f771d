import {createStore} from 'zustand';
import type {LatLon} from '@domain/geometry';
import type {PermissionName} from '@/shared/services/permissions';

export interface SimulatorState {
  isOffline: boolean;
  isGpsLost: boolean;
  deniedPermissions: PermissionName[];
  position: LatLon | null;
  /** Simulated seconds per real second while the vehicle moves. */
  speedFactor: number;
  isPaused: boolean;
  isOffRoute: boolean;
  /** The app's clock minus the real clock. */
  clockOffsetMs: number;
  isScannerOpen: boolean;
  /** Each new array is one frame of the barcode camera. */
  barcodesInView: string[];
}

export const simulatorStore = createStore<SimulatorState>(() => ({
  isOffline: false,
  isGpsLost: false,
  deniedPermissions: [],
  position: null,
  speedFactor: 1,
  isPaused: false,
  isOffRoute: false,
  clockOffsetMs: 0,
  isScannerOpen: false,
  barcodesInView: [],
}));
