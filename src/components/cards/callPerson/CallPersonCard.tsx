import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { formatPhoneNumber } from '../../../domain/common/phoneNumber';
import { useCall } from '../../../hooks/useCall';
import { defineDraft, useDraft } from '../../../hooks/useDraft';
import { usePlanWithContacts } from '../../../hooks/usePlanWithContacts';
import { translate } from '../../../i18n/translate';
import { CallFailureNotice } from '../../contact/CallFailureNotice';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { TextLink } from '../../ui/TextLink';
import { CardDisplay } from '../display/CardDisplay';
import { type CallContact, ContactChooser } from './ContactChooser';

/** A typed contact is a draft, so that it is kept after Back until the app closes. */
const TYPED_CONTACT_DRAFT = defineDraft<CallContact | null>();

/** Shows a request to call the first stored contact, or the contact that the user chooses. */
export function CallPersonCard(): ReactElement {
  const { contacts } = usePlanWithContacts();
  const typedContact = useDraft(TYPED_CONTACT_DRAFT, null);
  const [storedContactIndex, setStoredContactIndex] = useState(0);
  const [isChoosing, setIsChoosing] = useState(false);
  const contact = typedContact.value ?? contacts[storedContactIndex];
  const call = useCall(contact?.phone);

  function chooseContact(newContact: CallContact): void {
    const index = contacts.findIndex(
      ({ name, phone }) => name === newContact.name && phone === newContact.phone,
    );
    typedContact.setValue(index === -1 ? newContact : null);
    setStoredContactIndex(Math.max(index, 0));
    setIsChoosing(false);
  }

  if (isChoosing) {
    return (
      <ContactChooser
        contacts={contacts}
        onChoose={chooseContact}
        onCancel={() => setIsChoosing(false)}
      />
    );
  }
  if (!contact) {
    return (
      <CardDisplay
        draftId="callPerson"
        text={translate('cards.builtIn.callPerson.text')}
        links={
          <Button
            icon={Users}
            label={translate('cards.callPerson.choose')}
            onPress={() => setIsChoosing(true)}
          />
        }
      />
    );
  }

  const { name, phone } = contact;
  const number = formatPhoneNumber(phone);
  // Speech synthesis reads a group of digits as one number, so the digits are separated.
  const spokenNumber = number.match(/[+\d]/g)?.join(', ') ?? number;
  return (
    <CardDisplay
      draftId="callPerson"
      text={translate('cards.callPerson.text', { name, number })}
      spokenText={translate('cards.callPerson.text', { name, number: spokenNumber })}
      links={
        <>
          <ActionRow>
            <TextLink
              icon={Users}
              label={translate('cards.callPerson.change')}
              onPress={() => setIsChoosing(true)}
            />
            <TextLink
              icon={Phone}
              label={translate('cards.callPerson.call')}
              onPress={call.startCall}
            />
          </ActionRow>
          {call.hasFailed && <CallFailureNotice phone={phone} />}
        </>
      }
    />
  );
}
