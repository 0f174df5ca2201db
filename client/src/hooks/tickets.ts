export function useOfflineTickets(): void {}
