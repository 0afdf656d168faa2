import { type LoadStatus, useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useAboutMeStore } from '../../hooks/useStores';
import type { AboutMeState } from '../../stores/aboutMeStore';

/** Returns the `aboutMe` store, and loads it each time the screen gains focus. */
export function useAboutMe(): AboutMeState & { loadStatus: LoadStatus } {
  const state = useAboutMeStore((current) => current);
  return { ...state, loadStatus: useLoadOnFocus(state.loadAboutMe) };
}
