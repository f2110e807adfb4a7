export function usePurchaseRecovery(): void {
  // PLACEHOLDER
}
