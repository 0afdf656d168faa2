import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFavoritePerson } from '../../hooks/useFavoritePerson';
import { translate } from '../../i18n/translate';
import { PersonPicture } from './PersonPicture';

const PICTURE_SIZE = 84;

interface FavoritePersonTile {
  title: string;
  subtitle: string;
  picture: ReactElement;
  onPress(): void;
}

/** Returns the contents of the favourite person's tile among the SOS options. */
export function useFavoritePersonTile(): FavoritePersonTile {
  const navigation = useNavigation();
  const { person, photoUri, loadStatus, isLocked } = useFavoritePerson();
  // A pending read, a failed read and the lock must not be displayed as an unset person.
  const isUnset = loadStatus === 'ready' && !isLocked && !person;

  return {
    title: person?.name ?? translate('favoritePerson.title'),
    subtitle: translate(isUnset ? 'favoritePerson.tileUnset' : 'favoritePerson.tileAction'),
    picture: <PersonPicture name={person?.name} photoUri={photoUri} size={PICTURE_SIZE} />,
    onPress() {
      if (isUnset) navigation.navigate('FavoritePersonEditor', { isDark: true });
      else navigation.navigate('FavoritePerson');
    },
  };
}
