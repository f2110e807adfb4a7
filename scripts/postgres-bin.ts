import { existsSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import which from 'which';

// Debian keeps the server's programs off the PATH.
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export function findPostgresBin(): string | undefined {
  const onPath = which.sync('initdb', { nothrow: true });
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).reverse() : [];
  return [
    process.env.POSTGRES_BIN,
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
    onPath && dirname(onPath),
  ]
    .flatMap((folder) => folder || [])
    .find((folder) => existsSync(join(folder, 'initdb')));
}
