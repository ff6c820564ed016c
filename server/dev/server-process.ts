/** Runs the server as a separate process on loopback, for the benchmarks and the fault scenarios. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { systemClock } from '../src/clock';
import type { Environment } from '../src/config';
import { createDatabase } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrate-database';
import { createLogger } from '../src/logger';
import { createDatabaseIfAbsent, dropDatabase } from './database-administration';
import { readDefaultEnvironment } from './environment';
import type { InsertContext } from './insert-family';

/** The first of the ports that these servers use. */
export const BASE_PORT = Number(process.env.PORT ?? 4110);

export const PRODUCTION_COMMAND = [process.execPath, '--enable-source-maps', 'dist/main.js'];
export const DEV_COMMAND = [process.execPath, '--import', 'tsx', 'dev/main.ts'];

const POLL_INTERVAL_MS = 100;

export interface ServerStorage extends InsertContext {
  databaseUrl: string;
  dataDirectory: string;
  remove(): Promise<void>;
}

/** Creates an empty, migrated database and a data directory. An existing database is dropped. */
export async function createServerStorage(databaseUrl: string): Promise<ServerStorage> {
  await dropDatabase(databaseUrl);
  await createDatabaseIfAbsent(databaseUrl);
  const config = { DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: 2 };
  const database = createDatabase(config, createLogger('silent'));
  await migrateDatabase(database);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'chalkstep-data-'));
  return {
    database,
    clock: systemClock,
    databaseUrl,
    dataDirectory,
    async remove() {
      await database.$client.end();
      await dropDatabase(databaseUrl);
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}

export interface ServerProcess {
  url: string;
  processId: number | undefined;
  /** Sends `signal`, and resolves to the exit code once the process has ended. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ServerProcessOptions {
  command?: string[];
  port?: number;
  environment?: Environment;
}

export function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    ({ ok }) => ok,
    () => false,
  );
}

async function waitUntilHealthy(url: string, child: ChildProcess): Promise<void> {
  while (child.exitCode === null && child.signalCode === null) {
    if (await isHealthy(url)) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The server exited at start-up with ${child.exitCode ?? child.signalCode}`);
}

/** Uses the production defaults, request logging included, and discards the log. */
export async function startServerProcess(
  { databaseUrl, dataDirectory }: ServerStorage,
  { command = PRODUCTION_COMMAND, port = BASE_PORT, environment }: ServerProcessOptions = {},
): Promise<ServerProcess> {
  const url = `http://127.0.0.1:${port}`;
  if (await isHealthy(url)) throw new Error(`Another server is using port ${port}`);
  const [program = '', ...programArguments] = command;
  const child = spawn(program, programArguments, {
    cwd: new URL('..', import.meta.url),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...readDefaultEnvironment(),
      PATH: process.env.PATH,
      DATABASE_POOL_SIZE: '',
      LOG_LEVEL: '',
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      DATABASE_URL: databaseUrl,
      DATA_DIRECTORY: dataDirectory,
      ...environment,
    },
  });
  const exit = once(child, 'exit');
  await waitUntilHealthy(url, child);
  return {
    url,
    processId: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
