import { UNKNOWN_FILE } from '@pet-clinic/contracts/media';
import { sql } from 'kysely';

import { type Uploader, uploaderName } from './uploader';
import type { Events } from '../common/events';
import { invalid, Refusal } from '../common/refusal';
import type { UnitOfWork } from '../common/unit-of-work';

export type FileHolder =
  | { type: 'pet'; id: string }
  | { type: 'record'; id: string; petId: string }
  | { type: 'product'; id: string };

const holderName = ({ type, id }: Pick<FileHolder, 'type' | 'id'>): string => `${type}:${id}`;

function petOf(holder: FileHolder): string | null {
  if (holder.type === 'product') return null;
  return holder.type === 'pet' ? holder.id : holder.petId;
}

/** The clean-up must take the same row locks, so a file is either attached or discarded, never both. */
function lockFiles(
  { db }: UnitOfWork,
  keys: string[],
): Promise<{ key: string; uploader: string; contentType: string }[]> {
  return db
    .selectFrom('files')
    .select(['key', 'uploader', 'contentType'])
    .where('key', '=', sql<string>`any (${keys})`)
    .where('state', '=', 'stored')
    .orderBy('key')
    .forNoKeyUpdate()
    .execute();
}

async function noteUse({ db, now }: UnitOfWork, keys: string[]): Promise<void> {
  await sql`
    update files set was_attached = true, unused_since =
      case when not exists (select from file_uses where key = files.key) then ${now}::timestamptz end
    where key = any (${keys})`.execute(db);
}

async function dropUses({ db }: UnitOfWork, holder: string): Promise<string[]> {
  const uses = await db.deleteFrom('fileUses').where('holder', '=', holder).returning('key').execute();
  return uses.map((use) => use.key);
}

export async function holdFiles(
  unit: UnitOfWork,
  holder: FileHolder,
  keys: readonly string[],
  by: Uploader,
): Promise<void> {
  const name = holderName(holder);
  const wanted = [...new Set(keys)];
  const held = await dropUses(unit, name);
  const touched = [...held, ...wanted];
  if (touched.length === 0) return;

  const allowed = (await lockFiles(unit, touched)).filter(
    ({ key, uploader }) => wanted.includes(key) && (held.includes(key) || uploader === uploaderName(by)),
  );
  // Another's file gets the same answer as a missing one, which gives nothing away.
  const unknown = wanted.filter((key) => !allowed.some((file) => file.key === key));
  if (unknown.length > 0) {
    throw new Refusal(422, UNKNOWN_FILE, 'We no longer have that file. Upload it again.', { keys: unknown });
  }
  if (holder.type !== 'record' && allowed.some((file) => !file.contentType.startsWith('image/'))) {
    throw invalid({ [holder.type === 'pet' ? 'photoKey' : 'images']: 'A picture must be a JPEG or PNG.' });
  }

  await sql`
    insert into file_uses (holder, key, pet_id) select ${name}, unnest(${wanted}::text[]), ${petOf(holder)}`.execute(
    unit.db,
  );
  await noteUse(unit, touched);
}

async function noteReleased(unit: UnitOfWork, keys: string[]): Promise<void> {
  await lockFiles(unit, keys);
  await noteUse(unit, keys);
}

export async function releaseFiles(unit: UnitOfWork, holder: Pick<FileHolder, 'type' | 'id'>): Promise<void> {
  await noteReleased(unit, await dropUses(unit, holderName(holder)));
}

/** Covers pets deleted earlier, and what clinics filed for them. */
export async function releaseFilesOfAccount(
  unit: UnitOfWork,
  { userId }: Events['accountDeleted'],
): Promise<void> {
  const uses = await unit.db
    .deleteFrom('fileUses')
    .where('petId', 'in', unit.db.selectFrom('pets').select('id').where('ownerId', '=', userId))
    .returning('key')
    .execute();
  await noteReleased(
    unit,
    uses.map((use) => use.key),
  );
}
