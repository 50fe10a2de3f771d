import {getItem} from '@domain/arrays';
import type {Database} from '../../../db/database';
import type {Dependencies} from '../../../dependencies';
import {groupItems} from '../../../grouping';
import {OperatorError} from '../../../operatorError';
import {findActiveRegion} from '../../../region/repository';
import {matchStations, MAX_MATCH_DISTANCE_M} from '../prices/matchStations';
import {getMinUpdatedAt, MAX_PRICE_AGE_HOURS} from '../prices/priceReport';
import {getStationKind, upsertPrices, type StationLocation} from '../repository';
import {parsePriceList, type ListedPrice} from './parsePriceList';

export interface ImportResult {
  storedCount: number;
  /** One for each line with a skipped price. */
  warnings: string[];
}

const SOURCE_ID = 'price_list';

/** Lines with the same coordinates describe one station. */
async function matchPrices(db: Database, prices: readonly ListedPrice[]) {
  const stationsByPrice = new Map<ListedPrice, StationLocation>();
  for (const [kind, kindPrices] of groupItems(prices, price => getStationKind(price.fuelType))) {
    const priceGroups = [...groupItems(kindPrices, ({lat, lon}) => `${lat},${lon}`).values()];
    const reports = priceGroups.map(group => ({...getItem(group, 0), group}));
    for (const [{group}, station] of await matchStations(db, kind, reports)) {
      for (const price of group) stationsByPrice.set(price, station);
    }
  }
  return stationsByPrice;
}

/** Adds to the prices of earlier lists. A list with an invalid cell stores nothing. */
export async function importPriceList(
  {db, clock}: Pick<Dependencies, 'db' | 'clock'>,
  text: string,
): Promise<ImportResult> {
  const prices = parsePriceList(text, clock.getNow());
  if (!(await findActiveRegion(db))) throw new OperatorError('No region is in service; run import:region.');
  const stationsByPrice = await matchPrices(db, prices);
  const minUpdatedAt = getMinUpdatedAt(clock.getNow());

  const warnings = new Set<string>();
  const stationPrices = prices.flatMap(price => {
    const {lineNumber, updatedAt, lat, lon} = price;
    const station = stationsByPrice.get(price);
    if (station && updatedAt >= minUpdatedAt) return {...price, ...station};
    const reason = station
      ? `${updatedAt} is more than ${MAX_PRICE_AGE_HOURS} hours ago`
      : `no ${getStationKind(price.fuelType)} station matches within ${MAX_MATCH_DISTANCE_M} m of ${lat}, ${lon}`;
    warnings.add(`Line ${lineNumber} skipped: ${reason}.`);
    return [];
  });
  return {storedCount: await upsertPrices(db, SOURCE_ID, stationPrices), warnings: [...warnings]};
}
