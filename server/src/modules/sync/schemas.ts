import {z} from 'zod';
import {MAX_ROUTE_STOP_COUNT} from '@domain/routeRules';
import type {Mutation} from '@domain/sync/mutation';
import {MAX_MUTATION_COUNT, type SyncResponse} from '@domain/sync/protocol';
import {createTextSchema, errorSchema, idSchema, instantSchema} from '../../http/schemas';
import {orderFieldsSchema, orderSchema} from '../orders/schemas';
import {barcodeSchema, podFieldsSchema, podSchema, scanListSchema} from '../pods/schemas';
import {
  routeFieldsSchema,
  routePlanSchema,
  routeRecordSchema,
  routeStopFieldsSchema,
  stopEventSchema,
} from '../routes/schemas';

// Enough edits to replace every stop. A route that is only somewhat too long gets the clearer too_many_stops.
const MAX_LIST_LENGTH = 2 * MAX_ROUTE_STOP_COUNT;

const positionSchema = z.object({
  beforeStopId: idSchema.nullable(),
  fallbackIndex: z.int().min(0).max(MAX_LIST_LENGTH),
});

const stopEditSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('insertStop'), stop: routeStopFieldsSchema, position: positionSchema}),
  z.object({type: z.literal('moveStop'), stopId: idSchema, position: positionSchema}),
  z.object({type: z.literal('removeStop'), stopId: idSchema}),
]);

const envelopeSchema = z.object({id: idSchema, createdAt: instantSchema});
const orderMutationSchema = envelopeSchema.extend({orderId: idSchema});
const routeMutationSchema = envelopeSchema.extend({routeId: idSchema});
const stopMutationSchema = routeMutationSchema.extend({stopId: idSchema});

export const mutationSchema = z
  .discriminatedUnion('type', [
    orderMutationSchema.extend({type: z.literal('saveOrder'), fields: orderFieldsSchema}),
    orderMutationSchema.extend({type: z.literal('deleteOrder')}),
    routeMutationSchema.extend({
      type: z.literal('createRoute'),
      fields: routeFieldsSchema,
      stops: z.array(routeStopFieldsSchema).max(MAX_LIST_LENGTH),
    }),
    routeMutationSchema.extend({
      type: z.literal('updateRoute'),
      fields: routeFieldsSchema.partial(),
      stopEdits: z.array(stopEditSchema).max(MAX_LIST_LENGTH),
    }),
    routeMutationSchema.extend({type: z.literal('startRoute')}),
    routeMutationSchema.extend({type: z.literal('cancelRoute')}),
    stopMutationSchema.extend({type: z.literal('recordStopEvent'), event: stopEventSchema}),
    stopMutationSchema.extend({type: z.literal('recordScan'), barcode: barcodeSchema}),
    stopMutationSchema.extend({type: z.literal('removeScan'), barcode: barcodeSchema}),
    stopMutationSchema.extend({type: z.literal('recordPod'), podId: idSchema, fields: podFieldsSchema}),
    routeMutationSchema.extend({
      type: z.literal('reportEtas'),
      etas: z.array(z.object({stopId: idSchema, eta: instantSchema})).max(MAX_LIST_LENGTH),
    }),
  ])
  .meta({id: 'Mutation'}) satisfies z.ZodType<Mutation>;

const malformedMutationSchema = z.unknown().meta({
  type: 'object',
  description: 'A value that is not a Mutation is rejected in its own result, and blocks no other mutation',
});

export const syncRequestSchema = z
  .object({
    deviceId: createTextSchema(200),
    cursor: z.string().max(200).nullable(),
    // The first option accepts every value, so each mutation is parsed only once, by pushMutations.
    mutations: z.array(z.union([malformedMutationSchema, mutationSchema])).max(MAX_MUTATION_COUNT),
  })
  .meta({id: 'SyncRequest'});

function createChangesSchema<EntitySchema extends z.ZodType>(entitySchema: EntitySchema) {
  return z.object({updated: z.array(entitySchema), removedIds: z.array(idSchema)});
}

const rejectionSchema = z.object({
  ...errorSchema.shape,
  status: z.int().describe('The HTTP status that the mutation would get as a request of its own'),
});

const resultSchema = z.object({id: idSchema.nullable(), error: rejectionSchema.nullable()});

export type ResponseResult = z.output<typeof resultSchema>;

export const syncResponseSchema = z
  .object({
    results: z.array(resultSchema),
    changes: z.object({
      orders: createChangesSchema(orderSchema),
      routes: createChangesSchema(routeRecordSchema),
      plans: createChangesSchema(routePlanSchema.extend({id: idSchema})),
      scanLists: createChangesSchema(scanListSchema),
      pods: createChangesSchema(podSchema),
    }),
    cursor: z.string(),
    hasMore: z.boolean(),
    isReset: z.boolean(),
  })
  .meta({id: 'SyncResponse'}) satisfies z.ZodType<SyncResponse>;
