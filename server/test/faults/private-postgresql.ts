import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

async function runProgram(program: string, programArguments: string[], options = {}) {
  return (await promisify(execFile)(program, programArguments, options)).stdout.trim();
}

/** PostgreSQL refuses to run as root. */
async function getClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  return {
    uid: Number(await runProgram('id', ['-u', 'nobody'])),
    gid: Number(await runProgram('id', ['-g', 'nobody'])),
  };
}

/** Starts a temporary cluster that a scenario may stop. `pg_config` must be on the PATH. */
export async function startPrivatePostgresql(port: number) {
  const programDirectory = await runProgram('pg_config', ['--bindir']);
  const directory = await mkdtemp(join(tmpdir(), 'chalkstep-postgresql-'));
  const owner = await getClusterOwner();
  await chown(directory, owner.uid, owner.gid);

  const runTool = (name: string, ...toolArguments: string[]) =>
    runProgram(join(programDirectory, name), ['--pgdata', directory, ...toolArguments], {
      ...owner,
      cwd: directory,
    });
  const serverOptions = `-p ${port} -h 127.0.0.1 -k ${directory}`;
  const start = () => runTool('pg_ctl', '--log', 'server.log', '--options', serverOptions, 'start');
  const stop = () => runTool('pg_ctl', '--mode', 'fast', 'stop');

  await runTool('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await start();
  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/chalkstep`,
    start,
    stop,
    async remove() {
      await stop();
      await rm(directory, { recursive: true });
    },
  };
}
