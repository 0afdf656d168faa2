/** Returns the same id for both argument orders, so a pair cannot have two friendships. */
export function getFriendshipId(userId: string, friendId: string): string {
  return [userId, friendId].sort().join('_');
}

export function getSignalFeedId(senderId: string, recipientId: string): string {
  return `${senderId}_${recipientId}`;
}

export function getDuoId(friendshipId: string, date: string): string {
  return `${friendshipId}_${date}`;
}

export function isDuoIdOfFriendship(duoId: string, friendshipId: string): boolean {
  return duoId.startsWith(`${friendshipId}_`);
}
