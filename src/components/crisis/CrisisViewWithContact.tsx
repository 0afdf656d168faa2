import type { ReactElement } from 'react';

import { canReceiveWhatsApp } from '../../domain/common/phoneNumber';
import { usePlanWithContacts } from '../../hooks/usePlanWithContacts';
import { ErrorBoundary } from '../layout/ErrorBoundary';
import { CrisisView, type CrisisViewProps } from './CrisisView';

type ViewProps = Omit<CrisisViewProps, 'contact'>;

function ContactReader(props: ViewProps): ReactElement {
  const contact = usePlanWithContacts().contacts.find(
    ({ stepId, phone }) => stepId === 'helpers' && canReceiveWhatsApp(phone),
  );
  return <CrisisView {...props} contact={contact} />;
}

/**
 * Adds the favourite person, or else the plan's first person to ask. It never waits for storage,
 * and an error in the stored data leaves the view without a contact.
 */
export function CrisisViewWithContact(props: ViewProps): ReactElement {
  return (
    <ErrorBoundary renderFallback={() => <CrisisView {...props} />}>
      <ContactReader {...props} />
    </ErrorBoundary>
  );
}
