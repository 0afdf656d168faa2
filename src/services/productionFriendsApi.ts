import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { createFirebaseClients } from './firebaseClients';
import { createFirebaseFriendsApi } from './firebaseFriendsApi';
import { createUnconfiguredFriendsApi, type FriendsApi } from './friendsApi';

/** Reads the Firebase settings that Expo inlines at build time. Without them, Friends is off. */
export function createProductionFriendsApi(): FriendsApi {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) return createUnconfiguredFriendsApi();

  return createFirebaseFriendsApi(() =>
    createFirebaseClients({ apiKey, projectId }, getReactNativePersistence(AsyncStorage)),
  );
}
