import { once } from 'node:events';
import { Agent, createServer, request } from 'node:http';
import { listenOnLoopback, LOOPBACK_HOST } from '../stand-ins/loopback.ts';

export interface Balancer extends AsyncDisposable {
  url: string;
  /** The ports of the API processes that are ready. */
  ports: Set<number>;
  /** Lets the API handle each request, then closes the client's connection without the reply. */
  isLosingReplies: boolean;
  /** The status of each reply from an API process, lost ones included. */
  statuses: number[];
}

/** A round-robin load balancer that claims to have terminated TLS, as a production one does. */
export async function startBalancer(): Promise<Balancer> {
  const agent = new Agent({ keepAlive: true });
  let requestCount = 0;

  const server = createServer((incoming, outgoing) => {
    const closeConnection = (): void => void outgoing.destroy();
    requestCount += 1;
    const port = [...balancer.ports][requestCount % balancer.ports.size];
    if (port === undefined) return closeConnection();

    const { method, url: path } = incoming;
    const headers = { ...incoming.headers, 'x-forwarded-proto': 'https' };
    const upstream = request({ agent, host: LOOPBACK_HOST, port, method, path, headers });
    upstream.on('error', closeConnection).on('response', (reply) => {
      const { statusCode = 0 } = reply;
      balancer.statuses.push(statusCode);
      reply.on('error', closeConnection);
      if (balancer.isLosingReplies) reply.resume().on('end', closeConnection);
      else reply.pipe(outgoing.writeHead(statusCode, reply.headers));
    });
    incoming.pipe(upstream);
  });
  const balancerPort = await listenOnLoopback(server);

  const balancer: Balancer = {
    url: `http://${LOOPBACK_HOST}:${balancerPort}`,
    ports: new Set(),
    isLosingReplies: false,
    statuses: [],
    async [Symbol.asyncDispose]() {
      agent.destroy();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return balancer;
}
