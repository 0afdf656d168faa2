import type { FavoritePerson } from '../schemas/favoritePerson';
import { useLoadOnFocus, type LoadStatus } from './useLoadOnFocus';
import { useFavoritePersonStore } from './useStores';

interface LoadedFavoritePerson {
  person: FavoritePerson | null;
  photoUri: string | null;
  loadStatus: LoadStatus;
}

/** Returns the favourite person, read again each time the screen gains focus. */
export function useFavoritePerson(): LoadedFavoritePerson {
  const { person, photoUri, loadPerson } = useFavoritePersonStore((state) => state);
  return { person, photoUri, loadStatus: useLoadOnFocus(loadPerson) };
}
