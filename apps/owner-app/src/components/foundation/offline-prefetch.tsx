export function OfflinePrefetch(): null {
  return null;
}
