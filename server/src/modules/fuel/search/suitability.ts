import type {Vehicle} from '@domain/vehicle';
import {parseMeters} from '../../routing/restrictions/quantities';
import type {RegionStation} from '../repository';

function sellsFuel({tags, price}: RegionStation, {fuelType}: Vehicle): boolean {
  if (price !== null || fuelType === 'electric') return true;
  if (fuelType === 'lng') return tags['fuel:lng'] === 'yes';
  // Most stations have no fuel tags, so diesel and petrol are assumed unless they are denied.
  if (fuelType === 'diesel') return tags['fuel:diesel'] !== 'no' || tags['fuel:HGV_diesel'] === 'yes';
  return tags['fuel:octane_95'] !== 'no' || tags['fuel:e10'] === 'yes';
}

function admitsVehicle({tags}: RegionStation, {type, heightM}: Vehicle): boolean {
  const access = (type === 'truck' ? tags.hgv : undefined) ?? tags.motorcar ?? tags.access;
  const canopyHeightM = parseMeters(tags.maxheight ?? '') ?? Infinity;
  return access !== 'no' && access !== 'private' && heightM <= canopyHeightM;
}

export function isStationSuitable(station: RegionStation, vehicle: Vehicle): boolean {
  return sellsFuel(station, vehicle) && admitsVehicle(station, vehicle);
}
