// "Precios de carburantes en estaciones terrestres" of MITECO.
import {z} from 'zod';
import {parseDecimal} from '@domain/numberText';
import type {FuelType} from '@domain/vehicle';
import {flatMapInBatches} from './flatMapInBatches';
import type {PriceReport} from './priceReport';
import {parseTimestamp} from './timestamp';

const FUEL_TYPES_BY_FIELD: Record<string, FuelType> = {
  'Precio Gasoleo A': 'diesel',
  'Precio Gasolina 95 E5': 'petrol',
  'Precio Gasolina 95 E10': 'petrol',
  'Precio Gas Natural Licuado': 'lng',
};
const RESTRICTED_SALE = 'R';

const feedSchema = z.object({Fecha: z.string(), ListaEESSPrecio: z.array(z.unknown())});
const stationSchema = z.record(z.string(), z.string().nullable());

export async function parseSpanishFeed(json: unknown): Promise<PriceReport[]> {
  const {Fecha: publishedAt, ListaEESSPrecio: entries} = feedSchema.parse(json);
  const updatedAt = parseTimestamp(publishedAt, 'Europe/Madrid');
  if (!updatedAt) throw new Error(`Fecha must be a date and time, got "${publishedAt}"`);

  return flatMapInBatches(entries, entry => {
    const station = stationSchema.parse(entry);
    const readNumber = (field: string) => parseDecimal(station[field] ?? '');
    const lat = readNumber('Latitud');
    const lon = readNumber('Longitud (WGS84)');
    if (lat === null || lon === null || station['Tipo Venta'] === RESTRICTED_SALE) return [];

    const prices = Object.entries(FUEL_TYPES_BY_FIELD).flatMap(([field, fuelType]) => {
      const price = readNumber(field);
      return price === null ? [] : {fuelType, price, updatedAt};
    });
    return {lat, lon, prices};
  });
}
