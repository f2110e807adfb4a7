import { createHash } from 'node:crypto';

import { storageOf } from './storage';
import { type Uploader, uploaderName } from './uploader';
import { writeChecked } from './write-checked';
import type { Backend } from '../common/backend';
import type { UnitOfWork } from '../common/unit-of-work';

/** The key comes from the content, so a load that was rolled back writes over its own files next time. */
export async function storeFile(
  { db, now }: UnitOfWork,
  backend: Backend,
  by: Uploader,
  bytes: Uint8Array,
): Promise<string> {
  const uploader = uploaderName(by);
  const key = createHash('sha256').update(uploader).update(bytes).digest('hex').slice(0, 32);
  const { file } = await writeChecked(storageOf(backend), key, [bytes]);
  await db
    .insertInto('files')
    .values({ ...file, uploader, state: 'stored', unusedSince: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return key;
}
