import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import type { CookieOptions } from 'hono/utils/cookie';
import type { Context } from '../../context.ts';
import type { HttpContext } from '../../http/route.ts';

interface StaffCookie {
  name: string;
  lifetimeSeconds: number;
}

export const SIGN_IN_COOKIE: StaffCookie = { name: 'staff_sign_in', lifetimeSeconds: 10 * 60 };
export const SESSION_COOKIE: StaffCookie = { name: 'staff_session', lifetimeSeconds: 8 * 3600 };

/** The `__Host-` prefix adds Secure and stops a subdomain from setting the cookie. It needs https. */
function getCookieOptions({ settings }: Context): CookieOptions {
  const prefix = settings.PUBLIC_URL.startsWith('https:') ? 'host' : undefined;
  return { prefix, httpOnly: true, sameSite: 'Strict' };
}

export function readCookie(context: Context, http: HttpContext, { name }: StaffCookie): string {
  return getCookie(http, name, getCookieOptions(context).prefix) ?? '';
}

export function writeCookie(
  context: Context,
  http: HttpContext,
  cookie: StaffCookie,
  value: string,
): void {
  setCookie(http, cookie.name, value, {
    ...getCookieOptions(context),
    maxAge: cookie.lifetimeSeconds,
  });
}

export function clearCookie(context: Context, http: HttpContext, { name }: StaffCookie): void {
  deleteCookie(http, name, getCookieOptions(context));
}
