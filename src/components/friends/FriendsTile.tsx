export function FriendsTile(): null {
  return null;
}
