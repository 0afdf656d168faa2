import AsyncStorage from '@react-native-async-storage/async-storage';

/** Omits `multiSet`, which is not atomic on iOS, and `clear`, which erases the Firebase session. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export const deviceStorage: KeyValueStorage = AsyncStorage;
