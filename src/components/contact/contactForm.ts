import { CONTACT_NOTE_MAX_LENGTH, PERSON_NAME_MAX_LENGTH } from '../../constants/limits';
import { formatPhoneNumber, type PhoneProblem } from '../../domain/common/phoneNumber';
import type { TextRules } from '../../hooks/useForm';
import { translate } from '../../i18n/translate';

export type ContactFieldName = 'name' | 'phone' | 'note';
export type ContactTexts = Record<ContactFieldName, string>;

export const CONTACT_TEXT_FIELDS: Record<ContactFieldName, TextRules> = {
  name: { maxLength: PERSON_NAME_MAX_LENGTH },
  phone: {},
  note: { maxLength: CONTACT_NOTE_MAX_LENGTH, isOptional: true },
};

/** Returns the initial texts of the form that edits `contact`, or that adds one. */
export function getContactTexts(
  contact?: { name: string; phone: string; note?: string } | null,
): ContactTexts {
  return {
    name: contact?.name ?? '',
    phone: contact ? formatPhoneNumber(contact.phone) : '',
    note: contact?.note ?? '',
  };
}

export function describePhoneProblem(problem: PhoneProblem | undefined): string | undefined {
  return problem && translate(`contact.form.phoneProblem.${problem}`);
}
