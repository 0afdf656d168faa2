import type { ReactElement } from 'react';

import { useFavoritePerson } from '../../hooks/useFavoritePerson';
import { translate } from '../../i18n/translate';
import { MessageCard } from './MessageCard';

/** Never waits for storage: until a favourite person is read, it offers the share sheet alone. */
export function CrisisMessageCard(): ReactElement {
  const { person } = useFavoritePerson();
  const title = person
    ? translate('favoritePerson.message.titleWithName', { name: person.name })
    : translate('favoritePerson.message.titleWithoutName');
  return <MessageCard title={title} phoneNumber={person?.phone} />;
}
