import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards a loopback port to the database at `databaseUrl`, so that a test can interrupt only its own connections. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: Number(url.port || DEFAULT_POSTGRES_PORT), noDelay: true};
  const sockets = [];
  const proxy = net.createServer({noDelay: true}, socket => {
    sockets.push(socket);
    pipeline(socket, net.connect(target), socket, () => socket.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const {port} = proxy.address();
  url.host = `127.0.0.1:${port}`;

  async function stop() {
    for (const socket of sockets.splice(0)) socket.destroy();
    await once(proxy.close(), 'close');
  }

  return {
    databaseUrl: url.href,
    stop,
    /** Closes all connections, and refuses new ones until `run` has finished, as a restarting PostgreSQL does. */
    async runDuringOutage(run) {
      await stop();
      try {
        return await run();
      } finally {
        await once(proxy.listen(port, '127.0.0.1'), 'listening');
      }
    },
  };
}
