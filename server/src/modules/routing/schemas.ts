import {z} from 'zod';
import {
  DRIVING_BAN_REASONS,
  LANE_DIRECTIONS,
  LIMIT_KINDS,
  MANEUVER_TYPES,
  MAX_ROUTE_POINT_COUNT,
  ROUTE_PREFERENCES,
  TRAFFIC_CAUSES,
  type Directions,
} from '@domain/directions';
import {TUNNEL_CATEGORIES, TUNNEL_CODES} from '@domain/hazmat';
import {TOLL_KINDS} from '@domain/toll';
import {instantSchema, latLonSchema} from '../../http/schemas';
import {vehicleProfileSchema} from '../vehicles/schemas';

const MAX_POLYLINE_LENGTH = 1_000_000;
const MAX_STOP_LIST_LENGTH = 10 * MAX_ROUTE_POINT_COUNT;

const minutesSchema = z
  .number()
  .min(0)
  .max(7 * 24 * 60);
const preferenceSchema = z.enum(ROUTE_PREFERENCES);

const requestStopSchema = latLonSchema.extend({
  headingDeg: z.number().min(0).max(360).nullish().describe('Direction of travel at this point'),
  serviceMin: minutesSchema.optional(),
  windowStart: instantSchema.nullish(),
});

export const routeRequestSchema = z
  .object({
    stops: z
      .array(requestStopSchema)
      .min(2)
      .max(MAX_STOP_LIST_LENGTH)
      .describe(`The start, then the stops. More than ${MAX_ROUTE_POINT_COUNT} get 422 too_many_stops`),
    vehicle: vehicleProfileSchema,
    hasHazmat: z.boolean(),
    tunnelCode: z.enum(TUNNEL_CODES).nullable(),
    avoidWaterZones: z.boolean(),
    departAt: instantSchema.optional().describe('Defaults to the present'),
    includeAlternatives: z.boolean().optional(),
    preference: preferenceSchema.optional().describe('Defaults to fastest'),
    fuelCostPerKm: z.number().min(0).max(1000).optional().describe('EUR; defaults to an estimate by weight'),
    driverHours: z
      .object({continuousDrivingMin: minutesSchema, dailyDrivingMin: minutesSchema, dutyMin: minutesSchema})
      .nullish()
      .describe('With it, breaks and rests advance the clock for time bans'),
    currentLegPolyline: z
      .string()
      .max(MAX_POLYLINE_LENGTH)
      .optional()
      .describe('The rest of the leg being driven, which is kept unless another road is clearly better'),
  })
  .meta({id: 'RouteRequest'});

const laneDirectionSchema = z.enum(LANE_DIRECTIONS);

const maneuverSchema = z.object({
  type: z.enum(MANEUVER_TYPES),
  offsetM: z.number(),
  roadName: z.string().nullable(),
  roadRefs: z.array(z.string()),
  exitNumber: z.string().nullable(),
  signDestinations: z.array(z.string()),
  roundaboutExit: z.int().nullable(),
  isLeftHandTraffic: z.boolean(),
  turnAngleDeg: z.number(),
  lanes: z.array(
    z.object({directions: z.array(laneDirectionSchema), activeDirection: laneDirectionSchema.nullable()}),
  ),
});

const legSchema = z.object({
  distanceKm: z.number(),
  durationMin: z.number(),
  trafficDelayMin: z.number(),
  endOffsetM: z.number(),
  shortfallM: z.number(),
  maneuvers: z.array(maneuverSchema),
});

const extentSchema = z.object({offsetM: z.number(), lengthM: z.number()});

const hazardSchema = z.discriminatedUnion('type', [
  extentSchema.extend({type: z.literal('clearance'), limitKind: z.enum(LIMIT_KINDS), limit: z.number()}),
  extentSchema.extend({
    type: z.literal('tunnel'),
    name: z.string().nullable(),
    category: z.enum(TUNNEL_CATEGORIES).nullable(),
  }),
  extentSchema.extend({type: z.enum(['toll_start', 'border']), country: z.string()}),
  extentSchema.extend({type: z.literal('traffic'), cause: z.enum(TRAFFIC_CAUSES), delayMin: z.number()}),
  extentSchema.extend({type: z.enum(['water_zone', 'ferry', 'u_turn', 'access_only', 'time_ban'])}),
]);

const tollItemSchema = z.object({
  country: z.string(),
  scheme: z.string(),
  kind: z.enum(TOLL_KINDS),
  distanceKm: z.number(),
  ratePerKm: z.number().nullable(),
  dayCount: z.number().nullable(),
  amount: z.number().nullable(),
  isEstimate: z.boolean(),
  validFrom: z.string().nullable(),
});

const drivingBanSchema = z.object({
  country: z.string(),
  reason: z.enum(DRIVING_BAN_REASONS),
  startsAt: z.string(),
  endsAt: z.string(),
  timeZone: z.string(),
});

const timedBanSchema = extentSchema.extend({
  ...drivingBanSchema.pick({startsAt: true, endsAt: true, timeZone: true}).shape,
  nationalRule: drivingBanSchema.pick({country: true, reason: true}).nullable(),
});

const directionsShape = {
  polyline: z.string(),
  startGapM: z.number().describe('From the requested start to the polyline. The way there is not verified'),
  distanceKm: z.number(),
  durationMin: z.number(),
  tollCost: z.number(),
  tolls: z.array(tollItemSchema),
  hazards: z.array(hazardSchema),
  speedLimits: z.array(z.object({offsetM: z.number(), limitKmh: z.number().nullable()})),
  drivingBans: z.array(drivingBanSchema),
  timedBans: z
    .array(timedBanSchema)
    .optional()
    .describe('From one day before the planned passage to three days after it'),
  hasLiveTraffic: z.boolean(),
  legs: z.array(legSchema),
};

export const directionsSchema = z
  .object(directionsShape)
  .meta({id: 'Directions'}) satisfies z.ZodType<Directions>;

export const routeResponseSchema = directionsSchema
  .extend({
    alternatives: z
      .array(directionsSchema.extend({preferences: z.array(preferenceSchema)}))
      .describe('With includeAlternatives: every distinct choice, fastest first. Otherwise empty'),
    timeSavedMin: z.number().nullable().describe('Set when a faster road replaces currentLegPolyline'),
  })
  .meta({id: 'RouteResponse'});

export type RouteRequest = z.output<typeof routeRequestSchema>;
export type RequestStop = z.output<typeof requestStopSchema>;
export type RouteResponse = z.output<typeof routeResponseSchema>;
