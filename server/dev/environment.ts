import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parse } from 'dotenv';
import type { Environment } from '../src/config';

export function readDefaultEnvironment(): Environment {
  return parse(readFileSync(new URL('./defaults.env', import.meta.url)));
}

/** Returns the address at which a phone on the same network reaches this machine. */
export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

/** Returns the address of the PostgreSQL database that the dev entry would use. */
export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? readDefaultEnvironment().DATABASE_URL ?? '';
}
