import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import type { PhraseSource } from '../../schemas/savedPhrase';
import { TextLink } from '../ui/TextLink';

/** Starts a conversation from the response `source` of a situation. */
export function PrepareConversationLink({ source }: { source: PhraseSource }): ReactElement {
  const navigation = useNavigation();
  return (
    <TextLink
      icon={MessageSquareText}
      label={translate('conversations.prepare')}
      onPress={() => navigation.navigate('ConversationSetup', { source })}
    />
  );
}
