import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Whom a limit per client counts. One IPv6 subscriber has a whole /64, so that counts as one. */
export function clientOf({ ip }: FastifyRequest): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return address.parts.slice(0, 4).join(':');
}
