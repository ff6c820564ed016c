import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Returns the client's IPv4 address, or its /64 prefix, since one IPv6 client controls a /64. */
export function getClientAddress({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
