/**
 * Returns the last 12 digits of `uuid`, which are 48 random bits. Entries and tags use such ids,
 * because each check-in rewrites the ids of its whole month.
 */
export function shortenId(uuid: string): string {
  return uuid.slice(-12);
}
