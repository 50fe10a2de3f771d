import express from 'express';
import {createApp} from '../src/app';
import {parseConfig} from '../src/config';
import {openDependencies} from '../src/dependencies';
import {runMain} from '../src/operatorError';
import {serveUntilSignal} from '../src/server';
import {createDatabaseIfMissing} from './databaseAdmin';
import {createDevClock} from './devClock';
import {createDevRouter} from './devRouter';
import {readDevEnvironment} from './environment';
import {seedDatabase} from './seed/seedDatabase';

runMain(async () => {
  const config = parseConfig(readDevEnvironment());
  await createDatabaseIfMissing(config.DATABASE_URL);
  const clock = createDevClock();
  const dependencies = await openDependencies(config, {clock});
  await seedDatabase(dependencies);

  const app = express().use('/dev', createDevRouter(dependencies, clock)).use(createApp(dependencies));
  const url = await serveUntilSignal(app, dependencies);
  console.log(`API:     ${url}`);
  // Defined when startApiProcess has forked this process.
  process.send?.(url);
});
