import type {HazmatProfile} from '@domain/hazmat';
import type {VehicleProfile} from '@domain/vehicle';
import type {Database} from '../../db/database';
import type {Dependencies} from '../../dependencies';
import {findActiveRegion, type Region} from '../../region/repository';
import type {TrafficSnapshot} from '../traffic/trafficSnapshot';
import {createUnavailableError} from './engine/routingEngine';

export interface RoutingProfile {
  vehicle: VehicleProfile;
  hazmat: HazmatProfile;
}

/** What stays constant during one route calculation. */
export interface RoutingContext extends RoutingProfile {
  dependencies: Dependencies;
  region: Region;
  traffic: TrafficSnapshot;
}

export async function getActiveRegion(db: Database): Promise<Region> {
  const region = await findActiveRegion(db);
  if (!region) throw createUnavailableError('No region is in service; run import:region');
  return region;
}
