import {createStore} from 'zustand';
import type {LatLon} from '@domain/geometry';
import type {PermissionName} from '@/shared/services/permissions';

export interface SimulatorState {
  isOffline: boolean;
  isGpsLost: boolean;
  deniedPermissions: PermissionName[];
  position: LatLon | null;
}

export const simulatorStore = createStore<SimulatorState>(() => ({
  isOffline: false,
  isGpsLost: false,
  deniedPermissions: [],
  position: null,
}));
