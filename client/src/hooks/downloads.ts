export function useSavedDownloads(): void {}
