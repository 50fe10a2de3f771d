import {z} from 'zod';
import type {FuelStation} from '@domain/fuelStation';
import {FUEL_TYPES} from '@domain/vehicle';
import {idSchema, instantSchema, latLonQuerySchema, latLonSchema} from '../../http/schemas';

export const fuelQuerySchema = latLonQuerySchema
  .extend({headingDeg: z.coerce.number().min(0).max(360)})
  .partial()
  .extend({routeId: idSchema});

const priceSchema = z.number().optional();

const fuelStationSchema = latLonSchema
  .extend({
    id: z.string(),
    name: z.string().describe('Empty when the map has neither a name nor a brand'),
    address: z.string(),
    timeZone: z.string(),
    prices: z
      .object({diesel: priceSchema, petrol: priceSchema, electric: priceSchema, lng: priceSchema})
      .describe("In EUR. Holds the vehicle's fuel type if that has a fresh price."),
    updatedAt: instantSchema.nullable(),
    distanceKm: z.number().describe('Driven distance from the vehicle'),
    detourKm: z.number(),
    detourMin: z.number().describe('Added driving time, without the time at the station'),
    beforeStopId: idSchema.describe('The detour applies to a fuel stop that is inserted before this stop'),
  })
  .meta({id: 'FuelStation'}) satisfies z.ZodType<FuelStation>;

export const fuelSearchSchema = z
  .object({
    stations: z.array(fuelStationSchema).describe('By price, then by detour; without a price last'),
    fuelType: z.enum(FUEL_TYPES),
    polyline: z.string().describe('The route ahead, encoded with precision 6'),
  })
  .meta({id: 'FuelSearch'});

export type FuelSearch = z.output<typeof fuelSearchSchema>;
