import {z} from 'zod';
import {MAX_ADDRESS_LENGTH, type Place} from '@domain/place';
import {isTimeZone} from '@domain/timeZone';

// PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const MAX_INSTANT_LENGTH = 40;
const MIN_INSTANT_MS = Date.UTC(1970, 0);
const MAX_INSTANT_MS = Date.UTC(2200, 0);

/** Every free text in a request uses this schema. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'invalid_character');
}

/** States a range in openapi.json. A domain validator enforces it, with a code that the app translates. */
export function describeRange<Schema extends z.ZodNumber>(
  schema: Schema,
  {min, max}: {min: number; max: number},
): Schema {
  return schema.meta({minimum: min, maximum: max});
}

export const idSchema = z.uuid().toLowerCase();

/** Accepts any UTC offset and outputs an `Instant`. */
export const instantSchema = z.iso
  .datetime({offset: true, abort: true})
  .max(MAX_INSTANT_LENGTH)
  .refine(text => Date.parse(text) >= MIN_INSTANT_MS && Date.parse(text) < MAX_INSTANT_MS, {
    error: 'instant_out_of_range',
    abort: true,
  })
  .overwrite(text => new Date(text).toISOString());

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
export const latLonSchema = z.object({lat: latitudeSchema, lon: longitudeSchema});

export const latLonQuerySchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
});

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'unknown_time_zone');

export const placeSchema = latLonSchema.extend({
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  timeZone: timeZoneSchema,
}) satisfies z.ZodType<Place>;

export const errorSchema = z
  .object({code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()).optional()})
  .meta({id: 'Error'});
