import type { FavoritePerson } from '../schemas/favoritePerson';
import { useIsLocked } from './useIsLocked';
import { useLoadOnFocus, type LoadStatus } from './useLoadOnFocus';
import { useFavoritePersonStore } from './useStores';

interface LoadedFavoritePerson {
  person: FavoritePerson | null;
  photoUri: string | null;
  loadStatus: LoadStatus;
  /** `person` is null while the lock hides the contacts. */
  isLocked: boolean;
}

/**
 * Loads the favourite person on focus, and hides it while locked. Screens must read it through this
 * hook.
 */
export function useFavoritePerson(): LoadedFavoritePerson {
  const { person, photoUri, loadPerson } = useFavoritePersonStore((state) => state);
  const loadStatus = useLoadOnFocus(loadPerson);
  const isLocked = useIsLocked('emergency');
  return isLocked
    ? { person: null, photoUri: null, loadStatus, isLocked }
    : { person, photoUri, loadStatus, isLocked };
}
