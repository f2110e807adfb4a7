import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const inRepository = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

function lastChange(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  const inside = stats?.isDirectory() ? readdirSync(path).map((name) => lastChange(join(path, name))) : [];
  return Math.max(stats?.mtimeMs ?? 0, ...inside);
}

export function isUpToDate(output: string, sources: string[]): boolean {
  const inputs = [...sources, 'contracts/src', 'package-lock.json'];
  return inputs.every((input) => lastChange(inRepository(input)) < lastChange(output));
}
