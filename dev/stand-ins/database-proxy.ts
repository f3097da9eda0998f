import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback.ts';

/** `down` refuses connections. `hanging` passes statements on and discards their replies. */
export type DatabaseMode = 'normal' | 'down' | 'hanging';

/** A faulty network in front of PostgreSQL, which affects only the connections made through it. */
export interface DatabaseProxy extends AsyncDisposable {
  databaseUrl: string;
  /** Counts the connections that were cut or refused. */
  failedConnectionCount: number;
  /** Entering `down` cuts the open connections, and so does leaving `hanging`. */
  setMode(mode: DatabaseMode): void;
}

function connectToDatabase(databaseUrl: string): Socket {
  const { host, port } = new pg.Client(databaseUrl);
  const isSocketDirectory = host.startsWith('/');
  return isSocketDirectory
    ? connect(`${host}/.s.PGSQL.${port}`)
    : connect({ host, port, noDelay: true });
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const clientSockets = new Set<Socket>();
  let mode: DatabaseMode = 'normal';

  function cutConnections(): void {
    proxy.failedConnectionCount += clientSockets.size;
    for (const clientSocket of clientSockets) clientSocket.destroy();
    clientSockets.clear();
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (mode === 'down') {
      proxy.failedConnectionCount += 1;
      clientSocket.resetAndDestroy();
      return;
    }
    const databaseSocket = connectToDatabase(databaseUrl);
    const closeSockets = (): void => {
      clientSockets.delete(clientSocket);
      clientSocket.destroySoon();
      databaseSocket.destroySoon();
    };
    clientSockets.add(clientSocket);
    clientSocket.on('error', closeSockets).on('close', closeSockets).pipe(databaseSocket);
    databaseSocket.on('error', closeSockets).on('close', closeSockets);
    databaseSocket.on('data', (reply) => {
      if (mode !== 'hanging') clientSocket.write(reply);
    });
  });
  const proxyPort = await listenOnLoopback(server);

  // These query parameters override the host and port in any form of connection string.
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.searchParams.set('host', LOOPBACK_HOST);
  proxyUrl.searchParams.set('port', String(proxyPort));

  const proxy: DatabaseProxy = {
    databaseUrl: proxyUrl.href,
    failedConnectionCount: 0,
    setMode(nextMode) {
      if (nextMode === 'down' || mode === 'hanging') cutConnections();
      mode = nextMode;
    },
    async [Symbol.asyncDispose]() {
      cutConnections();
      await once(server.close(), 'close');
    },
  };
  return proxy;
}
