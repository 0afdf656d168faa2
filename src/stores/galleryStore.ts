import { createStore, type StoreApi } from 'zustand';

import { GALLERY_PHOTO_MAX_COUNT } from '../constants/limits';
import { logError } from '../domain/common/logError';
import { upsertById } from '../domain/common/upsertById';
import type { GalleryPhoto } from '../schemas/galleryPhoto';
import type { StoreContext } from './storeContext';

export interface ResolvedPhoto extends GalleryPhoto {
  /** Valid for this launch only. Null when the file is missing or cannot be decoded. */
  uri: string | null;
}

export interface GalleryState {
  photos: ResolvedPhoto[];
  loadPhotos(): Promise<void>;
  /** Stores a copy of the image at `sourceUri`. Rejects at `GALLERY_PHOTO_MAX_COUNT` photos. */
  addPhoto(sourceUri: string): Promise<void>;
  removePhoto(id: string): Promise<void>;
  /** Shows the photo as missing until the next load. */
  markUnreadable(id: string): void;
}

export function createGalleryStore({
  services: { mediaStore },
  repositories: { galleryPhotos },
}: StoreContext): StoreApi<GalleryState> {
  async function resolvePhoto({ id }: GalleryPhoto): Promise<ResolvedPhoto> {
    try {
      return { id, uri: await mediaStore.get(id) };
    } catch (error) {
      logError('Finding a gallery photo', error);
      return { id, uri: null };
    }
  }

  return createStore((set, get) => ({
    photos: [],
    async loadPhotos() {
      set({ photos: await Promise.all((await galleryPhotos.readAll()).map(resolvePhoto)) });
    },
    async addPhoto(sourceUri) {
      if (get().photos.length >= GALLERY_PHOTO_MAX_COUNT) {
        throw new RangeError(`The gallery already has ${GALLERY_PHOTO_MAX_COUNT} photos`);
      }
      const id = await mediaStore.save(sourceUri);
      try {
        await galleryPhotos.saveRecord({ id });
      } catch (error) {
        await mediaStore.remove(id);
        throw error;
      }
      const photo = await resolvePhoto({ id });
      // A concurrent load may have read the new record already.
      set(({ photos }) => ({ photos: upsertById(photos, photo) }));
    },
    async removePhoto(id) {
      // The file is deleted before its record, so that a failure never leaves an unlisted photo.
      await mediaStore.remove(id);
      await galleryPhotos.removeRecord({ id }).catch((error: unknown) => {
        get().markUnreadable(id);
        throw error;
      });
      set(({ photos }) => ({ photos: photos.filter((photo) => photo.id !== id) }));
    },
    markUnreadable(id) {
      set(({ photos }) => ({
        photos: photos.map((photo) => (photo.id === id ? { id, uri: null } : photo)),
      }));
    },
  }));
}
