import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { useTestServer } from '../../testing/test-server';
import { ok } from '../../testing/world';

const server = useTestServer();
const GUIDE = new URL('../../../docs/clinic-system.md', import.meta.url);

it("the guide's commands lead from a new key to a first booking in the feed", async () => {
  await server.world.setNow(null);
  const blocks = [...(await readFile(GUIDE, 'utf8')).matchAll(/^```sh\n(.*?)^```/gms)];
  const script = blocks.map(([, commands]) => commands).join('echo\n');
  const { stdout } = await promisify(execFile)('bash', ['-euo', 'pipefail', '-c', script], {
    env: { PATH: process.env.PATH, SERVER: server.world.url },
  });

  const visit = { clinicId: 'kochi-1', owner: { phone: '+919876543210' }, pet: { name: 'Bruno' } };
  const pages = stdout.split('\n').filter((line) => line.includes('nextCursor'));
  expect(pages.map((page) => JSON.parse(page).items)).toMatchObject([
    [{ type: 'appointment', data: { ...visit, status: 'confirmed' } }],
    [{ type: 'appointment', data: { ...visit, status: 'completed' } }],
  ]);
  expect(ok(await server.world.api.get('/config')).cities).toEqual(['Kochi']);
});
