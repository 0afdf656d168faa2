import { useFavoritePerson } from '../../../hooks/useFavoritePerson';

export interface CallContact {
  name: string;
  phone: string;
}

/** Returns the people whom the card can name. It is empty while loading and after a failed read. */
export function useCallContacts(): CallContact[] {
  const { person } = useFavoritePerson();
  return person ? [person] : [];
}
