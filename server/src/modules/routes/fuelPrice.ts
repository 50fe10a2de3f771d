import type {Directions} from '@domain/directions';
import type {FuelPriceQuote} from '@domain/route';
import type {FuelType} from '@domain/vehicle';
import type {Dependencies} from '../../dependencies';
import type {Team} from '../teams/schemas';

interface FuelPriceQuery {
  team: Pick<Team, 'fuelPrices'>;
  fuelType: FuelType;
  directions: Directions;
}

/** Returns the price at which the fuel for `directions` is costed. */
export function getFuelPrice(
  _dependencies: Dependencies,
  {team, fuelType}: FuelPriceQuery,
): Promise<FuelPriceQuote> {
  return Promise.resolve({price: team.fuelPrices[fuelType], station: null});
}
