import { useState } from 'react';

import { parsePhoneInput } from '../../domain/common/phoneNumber';
import { defineDraft } from '../../hooks/useDraft';
import { type Form, useForm } from '../../hooks/useForm';
import { useFavoritePersonStore } from '../../hooks/useStores';
import type { FavoritePerson } from '../../schemas/favoritePerson';
import {
  CONTACT_TEXT_FIELDS,
  type ContactFieldName,
  type ContactTexts,
  describePhoneProblem,
  getContactTexts,
} from '../contact/contactForm';

interface PersonDraft extends ContactTexts {
  /** The URI of a picked photo, null to remove the stored photo, or undefined to keep it. */
  newPhotoUri?: string | null;
}

const PERSON_DRAFT = defineDraft<PersonDraft>();

/** Edits `person` as one draft. `onSaved` runs once the texts and the photo are all stored. */
export function useFavoritePersonForm(
  person: FavoritePerson | null,
  onSaved: () => void,
): { form: Form<PersonDraft, ContactFieldName>; hasPhotoFailed: boolean } {
  const savePerson = useFavoritePersonStore((state) => state.savePerson);
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  const form = useForm({
    draft: PERSON_DRAFT,
    initialValue: getContactTexts(person),
    textFields: CONTACT_TEXT_FIELDS,
    crisisPolicy: 'ignore',
    findErrors: ({ phone }) => ({ phone: describePhoneProblem(parsePhoneInput(phone).problem) }),
    async onSubmit({ name, phone, note, newPhotoUri }) {
      setHasPhotoFailed(false);
      const result = await savePerson({
        name,
        phone: parsePhoneInput(phone).phoneNumber ?? phone,
        note: note || undefined,
        newPhotoUri,
      });
      setHasPhotoFailed(result.hasPhotoFailed);
      if (!result.hasPhotoFailed) onSaved();
    },
  });
  return { form, hasPhotoFailed: hasPhotoFailed && !form.isChanged };
}
