import fs from 'node:fs';
import {startVitest} from 'vitest/node';
import {OperatorError, runMain} from '../src/operatorError';
import {resolveUserPath, SERVER_DIRECTORY} from '../src/paths';

runMain(async () => {
  const [dataDirectory, ...fileFilters] = process.argv.slice(2);
  if (!dataDirectory || !fs.existsSync(resolveUserPath(dataDirectory))) {
    throw new OperatorError('Usage: npm run test:conformance -- <data directory> [test file filter]');
  }
  process.env.CONFORMANCE_DATA_DIRECTORY = resolveUserPath(dataDirectory);
  process.chdir(SERVER_DIRECTORY);
  await startVitest('test', fileFilters, {project: 'conformance', watch: false});
});
