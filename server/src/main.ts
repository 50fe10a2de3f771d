import {createApp} from './app';
import {parseConfig, readEnvironment} from './config';
import {openDependencies} from './dependencies';
import {runMain} from './operatorError';
import {serveUntilSignal} from './server';

runMain(async () => {
  const dependencies = await openDependencies(parseConfig(readEnvironment()));
  await serveUntilSignal(createApp(dependencies), dependencies);
});
