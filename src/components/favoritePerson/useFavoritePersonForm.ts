import { useState } from 'react';

import { PERSON_NAME_MAX_LENGTH } from '../../constants/limits';
import { formatPhoneNumber, parsePhoneInput } from '../../domain/common/phoneNumber';
import { defineDraft, useDraft } from '../../hooks/useDraft';
import { useFavoritePersonStore } from '../../hooks/useStores';
import { defineTextDraft, type TextForm, useTextForm } from '../../hooks/useTextForm';
import { translate } from '../../i18n/translate';

const PHONE_DRAFT = defineDraft<string>();
const PHOTO_DRAFT = defineDraft<string | null | undefined>();
const NAME_DRAFT = defineTextDraft();

/** Rejects the name form's submission, so that its draft stays. The phone field shows the cause. */
class PhoneInputError extends Error {}

interface FavoritePersonForm extends Pick<TextForm, 'submitForm' | 'discardDraft' | 'saveError'> {
  nameField: Omit<TextForm['field'], 'onSubmitEditing'>;
  phoneField: Omit<TextForm['field'], 'submitCount'>;
  photoUri: string | null;
  setPhotoUri(photoUri: string | null): void;
  isPhotoMissing: boolean;
  hasPhotoFailed: boolean;
  hasUnsavedChanges: boolean;
}

/** Keeps the name, phone and photo as drafts. `onSaved` runs once all three are stored. */
export function useFavoritePersonForm(onSaved: () => void): FavoritePersonForm {
  const { person, photoUri, savePerson } = useFavoritePersonStore((state) => state);
  const storedPhoneText = person ? formatPhoneNumber(person.phone) : '';
  const phone = useDraft(PHONE_DRAFT, storedPhoneText);
  const newPhotoUri = useDraft(PHOTO_DRAFT, undefined);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  const { phoneNumber, problem } = parsePhoneInput(phone.value);
  const isPhotoUnchanged = newPhotoUri.value === undefined;

  const nameForm = useTextForm({
    draft: NAME_DRAFT,
    initialValue: person?.name,
    maxLength: PERSON_NAME_MAX_LENGTH,
    async onSubmit(name) {
      if (!phoneNumber) throw new PhoneInputError(`The phone input has problem ${problem}`);
      const result = await savePerson({ name, phone: phoneNumber, newPhotoUri: newPhotoUri.value });
      phone.discardDraft();
      newPhotoUri.discardDraft();
      setHasPhotoFailed(result.hasPhotoFailed);
      if (!result.hasPhotoFailed) onSaved();
    },
  });
  const { onSubmitEditing: submitName, ...nameField } = nameForm.field;

  function submitForm(): void {
    setHasSubmitted(true);
    setHasPhotoFailed(false);
    submitName();
  }

  return {
    nameField,
    phoneField: {
      value: phone.value,
      error:
        hasSubmitted && problem
          ? translate(`favoritePerson.editor.phoneProblem.${problem}`)
          : undefined,
      onChangeText(text) {
        // The error is hidden while typing, so that it does not change with each digit.
        setHasSubmitted(false);
        phone.setValue(text);
      },
      onSubmitEditing: submitForm,
    },
    photoUri: isPhotoUnchanged ? photoUri : (newPhotoUri.value ?? null),
    setPhotoUri: newPhotoUri.setValue,
    isPhotoMissing: isPhotoUnchanged && Boolean(person?.photoId) && !photoUri,
    hasPhotoFailed,
    hasUnsavedChanges:
      !isPhotoUnchanged ||
      phone.value !== storedPhoneText ||
      nameField.value !== (person?.name ?? ''),
    submitForm,
    discardDraft() {
      setHasSubmitted(false);
      nameForm.discardDraft();
      phone.discardDraft();
      newPhotoUri.discardDraft();
    },
    saveError: nameForm.saveError instanceof PhoneInputError ? null : nameForm.saveError,
  };
}
