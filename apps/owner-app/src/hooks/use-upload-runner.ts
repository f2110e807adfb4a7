export function useUploadRunner(): void {
  // PLACEHOLDER
}
