import type {Directions} from '@domain/directions';
import type {FuelPriceQuote} from '@domain/route';
import type {Vehicle} from '@domain/vehicle';
import type {Dependencies} from '../../dependencies';
import {findCheapestPrice} from '../fuel/service';
import type {Team} from '../teams/schemas';

interface FuelPriceQuery {
  team: Pick<Team, 'fuelPrices'>;
  vehicle: Vehicle;
  directions: Directions;
}

/** Returns the price at which the fuel for `directions` is costed. */
export async function getFuelPrice(
  dependencies: Dependencies,
  {team, vehicle, directions}: FuelPriceQuery,
): Promise<FuelPriceQuote> {
  const stationQuote = await findCheapestPrice(dependencies, directions.polyline, vehicle);
  return stationQuote ?? {price: team.fuelPrices[vehicle.fuelType], station: null};
}
