import { removeUnusedFiles } from './clean-up';
import { releaseFilesOfAccount } from './hold-files';
import { clinicRoutes, ownerRoutes, publicRoutes } from './routes';
import type { Subject } from '../common/subject';

/**
 * `holdFiles(unit, holder, keys, by)` makes `keys` all the files of a pet, record or product. `by` is
 * `{ userId }` or `request.reach`, and may add only its own uploads: any other key is `422 unknown_file`.
 * Anyone reads a product's files. The pet's owner reads the others, until the pet is deleted.
 * `releaseFiles(unit, holder)` hides a holder's files at once and leaves them to the clean-up.
 */
export { holdFiles, releaseFiles } from './hold-files';
/** `describeFiles(snapshot, keys)` answers each key's type and size. It checks no one's right to them. */
export { describeFiles } from './read-files';
/** `storeFile(unit, backend, by, bytes)` answers a key to hold. It is for sample data, and skips the quota. */
export { storeFile } from './store-file';
export type { Uploader } from './uploader';

export const media: Subject = {
  name: 'Files',
  publicRoutes,
  ownerRoutes,
  clinicRoutes,
  reactions: { accountDeleted: releaseFilesOfAccount },
  jobs: [removeUnusedFiles],
};
