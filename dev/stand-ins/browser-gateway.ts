import { once } from 'node:events';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { proxy } from 'hono/proxy';

/** `down` answers as a load balancer with no server behind it. `hanging` never answers. */
export const GATEWAY_MODES = ['normal', 'down', 'hanging'] as const;

export interface BrowserGateway {
  app: Hono;
  mode: (typeof GATEWAY_MODES)[number];
  /** Oldest first, each as `GET /v1/home`. */
  requests: string[];
}

/** Forwards a browser's requests to the API, which has no CORS because a phone needs none. */
export function createBrowserGateway(
  apiUrl: string,
  allowedOrigins: string[] = [],
): BrowserGateway {
  const gateway: BrowserGateway = { app: new Hono(), mode: 'normal', requests: [] };
  for (const path of ['/v1/*', '/health/*']) {
    gateway.app.all(path, cors({ origin: allowedOrigins }), async (http) => {
      const { pathname, search } = new URL(http.req.url);
      const { mode } = gateway;
      gateway.requests.push(`${http.req.method} ${pathname}`);
      if (mode === 'normal') return proxy(`${apiUrl}${pathname}${search}`, { raw: http.req.raw });
      if (mode === 'hanging') await once(http.req.raw.signal, 'abort');
      return http.text('Service Unavailable', 503);
    });
  }
  gateway.app.onError((error, http) => http.text(`Bad Gateway: ${error.message}`, 502));
  return gateway;
}
