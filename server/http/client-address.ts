import type { HttpContext } from './route.ts';

export function getClientAddress(http: HttpContext): string {
  return http.env.incoming.socket.remoteAddress ?? 'unknown';
}
