import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startServerProcess } from '../../backend/testing/server-process';

/** A demo server process on a data folder of its own. */
export class DemoServer {
  private constructor(
    private running: Awaited<ReturnType<typeof startServerProcess>>,
    private readonly dataDir: string,
  ) {}

  static async start() {
    const dataDir = await mkdtemp(join(tmpdir(), 'pet-clinic-e2e-'));
    return new DemoServer(await startServerProcess({ DATA_DIR: dataDir }), dataDir);
  }

  get url() {
    return this.running.url;
  }

  /** Ends the process with no chance to tidy up. */
  kill() {
    return this.running.kill();
  }

  async startAgain() {
    this.running = await startServerProcess({ DATA_DIR: this.dataDir, PORT: new URL(this.url).port });
  }

  async dispose() {
    await this.kill();
    await rm(this.dataDir, { recursive: true });
  }
}
