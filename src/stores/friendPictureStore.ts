import { createStore, type StoreApi } from 'zustand';

import type { CuteAnimalId } from '../constants/animals';
import type { FriendPicture } from '../schemas/friendPicture';
import type { StoreContext } from './storeContext';

export interface FriendPictureState {
  pictures: FriendPicture[];
  loadPictures(): Promise<void>;
  savePicture(friendId: string, animalId: CuteAnimalId): Promise<void>;
}

export function createFriendPictureStore({
  services,
  repositories,
}: StoreContext): StoreApi<FriendPictureState> {
  return createStore((set, get) => ({
    pictures: [],
    loadPictures: async () => set({ pictures: await repositories.friendPictures.readAll() }),
    async savePicture(friendId, animalId) {
      const updatedAt = services.clock.getNow().toISOString();
      await repositories.friendPictures.saveRecord({ id: friendId, animalId, updatedAt });
      await get().loadPictures();
    },
  }));
}
