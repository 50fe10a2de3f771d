import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import type {OpenDependencies} from './dependencies';
import {jobs} from './jobs';
import {startJobs} from './jobScheduler';
import {OperatorError} from './operatorError';

const SHUTDOWN_TIMEOUT_MS = 15_000;
// Longer than the app's sync and ETA intervals, so that a phone reuses its connection.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** Listens on `host` and `port`. Stopping lets requests in progress finish within `SHUTDOWN_TIMEOUT_MS`. */
export async function startHttpServer(
  listener: http.RequestListener,
  host: string,
  port: number,
): Promise<RunningServer> {
  const server = http.createServer({keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS}, listener).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on HOST ${host} and PORT ${port}: ${(error as Error).message}`);
  }

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      // close() ends only the connections that are idle at the time of the call.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(shutdownTimer);
    },
  };
}

/** Serves `listener` and runs the periodic jobs until SIGINT or SIGTERM. Returns the server's URL. */
export async function serveUntilSignal(
  listener: http.RequestListener,
  dependencies: OpenDependencies,
): Promise<string> {
  const {config, logger} = dependencies;
  const server = await startHttpServer(listener, config.HOST, config.PORT);
  const stopJobs = startJobs(dependencies, jobs);
  logger.info({url: server.url}, 'Server started');

  const signalReceived = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  void signalReceived.then(async () => {
    await Promise.all([server.stop(), stopJobs()]);
    await dependencies.close();
    logger.info('Server stopped');
  });
  return server.url;
}
