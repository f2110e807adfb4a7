import { gracefulCloserOf } from './graceful-close';
import { buildHttpServer, type HttpExtras } from './http-server';
import { startJobs } from './jobs';
import { createLog } from './log';
import type { Settings } from './settings';
import type { Backend, Mode } from '../common/backend';
import { openDatabase } from '../common/database/open';
import type { Database } from '../common/database/tables';
import { analyseGrownTables, vacuumEmbedded } from '../common/database/vacuum';

export interface RunningServer {
  url: string;
  backend: Backend;
  /** Takes no new connections, finishes the requests and jobs under way, and closes the database. */
  stop(): Promise<void>;
}

/** All that differs between the demo and live mode. */
interface ModeParts extends HttpExtras, Pick<Backend, 'clock' | 'providers' | 'subjects'> {
  prepare?(backend: Backend): Promise<void>;
}

export async function startServer(
  settings: Settings,
  mode: Mode,
  partsFor: (db: Database) => ModeParts,
): Promise<RunningServer> {
  const db = await openDatabase(settings, mode);
  try {
    const { clock, providers, subjects, prepare, ...extras } = partsFor(db);
    const { dataDir, seller, port, host } = settings;
    const log = createLog(settings.logLevel);
    const backend: Backend = { db, clock, log, mode, dataDir, seller, providers, subjects };
    await prepare?.(backend);

    const app = await buildHttpServer(backend, settings, extras);
    const close = gracefulCloserOf(app);
    const url = await app.listen({ port, host, backlog: 4096 });
    const jobs = subjects.flatMap((subject) => subject.jobs ?? []);
    const stopJobs = startJobs(
      backend,
      settings.databaseUrl ? jobs : [...jobs, vacuumEmbedded, analyseGrownTables],
    );
    return { url, backend, stop: () => Promise.all([close(), stopJobs()]).then(() => db.destroy()) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
