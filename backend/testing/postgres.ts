import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import getPort from 'get-port';
import pg from 'pg';

import { findPostgresBin } from '../../scripts/postgres-bin';

/** PostgreSQL refuses to run as root. */
function serverAccount() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

export async function createDatabaseAt(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, clusterUrl).href;
}

/** A throwaway cluster on loopback, with PostgreSQL's own durability settings. */
export async function startPostgres() {
  const binDir = findPostgresBin();
  if (!binDir) throw new Error('PostgreSQL was not found. Install it, or set POSTGRES_BIN.');
  const bin = (name: string) => join(binDir, name);
  const folder = await mkdtemp(join(tmpdir(), 'pet-clinic-postgres-'));
  const account = serverAccount();
  if (account) await chown(folder, account.uid, account.gid);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(bin(name), ['-D', 'data', ...args], { ...account, cwd: folder });

  const port = await getPort({ host: '127.0.0.1' });
  const start = () => run('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k '' -N 200`, 'start');
  const crash = () => run('pg_ctl', '-m', 'immediate', 'stop');
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();

  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return {
    url,
    bin,
    createDatabase: () => createDatabaseAt(url),
    restart: () => crash().then(start),
    stop: () => crash().then(() => rm(folder, { recursive: true })),
  };
}
