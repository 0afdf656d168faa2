import { type LoadStatus, useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useAboutMeStore } from '../../hooks/useStores';
import type { AboutMeState } from '../../stores/aboutMeStore';

/** Returns the store of Sobre mim, and loads it each time that the screen gains focus. */
export function useAboutMe(): AboutMeState & { status: LoadStatus } {
  const state = useAboutMeStore((current) => current);
  return { ...state, status: useLoadOnFocus(state.loadAboutMe) };
}
