// "Osservaprezzi carburanti" of MIMIT: one file of stations and one of prices.
import {setImmediate} from 'node:timers/promises';
import type {LatLon} from '@domain/geometry';
import {parseDecimal} from '@domain/numberText';
import type {FuelType} from '@domain/vehicle';
import {addToGroup} from '../../../grouping';
import type {PriceReport, ReportedPrice} from './priceReport';
import {parseTimestamp} from './timestamp';

const BATCH_ROW_COUNT = 1000;
const FUEL_TYPES_BY_GRADE = new Map<string, FuelType>([
  ['Gasolio', 'diesel'],
  ['Benzina', 'petrol'],
  ['GNL', 'lng'],
]);

/**
 * Returns to the event loop between batches. The files are not valid CSV: they escape neither quotation marks nor
 * separators.
 */
async function visitRows(text: string, visitRow: (row: string[]) => void): Promise<void> {
  const [, header = '', ...lines] = text.split(/\r?\n/);
  const separator = header.includes('|') ? '|' : ';';
  for (const [index, line] of lines.entries()) {
    if (index % BATCH_ROW_COUNT === 0) await setImmediate();
    visitRow(line.split(separator));
  }
}

function readStationPrices(rows: readonly string[][]): ReportedPrice[] {
  return [...FUEL_TYPES_BY_GRADE].flatMap(([grade, fuelType]) => {
    const gradeRows = rows.filter(([, rowGrade]) => rowGrade === grade);
    const row = gradeRows.find(([, , , isSelfService]) => isSelfService === '1') ?? gradeRows[0];
    if (!row) return [];
    const [, , priceText, , timeText = ''] = row;
    const updatedAt = parseTimestamp(timeText, 'Europe/Rome');
    return updatedAt ? {fuelType, price: Number(priceText), updatedAt} : [];
  });
}

/** Reads from the end of the row, because a separator inside a name adds fields. */
function readLocation(row: readonly string[]): LatLon | null {
  const [lat, lon] = row.slice(-2).map(parseDecimal);
  return lat && lon ? {lat, lon} : null;
}

export async function parseItalianFeed(stationText: string, priceText: string): Promise<PriceReport[]> {
  const priceRowsByStationId = new Map<string | undefined, string[][]>();
  await visitRows(priceText, row => addToGroup(priceRowsByStationId, row[0], row));

  const reports: PriceReport[] = [];
  await visitRows(stationText, row => {
    const location = readLocation(row);
    if (location)
      reports.push({...location, prices: readStationPrices(priceRowsByStationId.get(row[0]) ?? [])});
  });
  return reports;
}
