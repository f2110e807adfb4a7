import { setTimeout as sleep } from 'node:timers/promises';

import type { Backend } from '../common/backend';
import type { Job } from '../common/subject';

async function repeat(backend: Backend, job: Job, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await job.run(backend).catch((err: unknown) => backend.log.warn({ err, job: job.name }, 'A job failed'));
    await sleep(job.everyMs, undefined, { signal }).catch(() => {});
  }
}

/** Answers a function that stops the jobs and waits for those under way. */
export function startJobs(backend: Backend, jobs: Job[]): () => Promise<unknown> {
  const stoppers = jobs.map((job) => {
    const stop = new AbortController();
    const running = repeat(backend, job, stop.signal);
    return () => {
      stop.abort();
      return running;
    };
  });
  return () => Promise.all(stoppers.map((stop) => stop()));
}
