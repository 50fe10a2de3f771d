import type {LatLon} from '@domain/geometry';
import {parseDecimal} from '@domain/numberText';
import type {Instant} from '@domain/time';
import {FUEL_TYPES, type FuelType} from '@domain/vehicle';
import {OperatorError} from '../../../operatorError';
import {findTimeZone} from '../../geocode/findTimeZone';
import {isFutureDated, isPlausiblePrice, PRICE_RANGES, type ReportedPrice} from '../prices/priceReport';
import {parseTimestamp} from '../prices/timestamp';
import {readTable, type TableRow} from './readTable';

export type ListedPrice = ReportedPrice & LatLon & {lineNumber: number};

const NOT_SOLD_PATTERN = /^(|-|–|n\/?a|null|0([.,]0+)?)$/i;

function createCellError({lineNumber, cells}: TableRow, column: keyof TableRow['cells'], expected: string) {
  return new OperatorError(
    `Line ${lineNumber}: ${column} must be ${expected}, got "${cells[column] ?? ''}".`,
  );
}

function readCoordinate(row: TableRow, column: 'latitude' | 'longitude', maxDeg: number): number {
  const valueDeg = parseDecimal(row.cells[column] ?? '');
  if (valueDeg === null || Math.abs(valueDeg) > maxDeg)
    throw createCellError(row, column, `decimal degrees from -${maxDeg} to ${maxDeg}`);
  return valueDeg;
}

function readDate(row: TableRow, location: LatLon, now: Date): Instant {
  const updatedAt = parseTimestamp(row.cells.date ?? '', findTimeZone(location));
  if (!updatedAt) throw createCellError(row, 'date', 'YYYY-MM-DD or DD.MM.YYYY, optionally with hh:mm');
  if (isFutureDated(updatedAt, now)) throw createCellError(row, 'date', 'in the past, year or day first');
  return updatedAt;
}

function readPrice(row: TableRow, fuelType: FuelType): number | null {
  const text = (row.cells[fuelType] ?? '').replace(/€|EUR/i, '').trim();
  if (NOT_SOLD_PATTERN.test(text)) return null;
  const price = parseDecimal(text);
  if (price !== null && isPlausiblePrice({fuelType, price})) return price;
  const {min, max} = PRICE_RANGES[fuelType];
  throw createCellError(row, fuelType, `a price from ${min} to ${max} EUR`);
}

/** Throws an `OperatorError` that names the line and the value of the first invalid cell. */
export function parsePriceList(text: string, now: Date): ListedPrice[] {
  return readTable(text).flatMap(row => {
    const location = {lat: readCoordinate(row, 'latitude', 90), lon: readCoordinate(row, 'longitude', 180)};
    const updatedAt = readDate(row, location, now);
    return FUEL_TYPES.flatMap(fuelType => {
      const price = readPrice(row, fuelType);
      return price === null ? [] : {lineNumber: row.lineNumber, ...location, fuelType, price, updatedAt};
    });
  });
}
