import {promisify} from 'node:util';
import {gunzip} from 'node:zlib';
import {defineOperation} from '../../http/operation';
import {tileMetadataSchema, tileParamsSchema, tileQuerySchema} from './schemas';

const TILE_CONTENT_TYPE = 'application/vnd.mapbox-vector-tile';
const CACHE_IMMUTABLE = 'private, max-age=31536000, immutable';
const CACHE_REVALIDATED = 'private, no-cache';

const decompressGzip = promisify(gunzip);

export const tileOperations = [
  defineOperation({
    operationId: 'getTileMetadata',
    summary: 'Returns the version and the coverage of the map tiles',
    method: 'get',
    path: '/tiles/metadata',
    access: 'account',
    response: tileMetadataSchema,
    handleRequest({tileStore}, {response}) {
      response.set('Cache-Control', CACHE_REVALIDATED);
      return Promise.resolve(tileStore.getTileSet().metadata);
    },
  }),

  defineOperation({
    operationId: 'getTile',
    summary: 'Returns one vector tile, or 204 where the map has no data',
    method: 'get',
    path: '/tiles/{z}/{x}/{y}',
    access: 'account',
    params: tileParamsSchema,
    query: tileQuerySchema,
    response: {contentType: TILE_CONTENT_TYPE},
    async handleRequest({tileStore}, {params, query, request, response}) {
      const tileSet = tileStore.getTileSet();
      const tile = tileSet.findTile(params.z, params.x, params.y);
      const isCurrentVersion = query.version === tileSet.metadata.version;
      response.set('Cache-Control', isCurrentVersion ? CACHE_IMMUTABLE : CACHE_REVALIDATED);
      response.vary('Accept-Encoding').type(TILE_CONTENT_TYPE);

      if (!tile) response.sendStatus(204);
      else if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(tile);
      else response.send(await decompressGzip(tile));
    },
  }),
];
