import {z} from 'zod';
import {ROUTE_PREFERENCES} from '@domain/directions';
import {TUNNEL_CODES, type HazmatProfile} from '@domain/hazmat';
import {MAX_ADDRESS_LENGTH} from '@domain/place';
import {ROUTE_STATUSES, type RouteFields, type RoutePlan, type RouteRecord} from '@domain/route';
import {MAX_DAILY_DRIVING_MIN} from '@domain/schedule';
import {
  FAIL_REASONS,
  MAX_FAIL_NOTE_LENGTH,
  STOP_KINDS,
  STOP_STATUSES,
  validateStop,
  type RouteStopFields,
} from '@domain/stop';
import type {StopEvent} from '@domain/stopEvent';
import {createRefinement} from '@domain/validation';
import {createTextSchema, idSchema, instantSchema, latLonSchema, placeSchema} from '../../http/schemas';
import {stopSchema} from '../orders/schemas';
import {directionsSchema} from '../routing/schemas';
import {vehicleSchema} from '../vehicles/schemas';

const hazmatProfileSchema = z.object({
  hasHazmat: z.boolean(),
  tunnelCode: z.enum(TUNNEL_CODES).nullable(),
  avoidWaterZones: z.boolean(),
}) satisfies z.ZodType<HazmatProfile>;

export const routeFieldsSchema = z.object({
  vehicleId: idSchema,
  driverId: idSchema.nullable(),
  start: placeSchema,
  startAt: instantSchema,
  preference: z.enum(ROUTE_PREFERENCES),
  declaredHazmat: hazmatProfileSchema,
  drivenMin: z.number().min(0).max(MAX_DAILY_DRIVING_MIN).nullable(),
}) satisfies z.ZodType<RouteFields>;

const routeStopShape = {
  ...stopSchema.shape,
  kind: z.enum(STOP_KINDS),
  orderId: idSchema.nullable(),
  name: createTextSchema(MAX_ADDRESS_LENGTH),
};

export const routeStopFieldsSchema = z
  .object(routeStopShape)
  .superRefine(createRefinement(validateStop))
  .meta({id: 'RouteStopFields'}) satisfies z.ZodType<RouteStopFields>;

export const stopEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('arrived')}),
  z.object({type: z.literal('done')}),
  z.object({
    type: z.literal('failed'),
    reason: z.enum(FAIL_REASONS),
    note: createTextSchema(MAX_FAIL_NOTE_LENGTH),
  }),
]) satisfies z.ZodType<StopEvent>;

// A calculated time can lie beyond the range that instantSchema accepts as input.
const calculatedInstantSchema = z.iso.datetime();

const routeStopSchema = z.object({
  ...routeStopShape,
  eta: calculatedInstantSchema.nullable(),
  status: z.enum(STOP_STATUSES),
  arrivedAt: instantSchema.nullable(),
  finishedAt: instantSchema.nullable(),
  failReason: z.enum([...FAIL_REASONS, 'pickup_failed']).nullable(),
  failNote: z.string(),
});

export const routeRecordSchema = routeFieldsSchema
  .extend({
    id: idSchema,
    stops: z.array(routeStopSchema),
    status: z.enum(ROUTE_STATUSES),
    startedAt: instantSchema.nullable(),
    cancelledAt: instantSchema.nullable(),
    planError: z.object({code: z.string(), stopId: idSchema.nullable()}).nullable(),
    formerDriverIds: z.array(idSchema),
    formerOrderIds: z.array(idSchema),
    createdBy: idSchema,
    updatedAt: instantSchema,
    fieldUpdatedAt: z.record(z.string(), instantSchema),
  })
  .meta({id: 'RouteRecord'}) satisfies z.ZodType<RouteRecord>;

const scheduledBreakSchema = z.object({
  kind: z.enum(['break', 'daily_rest']),
  stopIndex: z.int(),
  legDrivingMin: z.number(),
  startsAt: calculatedInstantSchema,
  durationMin: z.number(),
});

export const routePlanSchema = z
  .object({
    vehicle: vehicleSchema,
    hazmat: hazmatProfileSchema,
    stopIds: z.array(idSchema),
    points: z.array(latLonSchema),
    directions: directionsSchema,
    breaks: z.array(scheduledBreakSchema),
    durationMin: z.number(),
    loadedKm: z.number(),
    emptyKm: z.number(),
    fuelPrice: z.object({
      price: z.number(),
      station: z.object({name: z.string(), updatedAt: instantSchema}).nullable(),
    }),
    fuelQuantity: z.number(),
    fuelCost: z.number(),
    tollCost: z.number(),
    totalCost: z.number(),
  })
  .meta({id: 'RoutePlan'}) satisfies z.ZodType<RoutePlan>;
