import {z} from 'zod';
import {createTextSchema} from '../../http/schemas';

const MAX_ZOOM = 22;

const tileIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** MAX_ZOOM - 1);

export const tileParamsSchema = z.object({
  z: z.coerce.number().int().min(0).max(MAX_ZOOM),
  x: tileIndexSchema,
  y: tileIndexSchema,
});

export const tileQuerySchema = z.object({
  version: createTextSchema(64)
    .optional()
    .meta({description: 'The current version makes the response immutable.'}),
});

export const tileMetadataSchema = z
  .object({
    version: z.string().meta({description: 'Changes with each build of the tiles.'}),
    bounds: z
      .tuple([z.number(), z.number(), z.number(), z.number()])
      .meta({description: 'West, south, east and north, in degrees.'}),
    minZoom: z.number().int(),
    maxZoom: z.number().int(),
  })
  .meta({id: 'TileMetadata'});

export type TileMetadata = z.output<typeof tileMetadataSchema>;
