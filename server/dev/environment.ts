import { readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import type { Environment } from '../src/config';

export function readDefaultEnvironment(): Environment {
  return parse(readFileSync(new URL('./defaults.env', import.meta.url)));
}
