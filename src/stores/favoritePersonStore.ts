import { createStore, type StoreApi } from 'zustand';

import { createErrorLogger } from '../domain/common/logError';
import type { FavoritePerson } from '../schemas/favoritePerson';
import type { StoreContext } from './storeContext';

interface FavoritePersonInput extends Omit<FavoritePerson, 'photoId'> {
  /** The URI of a picked photo, null to remove the stored photo, or undefined to keep it. */
  newPhotoUri?: string | null;
}

export interface FavoritePersonState {
  person: FavoritePerson | null;
  /** Null when there is no photo or its file is missing. */
  photoUri: string | null;
  loadPerson(): Promise<void>;
  /** If the photo cannot be stored, the texts are still saved and the previous photo is kept. */
  savePerson(input: FavoritePersonInput): Promise<{ hasPhotoFailed: boolean }>;
  removePerson(): Promise<void>;
}

export function createFavoritePersonStore({
  services: { mediaStore },
  repositories,
}: StoreContext): StoreApi<FavoritePersonState> {
  /** A failure leaves only an unreferenced file, which "delete all" removes. */
  async function removePhoto(photoId: string | null | undefined): Promise<void> {
    if (photoId) await mediaStore.remove(photoId).catch(createErrorLogger('Photo removal'));
  }

  return createStore((set) => {
    async function setPerson(person: FavoritePerson | null): Promise<void> {
      const photoId = person?.photoId;
      const photoUri =
        photoId && (await mediaStore.get(photoId).catch(createErrorLogger('Photo read')));
      set({ person, photoUri: photoUri ?? null });
    }

    return {
      person: null,
      photoUri: null,
      loadPerson: async () => setPerson(await repositories.favoritePerson.readValue()),
      async savePerson({ newPhotoUri, ...texts }) {
        const newPhotoId = newPhotoUri
          ? await mediaStore.save(newPhotoUri).catch(createErrorLogger('Photo save'))
          : newPhotoUri;
        let previousPhotoId: string | null = null;
        const person = await repositories.favoritePerson
          .updateValue((stored) => {
            previousPhotoId = stored?.photoId ?? null;
            return {
              ...texts,
              photoId: newPhotoId === undefined ? previousPhotoId : newPhotoId,
            };
          })
          .catch(async (error: unknown) => {
            await removePhoto(newPhotoId);
            throw error;
          });
        if (previousPhotoId !== person.photoId) await removePhoto(previousPhotoId);
        await setPerson(person);
        return { hasPhotoFailed: Boolean(newPhotoUri) && !newPhotoId };
      },
      async removePerson() {
        const stored = await repositories.favoritePerson.readValue();
        await repositories.favoritePerson.removeValue();
        await removePhoto(stored?.photoId);
        await setPerson(null);
      },
    };
  });
}
