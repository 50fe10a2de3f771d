import {Router} from 'express';
import {z} from 'zod';
import {decodePolyline} from '@domain/polyline';
import type {Dependencies} from '../../src/dependencies';
import type {DevTrafficFeed} from './devTrafficFeed';

const eventSchema = z.object({kind: z.enum(['jam', 'closure']), polyline: z.string()});

export function createTrafficRouter(dependencies: Dependencies, feed: DevTrafficFeed): Router {
  return Router()
    .post('/', async (request, response) => {
      const {kind, polyline} = eventSchema.parse(request.body);
      await feed.addEvent(dependencies, kind, decodePolyline(polyline));
      response.status(204).end();
    })
    .delete('/', async (_request, response) => {
      await feed.resetEvents(dependencies);
      response.status(204).end();
    });
}
