import type { TestProject } from 'vitest/node';

import { startPostgres } from './postgres';

export default async function setup(project: TestProject) {
  const cluster = await startPostgres();
  project.provide('clusterUrl', cluster.url);
  return cluster.stop;
}
