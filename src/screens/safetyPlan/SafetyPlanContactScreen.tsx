import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ContactFields } from '../../components/contact/ContactFields';
import {
  CONTACT_TEXT_FIELDS,
  type ContactTexts,
  describePhoneProblem,
  getContactTexts,
} from '../../components/contact/contactForm';
import { DraftNotice } from '../../components/forms/DraftNotice';
import { FormFeedback } from '../../components/forms/FormFeedback';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { RemoveControl } from '../../components/storage/RemoveControl';
import { Button } from '../../components/ui/Button';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { parseDialableNumber } from '../../domain/common/phoneNumber';
import { defineDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { usePlanWithContacts } from '../../hooks/usePlanWithContacts';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useSafetyPlanStore } from '../../hooks/useStores';
import { getPartTitle } from '../../i18n/formatSafetyPlan';
import { translate } from '../../i18n/translate';
import type { ContactStepId } from '../../schemas/safetyPlan';

const CONTACT_DRAFT = defineDraft<ContactTexts>();

/** Without `contactId`, the screen adds a contact to the step. */
type ContactParams = { stepId: ContactStepId; contactId?: string; isDark?: boolean };

export function SafetyPlanContactScreen({ route }: StaticScreenProps<ContactParams>): ReactElement {
  const { stepId, contactId } = route.params;
  const { plan, contacts, loadStatus } = usePlanWithContacts();
  const { saveContact, removeContact } = useSafetyPlanStore((state) => state);
  const { closeScreen } = useRouteActions();
  const contact = plan.contacts.find(({ id }) => id === contactId);

  function findPhoneError(input: string): string | undefined {
    const { phoneNumber, problem } = parseDialableNumber(input);
    if (problem || phoneNumber === contact?.phone) return describePhoneProblem(problem);
    const owner = contacts.find(({ phone }) => phone === phoneNumber);
    return owner && translate('safetyPlan.contacts.duplicate', { name: owner.name });
  }

  const form = useForm({
    draft: CONTACT_DRAFT,
    draftId: contactId ?? stepId,
    initialValue: getContactTexts(contact),
    textFields: CONTACT_TEXT_FIELDS,
    crisisPolicy: 'ignore',
    findErrors: ({ phone }) => ({ phone: findPhoneError(phone) }),
    async onSubmit({ name, phone, note }, recordId) {
      await saveContact({
        id: contactId ?? recordId,
        stepId,
        name,
        phone: parseDialableNumber(phone).phoneNumber ?? phone,
        note: note || undefined,
      });
      closeScreen();
    },
  });

  return (
    <Screen
      footer={
        loadStatus === 'ready' && (
          <Button label={translate('common.save')} onPress={form.submitForm} />
        )
      }
    >
      <SectionHeading title={getPartTitle(stepId)} subtitle={translate('contact.form.privacy')} />
      <LoadGate status={loadStatus}>
        <DraftNotice draft={form} />
        <ContactFields getField={form.getField} />
        <FormFeedback form={form} />
        {contact && (
          <RemoveControl
            label={translate('safetyPlan.contacts.remove')}
            question={translate('safetyPlan.contacts.removeQuestion', { name: contact.name })}
            confirmLabel={translate('contact.form.removeConfirm')}
            failureMessage={translate('contact.form.removeFailed')}
            onRemove={() => removeContact(contact.id).then(form.discardDraft).then(closeScreen)}
          />
        )}
      </LoadGate>
    </Screen>
  );
}
