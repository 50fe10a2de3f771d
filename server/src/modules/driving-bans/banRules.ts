import {z} from 'zod';
import {DRIVING_BAN_REASONS} from '@domain/directions';
import {EMISSION_CLASSES} from '@domain/vehicle';
import {timeZoneSchema} from '../../http/schemas';
import {hoursSchema, seasonSchema} from '../tolls/calendar';
import {pointSchema, roadRuleSchema, validateRoadIds} from '../tolls/roadRules';
import {countryCodeSchema} from '../tolls/tariffSchema';
import {daySelectorSchema, WEEKDAYS} from './banDays';
import drivingBans from './data/drivingBans.json';

const dayOffsetSchema = z.int().min(-3).max(2);

const banRuleSchema = z.strictObject({
  reason: z.enum(DRIVING_BAN_REASONS),
  /** Omitted for a daily ban. */
  days: z.array(daySelectorSchema).optional(),
  /** Restricts `days` to those that fall on one of these. */
  weekdays: z.array(z.enum(WEEKDAYS)).default(WEEKDAYS),
  exceptDays: z.array(daySelectorSchema).default([]),
  season: seasonSchema.optional(),
  hours: hoursSchema,
  /** The days on which `hours` start and end, relative to the listed day. */
  dayOffsets: z.tuple([dayOffsetSchema, dayOffsetSchema]).default([0, 0]),
  aboveWeightT: z.number().positive(),
  /** A longer truck is banned at any weight. A length above 12 m implies a trailer. */
  aboveLengthM: z.number().positive().optional(),
  roads: z.array(z.string()).optional(),
  isMotorwayOnly: z.boolean().default(false),
  /** Restricts the rule to the direction of travel that approaches this point. */
  towards: pointSchema.optional(),
  /** Restricts the rule to routes that cross the country and leave it for this one. */
  transitTo: countryCodeSchema.optional(),
});

const countryBansSchema = z
  .strictObject({
    timeZone: timeZoneSchema,
    source: z.string().min(1),
    roads: z.array(roadRuleSchema).default([]),
    /** Lifts every rule for routes that cross a border. */
    internationalExemption: z
      .strictObject({season: seasonSchema, emissionClasses: z.array(z.enum(EMISSION_CLASSES))})
      .optional(),
    rules: z.array(banRuleSchema).min(1),
  })
  .superRefine(({roads, rules}, context) => validateRoadIds(roads, rules, context));

const banFileSchema = z.strictObject({
  checkedOn: z.iso.date(),
  source: z.string().min(1),
  countries: z.record(countryCodeSchema, countryBansSchema),
});

export type BanRule = z.output<typeof banRuleSchema>;
export type CountryBans = z.output<typeof countryBansSchema>;

export const BANS_BY_COUNTRY = banFileSchema.parse(drivingBans).countries;
