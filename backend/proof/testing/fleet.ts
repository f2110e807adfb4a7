import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';
import { beforeAll, onTestFinished } from 'vitest';

import { buildBackend } from '../../../scripts/build-backend';
import { startPostgres } from '../../testing/postgres';
import { startServerProcess } from '../../testing/server-process';
import { clientFor, World } from '../../testing/world';

export function useCluster() {
  let cluster: Awaited<ReturnType<typeof startPostgres>>;
  beforeAll(async () => {
    cluster = await startPostgres();
    return cluster.stop;
  });
  return { createDatabase: () => cluster.createDatabase(), restart: () => cluster.restart() };
}

/** API processes that share one database and end with the test. Without a URL, it is the embedded one. */
export async function startFleet(size: number, databaseUrl = '') {
  // Built first, because two builds at once in one process would share their temporary files.
  await buildBackend();
  const dataDir = await mkdtemp(join(tmpdir(), 'pet-clinic-proof-'));
  const start = () =>
    startServerProcess({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl, SAMPLE_DATA: 'off' });
  const starting = Array.from({ length: size }, start);
  onTestFinished(async () => {
    await Promise.allSettled(starting.map(async (server) => (await server).kill()));
    await rm(dataDir, { recursive: true });
  });
  const servers = await Promise.all(starting);
  const server = (turn: number) => servers[turn % size]!;

  return {
    databaseUrl,
    /** Consecutive turns go to different processes. */
    client: (turn: number, token?: string) => clientFor(`${server(turn).url}/api/v1`, token),
    world: (turn = 0) => new World(server(turn).url),
    setNow: (now: string) => Promise.all(servers.map(({ url }) => new World(url).setNow(now))),
    kill: (turn: number) => server(turn).kill(),
    async revive(turn: number) {
      servers[turn % size] = await (starting[turn % size] = start());
    },
  };
}
export type Fleet = Awaited<ReturnType<typeof startFleet>>;

async function connect({ databaseUrl }: Fleet) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client;
}

export async function query(fleet: Fleet, text: string, values?: unknown[]) {
  const client = await connect(fleet);
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** Runs a statement and keeps its transaction open. Answers the function that commits it. */
export async function leaveUncommitted(fleet: Fleet, text: string, values?: unknown[]) {
  const client = await connect(fleet);
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(text, values);
  return () => client.query('commit');
}

/** Widens the moment between a visit's checks and its commit. `seconds` is an SQL expression. */
export function delayCommits(fleet: Fleet, seconds: string) {
  return query(
    fleet,
    `create function linger() returns trigger language plpgsql as $$
       begin perform pg_sleep(${seconds}); return null; end $$;
     create constraint trigger linger after insert or update on appointments
       initially deferred for each row execute function linger()`,
  );
}
