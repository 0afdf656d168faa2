import type { FavoritePerson } from '../../src/schemas/favoritePerson';
import type { AppContext } from '../prepareApp';

export const LONG_PERSON_NAME = 'Maria Aparecida Albuquerque Vasconcellos';

export function seedFavoritePerson(
  { repositories }: AppContext,
  fields: Partial<FavoritePerson> = {},
): Promise<FavoritePerson> {
  return repositories.favoritePerson.updateValue(() => ({
    name: 'Mari Costa',
    phone: '+5511912345678',
    photoId: null,
    ...fields,
  }));
}
