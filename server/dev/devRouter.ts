import express, {Router} from 'express';
import {z} from 'zod';
import type {Dependencies} from '../src/dependencies';
import {instantSchema} from '../src/http/schemas';
import type {DevClock} from './devClock';
import {refreshDevFuelPrices} from './devFuelFeed';
import type {DevMailer} from './devMailer';
import {seedDatabase} from './seed/seedDatabase';
import {getSeedSites} from './seed/sites';
import type {DevTrafficFeed} from './traffic/devTrafficFeed';
import {createTrafficRouter} from './traffic/trafficRouter';

const resetSchema = z.object({now: instantSchema});

/** Endpoints under /dev for the simulator and the end-to-end tests. */
export function createDevRouter(
  dependencies: Dependencies,
  clock: DevClock,
  mailer: DevMailer,
  trafficFeed: DevTrafficFeed,
): Router {
  const router = Router().use(express.json());

  router.get('/state', async (_request, response) => {
    const {depot} = await getSeedSites(dependencies);
    response.json({now: clock.getNow(), depot});
  });

  router.get('/mails', (_request, response) => void response.json(mailer.inbox));

  router.post('/reset', async (request, response) => {
    clock.setNow(new Date(resetSchema.parse(request.body).now));
    await dependencies.db.execute('DELETE FROM teams; DELETE FROM users; DELETE FROM rate_limits');
    mailer.inbox.length = 0;
    await refreshDevFuelPrices(dependencies);
    await seedDatabase(dependencies);
    await trafficFeed.resetEvents(dependencies);
    response.status(204).end();
  });

  router.use('/traffic', createTrafficRouter(dependencies, trafficFeed));

  return router;
}
