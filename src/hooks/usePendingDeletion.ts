export function usePendingDeletion(): void {}
