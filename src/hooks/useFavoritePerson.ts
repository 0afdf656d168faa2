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

/** The only reader of the favourite person. It reads again each time the screen gains focus. */
export function useFavoritePerson(): LoadedFavoritePerson {
  const { person, photoUri, loadPerson } = useFavoritePersonStore((state) => state);
  const loadStatus = useLoadOnFocus(loadPerson);
  const isLocked = useIsLocked('emergency');
  return isLocked
    ? { person: null, photoUri: null, loadStatus, isLocked }
    : { person, photoUri, loadStatus, isLocked };
}
