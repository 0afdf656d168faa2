import { createStore, type StoreApi } from 'zustand';

import { type AboutMe, EMPTY_ABOUT_ME } from '../schemas/aboutMe';
import type { StoreContext } from './storeContext';

export interface AboutMeState {
  aboutMe: AboutMe;
  loadAboutMe(): Promise<void>;
  /**
   * `createPatch` receives the stored value, so that concurrent updates do not overwrite each
   * other.
   */
  updateAboutMe(createPatch: (aboutMe: AboutMe) => Partial<AboutMe>): Promise<void>;
}

export function createAboutMeStore({ repositories }: StoreContext): StoreApi<AboutMeState> {
  return createStore((set) => ({
    aboutMe: EMPTY_ABOUT_ME,
    async loadAboutMe() {
      set({ aboutMe: (await repositories.aboutMe.readValue()) ?? EMPTY_ABOUT_ME });
    },
    async updateAboutMe(createPatch) {
      const aboutMe = await repositories.aboutMe.updateValue((stored) => {
        const current = stored ?? EMPTY_ABOUT_ME;
        return { ...current, ...createPatch(current) };
      });
      set({ aboutMe });
    },
  }));
}
