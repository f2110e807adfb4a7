import { DAY_MS, HOUR_MS } from '@pet-clinic/contracts/india-time';
import { UNUSED_FILE_DAYS } from '@pet-clinic/contracts/media';
import { sql } from 'kysely';

import { storageOf } from './storage';
import type { Backend } from '../common/backend';
import type { Job } from '../common/subject';

const BATCH_SIZE = 200;

/** For a discarded file. Its row goes last, so that a crash leaves it for the next run. */
export async function removeFile(backend: Backend, key: string): Promise<void> {
  await storageOf(backend).remove(key);
  await backend.db.deleteFrom('files').where('key', '=', key).execute();
}

/** Also forgets each upload's request key, so that sending the file again does not answer its dead key. */
async function discardUnused({ db, clock }: Backend): Promise<string[]> {
  const cutoff = new Date(clock.now().getTime() - UNUSED_FILE_DAYS * DAY_MS);
  const { rows } = await sql<{ key: string }>`
    with unused as (
      select key from files where unused_since <= ${cutoff}
      order by unused_since limit ${BATCH_SIZE} for update skip locked
    ), discarded as (
      update files set state = 'discarded' where key in (select key from unused)
      returning key, uploader, request_key
    ), forgotten as (
      delete from idempotency_keys request using discarded
      where request.user_id = split_part(discarded.uploader, ':', 2) and request.key = discarded.request_key
        and request.result ->> 'key' = discarded.key
    )
    select key from discarded`.execute(db);
  return rows.map((row) => row.key);
}

export const removeUnusedFiles: Job = {
  name: 'remove unused files',
  everyMs: HOUR_MS,
  async run(backend) {
    let keys: string[];
    do {
      keys = await discardUnused(backend);
      for (const key of keys) await removeFile(backend, key);
    } while (keys.length === BATCH_SIZE);
  },
};
