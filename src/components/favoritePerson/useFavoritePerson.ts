import { useLoadOnFocus, type LoadStatus } from '../../hooks/useLoadOnFocus';
import { useFavoritePersonStore } from '../../hooks/useStores';
import type { FavoritePerson } from '../../schemas/favoritePerson';

interface LoadedFavoritePerson {
  person: FavoritePerson | null;
  photoUri: string | null;
  loadStatus: LoadStatus;
}

/** Returns the favourite person, read again each time the screen gains focus. */
export function useFavoritePerson(): LoadedFavoritePerson {
  const { person, photoUri, load } = useFavoritePersonStore((state) => state);
  return { person, photoUri, loadStatus: useLoadOnFocus(load) };
}
