import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactElement, useState } from 'react';

import { translate } from '../../i18n/translate';
import { ReadyMessage } from '../contact/ReadyMessage';
import { ListRow } from '../ui/ListRow';
import { ScrollTarget } from '../ui/ScrollTarget';

/**
 * Expands to the predefined message for `contact`, or to the share sheet option without a contact.
 */
export function WriteToContactRow({
  contact,
}: {
  contact?: { name: string; phone: string };
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        variant="grouped"
        isCompact
        isExpanded={isExpanded}
        icon={MessageSquareText}
        title={
          contact
            ? translate('contact.writeLabel', { name: contact.name })
            : translate('contact.writeToAnyone')
        }
        subtitle={translate('contact.message.ready')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <ScrollTarget className="px-3.5 pb-3 pt-1">
          <ReadyMessage phone={contact?.phone} />
        </ScrollTarget>
      )}
    </>
  );
}
