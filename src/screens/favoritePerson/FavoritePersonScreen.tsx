import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { MessageCard } from '../../components/contact/MessageCard';
import { ContactCard } from '../../components/favoritePerson/ContactCard';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useFavoritePerson } from '../../hooks/useFavoritePerson';
import { translate } from '../../i18n/translate';

export function FavoritePersonScreen(): ReactElement {
  const navigation = useNavigation();
  const { person, photoUri, loadStatus } = useFavoritePerson();
  const openEditor = (): void => navigation.navigate('FavoritePersonEditor', { isDark: true });

  return (
    <Screen>
      {person ? (
        <ContactCard person={person} photoUri={photoUri} />
      ) : (
        <LoadGate status={loadStatus}>
          <EmptyState
            icon={UserRound}
            title={translate('favoritePerson.emptyTitle')}
            body={translate('favoritePerson.purpose')}
          >
            <Button label={translate('favoritePerson.choose')} onPress={openEditor} />
          </EmptyState>
        </LoadGate>
      )}
      <MessageCard phone={person?.phone} />
      {person && (
        <Button variant="plain" label={translate('favoritePerson.edit')} onPress={openEditor} />
      )}
    </Screen>
  );
}
