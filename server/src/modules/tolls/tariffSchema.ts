import {z} from 'zod';
import {DAY_MS} from '@domain/time';
import {TOLL_CLASSES} from '@domain/toll';
import {timeZoneSchema} from '../../http/schemas';
import {hoursSchema, seasonSchema} from './calendar';
import exchangeRates from './data/exchangeRates.json';
import {roadRuleSchema, tagSchema, validateRoadIds} from './roadRules';

/** Euro classes in CO2 class 1, Euro VI in CO2 classes 2 to 4, and zero emission. */
// prettier-ignore
const EMISSION_CODES = ['E0', 'E1', 'E2', 'E3', 'E4', 'E5', 'EEV', 'E6', 'C2', 'C3', 'C4', 'C5'];

type Currency = keyof typeof exchangeRates.unitsPerEur;

export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);

/** Parses an inclusive range: `4`, `2-3` or `5+`. */
const rangeSchema = z
  .string()
  .regex(/^[\d.]+(\+|-[\d.]+)?$/)
  .transform(range => {
    const [min = NaN, max = min] = range.replace('+', '-Infinity').split('-').map(Number);
    return {min, max};
  })
  .refine(({min, max}) => min <= max, 'min must not exceed max');

/** Parses a column heading such as `E6` or `E0-E3` to the emission codes that it spans. */
const columnSchema = z.string().transform(heading => {
  const [firstCode = '', lastCode = firstCode] = heading.split('-');
  return EMISSION_CODES.slice(EMISSION_CODES.indexOf(firstCode), EMISSION_CODES.indexOf(lastCode) + 1);
});

/** Null when a toll is due and its price is unknown. */
const priceSchema = z.number().nonnegative().nullable();

const rateSchema = z.strictObject({
  roads: z.array(z.string()).optional(),
  vehicles: z.array(z.enum(TOLL_CLASSES)).optional(),
  massKg: rangeSchema.optional(),
  axles: rangeSchema.optional(),
  /** Axles without those of the trailer. */
  motorAxles: rangeSchema.optional(),
  heightM: rangeSchema.optional(),
  lengthM: rangeSchema.optional(),
  hours: hoursSchema.optional(),
  season: seasonSchema.optional(),
  /** Relative to the axis of the road's corridor. */
  direction: z.enum(['forward', 'backward']).optional(),
  /** Validity of a vignette. */
  dayCount: z.int().positive().default(1),
  /** One price, or one for each of the tariff's `columns`. */
  price: z.union([priceSchema, z.array(priceSchema)]),
  isEstimate: z.boolean().default(false),
});

const tariffSchema = z
  .strictObject({
    validFrom: z.iso.date(),
    /** The last day for which the prices are confirmed; null when no end is set. */
    validTo: z.iso.date().nullable(),
    source: z.string().min(1),
    currency: z.enum(Object.keys(exchangeRates.unitsPerEur) as Currency[]),
    /** VAT that the listed truck prices include. Car and van prices are always listed as paid. */
    truckVatPercent: z.number().min(0).max(100).default(0),
    isEstimate: z.boolean().default(false),
    columns: z.array(columnSchema).default([EMISSION_CODES]),
    /** The first matching rate applies. A vehicle that matches none is not liable. */
    rates: z.array(rateSchema).min(1),
  })
  .refine(({validFrom, validTo}) => !validTo || validFrom <= validTo, 'validTo must not precede validFrom')
  .refine(
    ({columns}) => columns.flat().join() === EMISSION_CODES.join(),
    `columns must span ${EMISSION_CODES.join(', ')} in this order`,
  )
  .refine(
    ({columns, rates}) => rates.every(({price}) => !Array.isArray(price) || price.length === columns.length),
    'a price list must have one entry for each of columns',
  )
  .transform(tariff => ({
    ...tariff,
    unitsPerEur: exchangeRates.unitsPerEur[tariff.currency],
    localStartMs: Date.parse(tariff.validFrom),
    localEndMs: tariff.validTo ? Date.parse(tariff.validTo) + DAY_MS : Infinity,
  }));

const schemeSchema = z.strictObject({
  name: z.string().min(1),
  kind: z.enum([
    'per_km',
    'per_tonne_km',
    'per_calendar_day',
    'per_24_hours',
    'vignette',
    'section',
    'crossing',
  ]),
  /** The country that collects the toll of a border crossing, when it is not the file's. */
  country: countryCodeSchema.optional(),
  /** Nothing is due before this date. */
  startsOn: z.iso.date().optional(),
  roads: z.array(z.string()).optional(),
  exemptTags: z.array(tagSchema).default([]),
  tariffs: z
    .array(tariffSchema)
    .min(1)
    .transform(tariffs => tariffs.toSorted((left, right) => left.localStartMs - right.localStartMs)),
});

const tollRoadSchema = roadRuleSchema.extend({
  /** The second country of a border crossing. */
  neighbor: countryCodeSchema.optional(),
  /** The rule approximates an official list of roads. */
  isEstimate: z.boolean().default(false),
  /** On these roads, `toll=yes` denotes a toll that no scheme prices. */
  hasUnlistedTolls: z.boolean().default(false),
});

function requiresCorridor({kind, tariffs}: z.output<typeof schemeSchema>): boolean {
  const hasDirection = tariffs.some(tariff => tariff.rates.some(rate => rate.direction));
  return kind === 'section' || kind === 'crossing' || hasDirection;
}

export const countryTariffsSchema = z
  .strictObject({
    country: countryCodeSchema,
    timeZone: timeZoneSchema,
    roads: z.array(tollRoadSchema),
    schemes: z.array(schemeSchema),
  })
  .superRefine(({roads, schemes}, context) => {
    const rates = schemes.flatMap(scheme => scheme.tariffs).flatMap(tariff => tariff.rates);
    validateRoadIds(roads, [...schemes, ...rates], context);

    for (const scheme of schemes.filter(requiresCorridor)) {
      if (!scheme.roads || roads.some(road => scheme.roads?.includes(road.id) && !road.corridor)) {
        context.addIssue(`every road of scheme "${scheme.name}" must have a corridor`);
      }
    }
  });

export type Range = z.output<typeof rangeSchema>;
export type Rate = z.output<typeof rateSchema>;
export type Tariff = z.output<typeof tariffSchema>;
export type TollRoad = z.output<typeof tollRoadSchema>;
export type Scheme = z.output<typeof schemeSchema> & {country: string; timeZone: string};
