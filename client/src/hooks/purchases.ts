export function useRestoreAtStart(): void {}
