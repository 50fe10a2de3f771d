import type {FuelType} from './vehicle';

/** EUR per litre; per kg for LNG and per kWh for electricity. */
export type FuelPrices = Record<FuelType, number>;

interface CostInput {
  distanceKm: number;
  fuelLPer100: number;
  fuelPrice: number;
  tollCost: number;
}

export interface Cost {
  /** In the unit of the vehicle's fuel type. */
  fuelQuantity: number;
  fuelCost: number;
  tollCost: number;
  totalCost: number;
}

/** Rounds half up. */
export function roundToCents(amount: number): number {
  // toPrecision removes binary representation error, which would round 1.005 down.
  return Math.round(Number((amount * 100).toPrecision(12))) / 100;
}

export function calculateCost({distanceKm, fuelLPer100, fuelPrice, tollCost}: CostInput): Cost {
  const fuelQuantity = (distanceKm * fuelLPer100) / 100;
  const fuelCost = roundToCents(fuelQuantity * fuelPrice);
  return {fuelQuantity, fuelCost, tollCost, totalCost: roundToCents(fuelCost + tollCost)};
}
