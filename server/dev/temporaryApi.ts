import {startApiProcess} from './apiProcess';
import {dropDatabase, generateTemporaryDatabaseUrl} from './databaseAdmin';
import {readDevEnvironment} from './environment';

export interface TemporaryApi {
  url: string;
  databaseUrl: string;
  /** Also drops the database. */
  stop: () => Promise<void>;
}

/** Starts the API in its own process, on a free loopback port and a new database. */
export async function startTemporaryApi(settings: Record<string, string> = {}): Promise<TemporaryApi> {
  const databaseUrl = generateTemporaryDatabaseUrl(readDevEnvironment().DATABASE_URL);
  try {
    const api = await startApiProcess({...settings, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0'});
    return {url: api.url, databaseUrl, stop: () => api.stop().then(() => dropDatabase(databaseUrl))};
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
}
