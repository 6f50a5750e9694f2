import { isIPv6 } from 'node:net';

import type { HandlerRequest } from '../requests';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the caller's IPv4 address or IPv6 /64 prefix. Google's front end appends the peer address
 * to `X-Forwarded-For`, so only the last entry is read: the caller controls the others. All
 * requests without the header share the address "unknown".
 */
export function getCallerAddress({ rawRequest }: HandlerRequest): string {
  const header = String(rawRequest?.headers['x-forwarded-for'] ?? 'unknown');
  const address = header.slice(header.lastIndexOf(',') + 1).trim();
  const isIpv4Mapped = address.includes('.');
  return isIPv6(address) && !isIpv4Mapped ? getIpv6Prefix(address) : address;
}

/** One subscriber can use every address in a /64. */
function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}
