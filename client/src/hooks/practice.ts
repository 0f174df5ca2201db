export function usePracticeOutbox(): void {}
