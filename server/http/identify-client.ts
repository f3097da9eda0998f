import { ApiError } from '@app/core/api/errors.ts';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import type { Settings } from '../settings.ts';
import type { Middleware } from './route.ts';

/** An IPv6 subscriber holds a whole /64, so rate limits count that network as one address. */
function groupByNetwork(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) return address;
  const ipv6 = ipaddr.IPv6.parse(address);
  if (ipv6.isIPv4MappedAddress()) return ipv6.toIPv4Address().toString();
  return new ipaddr.IPv6(ipv6.parts.fill(0, 4)).toString();
}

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
    http.set('clientAddress', groupByNetwork(proxyAddress(incoming, isTrustedProxy)));
    return next();
  };
}
