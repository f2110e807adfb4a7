import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { buildBackend, COMMAND_FILE } from '../../scripts/build-backend';

/** Runs the demo as its users do, and resolves once it has printed its address. */
export async function startServerProcess(env: Record<string, string | undefined>) {
  await buildBackend();
  const child = spawn(process.execPath, [COMMAND_FILE, 'demo'], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', DATABASE_URL: '', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  let errors = '';
  child.stderr.on('data', (text) => (errors += text));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /running at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
      if (line.includes('"level":50') && !line.includes('cannot reach')) console.error(line);
    });
    exited.then(() => reject(new Error(`The server ended before it was ready: ${errors}`)));
  });
  const endWith = (signal: NodeJS.Signals) => async () => {
    child.kill(signal);
    await exited;
  };
  return { url, pid: child.pid, kill: endWith('SIGKILL'), stop: endWith('SIGTERM') };
}
