import {getItem} from '@domain/arrays';
import {getTollClass, getTollCo2Class} from '@domain/toll';
import type {VehicleProfile} from '@domain/vehicle';
import {MAX_RIGID_LENGTH_M} from '../routing/restrictions/restriction';
import type {Range, Rate, Tariff} from './tariffSchema';

const TRACTOR_AXLE_COUNT = 2;

export interface VehicleRate extends Rate {
  /** Net of VAT for a truck. */
  priceEur: number | null;
}

function isInRange(value: number, range: Range | undefined): boolean {
  return !range || (value >= range.min && value <= range.max);
}

function matchesVehicle(rate: Rate, vehicle: VehicleProfile): boolean {
  // Mass bands are whole kilograms. Rounding to grams first removes binary representation error.
  const massKg = Math.ceil(Math.round(vehicle.grossWeightT * 1e6) / 1000);
  const motorAxleCount = vehicle.lengthM > MAX_RIGID_LENGTH_M ? TRACTOR_AXLE_COUNT : vehicle.axleCount;
  return (
    (!rate.vehicles || rate.vehicles.includes(getTollClass(vehicle))) &&
    isInRange(massKg, rate.massKg) &&
    isInRange(vehicle.axleCount, rate.axles) &&
    isInRange(motorAxleCount, rate.motorAxles) &&
    isInRange(vehicle.heightM, rate.heightM) &&
    isInRange(vehicle.lengthM, rate.lengthM)
  );
}

function getEmissionCode(vehicle: VehicleProfile): string {
  const co2Class = getTollCo2Class(vehicle);
  return co2Class > 1 ? `C${co2Class}` : vehicle.emissionClass.replace('euro', 'E').toUpperCase();
}

/** Returns the rates of `tariff` that `vehicle` can be charged, in their order of precedence. */
export function getVehicleRates(tariff: Tariff, vehicle: VehicleProfile): VehicleRate[] {
  const emissionCode = getEmissionCode(vehicle);
  const columnIndex = tariff.columns.findIndex(codes => codes.includes(emissionCode));
  const vatFactor = getTollClass(vehicle) === 'truck' ? 1 + tariff.truckVatPercent / 100 : 1;

  return tariff.rates
    .filter(rate => matchesVehicle(rate, vehicle))
    .map(rate => {
      const price = Array.isArray(rate.price) ? getItem(rate.price, columnIndex) : rate.price;
      return {...rate, priceEur: price === null ? null : price / vatFactor / tariff.unitsPerEur};
    });
}
