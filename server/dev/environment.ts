import path from 'node:path';
import {readEnvironment, type Environment} from '../src/config';
import {SERVER_DIRECTORY} from '../src/paths';
import {SAMPLE_TILES_PATH} from './sample-region/paths';

/** The defaults of development, tests and benchmarks. Production has none of them. */
export const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/gabarit',
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
  REGION_DIRECTORY: path.join(SERVER_DIRECTORY, '.cache/region'),
  TILES_PATH: SAMPLE_TILES_PATH,
};

export function readDevEnvironment(): Environment & typeof DEV_DEFAULTS {
  return {...DEV_DEFAULTS, ...readEnvironment()};
}
