export function useFriendsSync(): void {}
