import ipaddr from 'ipaddr.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/clock';
import { createKeyedHash } from '../../core/keyed-hash';
import type { Quota } from '../../core/quotas';

type QuotaName = `${'pair' | 'email' | 'network'}${'Sends' | 'Failures'}`;
export type SignInQuotas = Record<QuotaName, Quota>;

/** Returns the IPv4 address, or the /64 prefix, all of which one IPv6 subscriber controls. */
function getNetworkKey(ipAddress: string): string {
  // A trusted proxy may forward a value such as "unknown".
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** The lowest quotas count per address-and-network pair, so that another network cannot exhaust them. */
export function createSignInQuotas(secret: string, email: string, ipAddress: string): SignInQuotas {
  const network = getNetworkKey(ipAddress);
  const createKey = (name: QuotaName, ...values: string[]): string =>
    createKeyedHash(secret, name, ...values);
  return {
    pairSends: { key: createKey('pairSends', email, network), maxCount: 5, windowMs: HOUR_MS },
    emailSends: { key: createKey('emailSends', email), maxCount: 30, windowMs: HOUR_MS },
    // Mobile carriers put many subscribers behind one address.
    networkSends: { key: createKey('networkSends', network), maxCount: 300, windowMs: HOUR_MS },
    pairFailures: {
      key: createKey('pairFailures', email, network),
      maxCount: 5,
      windowMs: 10 * MINUTE_MS,
    },
    emailFailures: { key: createKey('emailFailures', email), maxCount: 20, windowMs: DAY_MS },
    networkFailures: {
      key: createKey('networkFailures', network),
      maxCount: 300,
      windowMs: 10 * MINUTE_MS,
    },
  };
}
