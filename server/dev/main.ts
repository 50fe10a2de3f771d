import express from 'express';
import {createApp} from '../src/app';
import {parseConfig} from '../src/config';
import {openDependencies} from '../src/dependencies';
import {runMain} from '../src/operatorError';
import {serveUntilSignal} from '../src/server';
import {createDatabaseIfMissing} from './databaseAdmin';
import {createDevClock} from './devClock';
import {createDevFeedClient} from './devFeedClient';
import {createDevFuelFeed, refreshDevFuelPrices} from './devFuelFeed';
import {createDevMailer} from './devMailer';
import {importDevRegion} from './devRegion';
import {createDevRouter} from './devRouter';
import {readDevEnvironment} from './environment';
import {seedDatabase} from './seed/seedDatabase';
import {createDevTrafficFeed} from './traffic/devTrafficFeed';

runMain(async () => {
  const config = parseConfig(readDevEnvironment());
  await createDatabaseIfMissing(config.DATABASE_URL);
  const clock = createDevClock();
  const trafficFeed = createDevTrafficFeed(clock);
  config.TRAFFIC_FEED_URLS = [trafficFeed.url, ...config.TRAFFIC_FEED_URLS];
  const fuelFeed = createDevFuelFeed(clock);
  config.FUEL_FEED_URLS = [fuelFeed.url, ...config.FUEL_FEED_URLS];
  const feedClient = createDevFeedClient([trafficFeed, fuelFeed]);
  const mailer = createDevMailer();
  const dependencies = await openDependencies(config, {clock, mailer, feedClient});
  await importDevRegion(dependencies);
  await refreshDevFuelPrices(dependencies);
  await seedDatabase(dependencies);

  const app = express()
    .use('/dev', createDevRouter(dependencies, clock, mailer, trafficFeed))
    .use(createApp(dependencies));
  const url = await serveUntilSignal(app, dependencies);
  console.log(`API:     ${url}`);
  // Defined when startApiProcess has forked this process.
  process.send?.(url);
});
