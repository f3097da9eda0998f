import { ApiError } from '@app/core/api/errors.ts';
import proxyAddress from 'proxy-addr';
import type { Settings } from '../settings.ts';
import type { Middleware } from './route.ts';

/**
 * Believes X-Forwarded-For only from a trusted proxy. Where that proxy is what provides TLS, a
 * request that bypassed it, or reached it in clear text, is refused.
 */
export function identifyClient({ TRUSTED_PROXIES, TLS_CERT_FILE }: Settings): Middleware {
  const isInTrustedRange = proxyAddress.compile(TRUSTED_PROXIES);
  // Nearly every request comes from the same proxy, whose address then need not be parsed again.
  let lastTrustedAddress: string | null = null;
  function isTrustedProxy(address: string, hopIndex: number): boolean {
    const isTrusted = address === lastTrustedAddress || isInTrustedRange(address, hopIndex);
    if (isTrusted) lastTrustedAddress = address;
    return isTrusted;
  }

  const reliesOnProxyTls = TRUSTED_PROXIES.length > 0 && TLS_CERT_FILE === undefined;
  return (http, next) => {
    const { incoming } = http.env;
    if (reliesOnProxyTls) {
      const isFromProxy = isTrustedProxy(incoming.socket.remoteAddress ?? '', 0);
      if (!isFromProxy || incoming.headers['x-forwarded-proto'] !== 'https')
        throw new ApiError('forbidden');
    }
    http.set('clientAddress', proxyAddress(incoming, isTrustedProxy));
    return next();
  };
}
