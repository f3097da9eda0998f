import { Hono } from 'hono';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { HttpEnvironment } from './route.ts';

const READINESS_TIMEOUT_MS = 3000;

export function serveHealthChecks(app: Hono<HttpEnvironment>, { db }: Context): void {
  app.get('/health/live', (http) => http.json({ status: 'live' }));
  app.get('/health/ready', async (http) => {
    try {
      await sql`select 1`.execute(db, { signal: AbortSignal.timeout(READINESS_TIMEOUT_MS) });
      return http.json({ status: 'ready' });
    } catch {
      return http.json({ status: 'database-unreachable' }, 503);
    }
  });
}

/** For the private port. It repeats the health checks, because a worker has no public port. */
export function createMetricsApp(context: Context): Hono<HttpEnvironment> {
  const app = new Hono<HttpEnvironment>();
  const { registry } = context.metrics;
  serveHealthChecks(app, context);
  app.get('/metrics', async (http) =>
    http.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType }),
  );
  return app;
}
