import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { cleanText } from '../../domain/common/text';
import type { FieldProps } from '../../hooks/useForm';
import { CONTACT_NOTE_SUGGESTIONS } from '../../i18n/ptBR/safetyPlanItems';
import { translate } from '../../i18n/translate';
import { Chip, ChipGroup } from '../ui/Chip';
import { TextField } from '../ui/TextField';
import type { ContactFieldName } from './contactForm';

/** The name, phone and note of a contact, with suggestions that extend the note. */
export function ContactFields({
  getField,
}: {
  getField(name: ContactFieldName): FieldProps;
}): ReactElement {
  const noteField = getField('note');
  return (
    <>
      <TextField
        {...getField('name')}
        label={translate('contact.form.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        {...getField('phone')}
        label={translate('contact.form.phone')}
        hint={translate('contact.form.phoneHint')}
        keyboardType="phone-pad"
        autoComplete="off"
      />
      <TextField {...noteField} label={translate('contact.form.note')} />
      <ChipGroup label={translate('contact.form.noteSuggestions')}>
        {CONTACT_NOTE_SUGGESTIONS.filter((text) => !noteField.value.includes(text)).map((text) => (
          <Chip
            key={text}
            icon={Plus}
            label={text}
            accessibleName={translate('forms.list.addSuggestion', { text })}
            onPress={() => noteField.onChangeText(cleanText(`${noteField.value} ${text}`))}
          />
        ))}
      </ChipGroup>
    </>
  );
}
