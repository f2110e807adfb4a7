/** An owner, or a clinic-system key's reach. Files belong to the clinic, so they outlive a replaced key. */
export type Uploader = { userId: string } | { clinicId: string | null };

export function uploaderName(uploader: Uploader): string {
  if ('userId' in uploader) return `owner:${uploader.userId}`;
  return uploader.clinicId === null ? 'network' : `clinic:${uploader.clinicId}`;
}
