import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useState } from 'react';

import { formatPhoneNumber } from '../../domain/common/phoneNumber';
import { useFavoritePerson } from '../../hooks/useFavoritePerson';
import { describeContactLimit } from '../../i18n/formatSafetyPlan';
import { translate } from '../../i18n/translate';
import {
  type ContactStepId,
  STORED_CONTACT_MAX_COUNT,
  type StoredContact,
} from '../../schemas/safetyPlan';
import { PersonPicture } from '../favoritePerson/PersonPicture';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';

const PICTURE_SIZE = 48;

interface StepContactRowsProps {
  stepId: ContactStepId;
  /** The stored contacts of every step. */
  contacts: readonly StoredContact[];
  isDark: boolean | undefined;
}

/**
 * Lists the contacts of `stepId`, each linking to its editor. The favourite person has a separate
 * one.
 */
export function StepContactRows({ stepId, contacts, isDark }: StepContactRowsProps): ReactElement {
  const navigation = useNavigation();
  const { person, photoUri } = useFavoritePerson();
  const [refusalCount, setRefusalCount] = useState(0);
  const isFull = contacts.length >= STORED_CONTACT_MAX_COUNT;

  function openContact(contact?: StoredContact): void {
    navigation.navigate('SafetyPlanContact', { stepId, contactId: contact?.id, isDark });
  }

  return (
    <>
      <RowGroup>
        {stepId === 'helpers' && (
          <ListRow
            variant="grouped"
            leading={<PersonPicture name={person?.name} photoUri={photoUri} size={PICTURE_SIZE} />}
            title={person?.name ?? translate('safetyPlan.contacts.addFavorite')}
            subtitle={translate(
              person ? 'favoritePerson.title' : 'safetyPlan.contacts.favoriteDetail',
            )}
            onPress={() => navigation.navigate('FavoritePersonEditor', { isDark })}
          />
        )}
        {contacts
          .filter((contact) => contact.stepId === stepId)
          .map((contact) => (
            <ListRow
              key={contact.id}
              variant="grouped"
              leading={<Avatar name={contact.name} size={PICTURE_SIZE} />}
              title={contact.name}
              subtitle={
                contact.phone === person?.phone
                  ? translate('safetyPlan.contacts.sameAsFavorite')
                  : formatPhoneNumber(contact.phone)
              }
              onPress={() => openContact(contact)}
            />
          ))}
        <ListRow
          variant="grouped"
          icon={UserRoundPlus}
          title={translate('safetyPlan.contacts.add')}
          onPress={() => (isFull ? setRefusalCount(refusalCount + 1) : openContact())}
        />
      </RowGroup>
      {isFull && refusalCount > 0 && <Notice key={refusalCount} message={describeContactLimit()} />}
    </>
  );
}
