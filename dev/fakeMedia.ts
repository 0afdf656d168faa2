import type { MediaStore } from '../src/services/mediaStore';

export interface FakeMedia extends MediaStore {
  urisById: Map<string, string>;
  isFull: boolean;
}

export function createFakeMedia(): FakeMedia {
  let saveCount = 0;
  const media: FakeMedia = {
    urisById: new Map(),
    isFull: false,
    async save(uri) {
      if (media.isFull) throw new Error(`Simulated full disk on save of ${uri}`);
      const id = `photo-${Date.now()}-${++saveCount}`;
      media.urisById.set(id, uri);
      return id;
    },
    get: async (id) => media.urisById.get(id) ?? null,
    remove: async (id) => void media.urisById.delete(id),
    removeAll: async () => media.urisById.clear(),
  };
  return media;
}
