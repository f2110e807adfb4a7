import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { buildBackend, COMMAND_FILE } from '../../scripts/build-backend';

type Environment = Record<string, string | undefined>;

const environmentWith = (env: Environment) => ({
  ...process.env,
  HOST: '127.0.0.1',
  PORT: '0',
  DATABASE_URL: '',
  ...env,
});

/** Runs a command that ends by itself. */
export async function runCommand(env: Environment, ...args: string[]) {
  await buildBackend();
  return spawnSync(process.execPath, [COMMAND_FILE, ...args], {
    env: environmentWith(env),
    encoding: 'utf8',
    timeout: 50_000,
  });
}

/** Runs a server as its users do, and resolves once it has printed its address. */
export async function startServerProcess(env: Environment, command = 'demo', commandFile = COMMAND_FILE) {
  await buildBackend();
  const child = spawn(process.execPath, [commandFile, command], {
    env: environmentWith(env),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  const printed: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on('line', (line) => {
        printed.push(line);
        const address = /running at (\S+)/.exec(line)?.[1];
        if (address) resolve(address);
        if (command === 'demo' && line.includes('"level":50') && !line.includes('cannot reach'))
          console.error(line);
      });
    }
    exited.then(() => reject(new Error(`The server ended before it was ready: ${printed.join('\n')}`)));
  });
  const endWith = (signal: NodeJS.Signals) => async () => {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode as number | null;
  };
  return { url, pid: child.pid, printed, kill: endWith('SIGKILL'), stop: endWith('SIGTERM') };
}
