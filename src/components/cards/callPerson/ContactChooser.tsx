import type { ReactElement } from 'react';

import { PERSON_NAME_MAX_LENGTH } from '../../../constants/limits';
import { formatPhoneNumber, parseDialableNumber } from '../../../domain/common/phoneNumber';
import { useBackInterceptor } from '../../../hooks/useBackInterceptor';
import { defineDraft } from '../../../hooks/useDraft';
import { useForm } from '../../../hooks/useForm';
import { translate } from '../../../i18n/translate';
import { describePhoneProblem } from '../../contact/contactForm';
import { DraftNotice } from '../../forms/DraftNotice';
import { Screen } from '../../layout/Screen';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { SectionHeading } from '../../ui/SectionHeading';
import { TextField } from '../../ui/TextField';

export interface CallContact {
  name: string;
  phone: string;
}

const CONTACT_DRAFT = defineDraft<CallContact>();

interface ContactChooserProps {
  contacts: readonly CallContact[];
  onChoose(contact: CallContact): void;
  onCancel(): void;
}

/** Offers the stored contacts, and a form for a person who is not stored. */
export function ContactChooser({
  contacts,
  onChoose,
  onCancel,
}: ContactChooserProps): ReactElement {
  const form = useForm({
    draft: CONTACT_DRAFT,
    initialValue: { name: '', phone: '' },
    textFields: { name: { maxLength: PERSON_NAME_MAX_LENGTH }, phone: {} },
    crisisPolicy: 'ignore',
    findErrors: ({ phone }) => ({
      phone: describePhoneProblem(parseDialableNumber(phone).problem),
    }),
    onSubmit: ({ name, phone }) =>
      onChoose({ name, phone: parseDialableNumber(phone).phoneNumber ?? phone }),
  });
  useBackInterceptor(true, onCancel);

  return (
    <Screen
      footer={<Button label={translate('cards.callPerson.show')} onPress={form.submitForm} />}
    >
      <SectionHeading title={translate('cards.callPerson.heading')} />
      {contacts.map((contact) => (
        <ListRow
          key={`${contact.name} ${contact.phone}`}
          leading={<Avatar name={contact.name} size={48} />}
          title={contact.name}
          subtitle={formatPhoneNumber(contact.phone)}
          onPress={() => onChoose(contact)}
        />
      ))}
      {contacts.length > 0 && <SectionHeading title={translate('cards.callPerson.change')} />}
      <DraftNotice draft={form} />
      <TextField
        {...form.getField('name')}
        label={translate('cards.callPerson.name')}
        autoCapitalize="words"
      />
      <TextField
        {...form.getField('phone')}
        label={translate('contact.form.phone')}
        hint={translate('contact.form.phoneHint')}
        keyboardType="phone-pad"
        onSubmitEditing={form.submitForm}
      />
    </Screen>
  );
}
