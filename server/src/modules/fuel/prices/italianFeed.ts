// "Osservaprezzi carburanti" of MIMIT: one file of stations and one of prices.
import type {LatLon} from '@domain/geometry';
import {parseDecimal} from '@domain/numberText';
import type {FuelType} from '@domain/vehicle';
import {groupItems} from '../../../grouping';
import {flatMapInBatches} from './flatMapInBatches';
import type {PriceReport, ReportedPrice} from './priceReport';
import {parseTimestamp} from './timestamp';

const FUEL_TYPES_BY_GRADE = new Map<string, FuelType>([
  ['Gasolio', 'diesel'],
  ['Benzina', 'petrol'],
  ['GNL', 'lng'],
]);

/** The files are not valid CSV: they escape neither quotation marks nor separators. */
function splitRows(text: string): Promise<string[][]> {
  const [, header = '', ...lines] = text.split(/\r?\n/);
  const separator = header.includes('|') ? '|' : ';';
  return flatMapInBatches(lines, line => [line.split(separator)]);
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
  const priceRowsByStationId = groupItems(await splitRows(priceText), row => row[0]);
  return flatMapInBatches(await splitRows(stationText), row => {
    const location = readLocation(row);
    return location ? {...location, prices: readStationPrices(priceRowsByStationId.get(row[0]) ?? [])} : [];
  });
}
