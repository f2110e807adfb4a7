export function useNotificationSync(): void {
  // PLACEHOLDER
}
