import {z} from 'zod';
import {MAX_ADDRESS_LENGTH} from '@domain/place';
import {createTextSchema, latLonQuerySchema, latLonSchema} from '../../http/schemas';

export const geocodeQuerySchema = latLonQuerySchema
  .partial()
  .extend({q: createTextSchema(MAX_ADDRESS_LENGTH)});

export const geocodeResultSchema = latLonSchema
  .extend({
    label: z.string().describe('The whole address on one line. Empty for a point far from any known place.'),
    name: z.string().describe('The first line: a company, a street with its number, or a settlement'),
    detail: z.string().describe('The second line'),
    timeZone: z.string().describe('IANA name'),
    precision: z
      .enum(['address', 'company', 'approximate', 'street', 'settlement', 'postcode', 'coordinates'])
      .describe('`approximate` is a house number that the map lacks, located on its street'),
    isExactMatch: z.boolean().describe('The query identifies this building or point, and no other'),
  })
  .meta({id: 'GeocodeResult'});

export const geocodeResultsSchema = z.object({results: z.array(geocodeResultSchema)});

export type GeocodeResult = z.output<typeof geocodeResultSchema>;
