/** Returns the page from which the app is installed. Expo inlines the setting at build time. */
export function getStoreUrl(): string | null {
  return process.env.EXPO_PUBLIC_STORE_URL?.trim() || null;
}
