// "Prix des carburants en France, flux instantané" of the Ministère de l'Économie.
import {z} from 'zod';
import type {FuelType} from '@domain/vehicle';
import {findElements, readXmlElements, type XmlElement} from '../../../feeds/xml';
import {flatMapInBatches} from './flatMapInBatches';
import type {PriceReport, ReportedPrice} from './priceReport';
import {parseTimestamp} from './timestamp';

const TIME_ZONE = 'Europe/Paris';
const COORDINATE_SCALE = 100_000;
const FUEL_TYPES_BY_GRADE = new Map<string, FuelType>([
  ['gazole', 'diesel'],
  ['sp95', 'petrol'],
  ['e10', 'petrol'],
]);

const recordSchema = z.looseObject({geom: z.object({lat: z.number(), lon: z.number()}).nullable()});

function readXmlPrices(station: XmlElement): ReportedPrice[] {
  const soldOutGrades = findElements(station, 'rupture')
    .filter(({attributes}) => !attributes.fin)
    .map(({attributes}) => attributes.nom);

  return findElements(station, 'prix').flatMap(({attributes: {nom: grade = '', valeur, maj = ''}}) => {
    const fuelType = FUEL_TYPES_BY_GRADE.get(grade.toLowerCase());
    const updatedAt = parseTimestamp(maj, TIME_ZONE);
    if (!fuelType || !updatedAt || soldOutGrades.includes(grade)) return [];
    return {fuelType, price: Number(valeur), updatedAt};
  });
}

export async function parseFrenchXml(xml: string): Promise<PriceReport[]> {
  const reports: PriceReport[] = [];
  for await (const station of readXmlElements(xml, ['pdv'])) {
    const lat = Number(station.attributes.latitude) / COORDINATE_SCALE;
    const lon = Number(station.attributes.longitude) / COORDINATE_SCALE;
    if (lat && lon) reports.push({lat, lon, prices: readXmlPrices(station)});
  }
  return reports;
}

function readRecordPrices(record: Record<string, unknown>): ReportedPrice[] {
  return [...FUEL_TYPES_BY_GRADE].flatMap(([grade, fuelType]) => {
    const price = record[`${grade}_prix`];
    if (typeof price !== 'number' || record[`${grade}_rupture_type`]) return [];
    // The export appends +00:00 to French local time.
    const updatedAt = parseTimestamp(String(record[`${grade}_maj`]).replace('+00:00', ''), TIME_ZONE);
    return updatedAt ? {fuelType, price, updatedAt} : [];
  });
}

export function parseFrenchRecords(json: unknown): Promise<PriceReport[]> {
  return flatMapInBatches(z.array(z.unknown()).parse(json), entry => {
    const record = recordSchema.parse(entry);
    return record.geom ? {...record.geom, prices: readRecordPrices(record)} : [];
  });
}
