// Installs the package outside the checkout and uses it: npx tsx scripts/try-package.ts [git URL]
// Without a URL it packs the builds that are here already.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DAY_MS, indiaDate } from '@pet-clinic/contracts/india-time';

import { inRepository } from './freshness';
import { startServerProcess } from '../backend/testing/server-process';
import { at, ok, World } from '../backend/testing/world';

const folder = mkdtempSync(join(tmpdir(), 'pet-clinic-package-'));
const run = (program: string, ...args: string[]): string =>
  execFileSync(program, args, { cwd: folder, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

async function download(url: string, token = ''): Promise<string> {
  const reply = await fetch(url, { headers: { authorization: `Bearer ${token}` } });
  assert.equal(reply.status, 200, url);
  return reply.text();
}

async function useDemo(url: string): Promise<void> {
  const script = /<script src="([^"]+)"/.exec(await download(url))?.[1];
  assert.ok(script, 'The page names no script.');
  await download(url + script);
  await download(`${url}/api/v1/docs`);

  const world = new World(url);
  const owner = await world.owner();
  const [clinic, service, pet] = [await world.clinic(), await world.service(), await world.pet(owner)];
  const date = indiaDate(Date.now() + 3 * DAY_MS);
  ok(await world.slots(clinic.id, date, [['10:00', 1]]));
  const booking = { clinicId: clinic.id, serviceItemId: service.id, petId: pet.id, start: at(date, '10:00') };
  const { id } = ok(await owner.post('/appointments', { ...booking, payMode: 'online' }));
  ok(await owner.post('/payments', { purpose: 'appointment', refId: id }));
  assert.equal(ok(await owner.get(`/appointments/${id}`)).status, 'confirmed');

  // These two read fonts and pictures that the package must bring.
  const [invoice] = ok(await owner.get('/invoices')).items;
  assert.match(await download(`${url}/api/v1/invoices/${invoice.id}/pdf`, owner.token), /^%PDF/);
  const [product] = ok(await world.api.get('/products')).items;
  await download(`${url}/api/v1/media/${product.images[0]}`);
}

function checkProviderTypes(): void {
  const example = join(folder, 'node_modules/pet-clinic/backend/examples/providers.ts');
  const options = ['--noEmit', '--strict', '--skipLibCheck', '--module', 'nodenext', '--types', 'node'];
  copyFileSync(example, join(folder, 'providers.mts'));
  run(
    inRepository('node_modules/.bin/tsc'),
    ...options,
    '--typeRoots',
    inRepository('node_modules/@types'),
    'providers.mts',
  );
}

try {
  const source = process.argv[2] ?? run('npm', 'pack', '--ignore-scripts', '--silent', inRepository(''));
  writeFileSync(join(folder, 'package.json'), '{}');
  run('npm', 'install', '--engine-strict', '--prefer-offline', '--no-audit', '--no-fund', source);
  checkProviderTypes();
  const command = join(folder, 'node_modules/.bin/pet-clinic');
  const { url, stop } = await startServerProcess({ DATA_DIR: join(folder, 'data') }, 'demo', command);
  await useDemo(url).finally(stop);
  console.log(`Installed from ${source}, the demo serves the app and takes a booking.`);
} finally {
  rmSync(folder, { recursive: true });
}
