import {z} from 'zod';
import {OPTIMIZATION_OUTCOMES} from '@domain/optimization';
import {MAX_ORDER_WEIGHT_KG} from '@domain/order';
import {MAX_ROUTE_STOP_COUNT} from '@domain/routeRules';
import {FAIL_REASONS, STOP_STATUSES} from '@domain/stop';
import {idSchema, instantSchema} from '../../http/schemas';
import {orderSchema} from '../orders/schemas';
import {routeFieldsSchema, routePlanSchema, routeStopFieldsSchema} from '../routes/schemas';

// Above MAX_ROUTE_STOP_COUNT, so that a route that is too long gets a refusal that names the limit.
const MAX_LIST_LENGTH = 10 * MAX_ROUTE_STOP_COUNT;

const draftStopSchema = routeStopFieldsSchema.safeExtend({
  status: z.enum(STOP_STATUSES).default('pending'),
  finishedAt: instantSchema.nullable().default(null),
  failReason: z
    .enum([...FAIL_REASONS, 'pickup_failed'])
    .nullable()
    .default(null),
});

const orderLoadSchema = orderSchema
  .pick({id: true, hazardClass: true, tunnelCode: true})
  .extend({weightKg: z.number().min(0).max(MAX_ORDER_WEIGHT_KG)});

export const planDraftSchema = z
  .object({
    fields: routeFieldsSchema
      .omit({driverId: true})
      .extend({startedAt: instantSchema.nullish().describe('Set for a route that is under way')}),
    stops: z.array(draftStopSchema).max(MAX_LIST_LENGTH),
    orders: z
      .array(orderLoadSchema)
      .max(MAX_LIST_LENGTH)
      .describe('The orders of the stops. They do not have to exist on the server'),
  })
  .meta({id: 'PlanDraft'});

const stopEtaSchema = z.object({stopId: idSchema, eta: z.iso.datetime()});

export const planPreviewSchema = z
  .object({plan: routePlanSchema, etas: z.array(stopEtaSchema).describe('One for each open stop')})
  .meta({id: 'PlanPreview'});

export const optimizedPlanSchema = planPreviewSchema
  .extend({
    outcome: z.enum(OPTIMIZATION_OUTCOMES),
    stopIds: z.array(idSchema).describe('Every submitted stop, in the order to which plan and etas belong'),
    saving: z
      .object({totalCost: z.number(), distanceKm: z.number(), durationMin: z.number()})
      .describe('The submitted order minus the result. totalCost is negative only for the outcome repaired'),
    violatedWindows: z
      .array(stopEtaSchema.extend({latenessMin: z.int()}))
      .describe('Empty unless the outcome is infeasible'),
  })
  .meta({id: 'OptimizedPlan'});

export type PlanDraft = z.output<typeof planDraftSchema>;
export type OptimizedPlan = z.output<typeof optimizedPlanSchema>;
