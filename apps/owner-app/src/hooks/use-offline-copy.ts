export function useOfflineCopy(): void {
  // PLACEHOLDER
}
