import type { Middleware } from './route.ts';

const SECURITY_HEADERS = new Map([
  ['Cache-Control', 'no-store'],
  ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['Referrer-Policy', 'no-referrer'],
  ['Strict-Transport-Security', 'max-age=31536000; includeSubDomains'],
  ['X-Content-Type-Options', 'nosniff'],
]);

/** Set on Node's own response, so they act as defaults that a handler's headers override. */
export const setSecurityHeaders: Middleware = (http, next) => {
  http.env.outgoing.setHeaders(SECURITY_HEADERS);
  return next();
};
