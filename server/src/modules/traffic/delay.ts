import type {VehicleProfile} from '@domain/vehicle';
import type {AffectedSection} from './trafficEvent';

export const TRUCK_SPEED_KMH = 80;
const KMH_PER_MPS = 3.6;

export function getTravelTimeS(lengthM: number, speedKmh: number): number {
  return (lengthM * KMH_PER_MPS) / speedKmh;
}

export function getFreeFlowTimeS({lengthM, roadSpeedKmh}: AffectedSection, vehicle: VehicleProfile): number {
  return getTravelTimeS(
    lengthM,
    vehicle.type === 'truck' ? Math.min(roadSpeedKmh, TRUCK_SPEED_KMH) : roadSpeedKmh,
  );
}

/** Returns the time that `vehicle` loses over the whole of `section`. */
export function getSectionDelayS(section: AffectedSection, vehicle: VehicleProfile): number {
  const {effect} = section;
  if (effect.type === 'closure') return 0;
  if (effect.type === 'delay') return effect.delayS * section.lengthFraction;
  const speedKmh = effect.type === 'speed_limit' ? effect.speedKmh : effect.speedRatio * section.roadSpeedKmh;
  return Math.max(0, getTravelTimeS(section.lengthM, speedKmh) - getFreeFlowTimeS(section, vehicle));
}
