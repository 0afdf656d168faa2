import { useCallback } from 'react';

import {
  prepareConversations,
  type SearchableConversation,
} from '../../domain/search/conversationSearch';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useQuery } from '../../hooks/useQuery';
import { useConversationStore } from '../../hooks/useStores';

const NO_CONVERSATIONS: SearchableConversation[] = [];

/** Returns the user's conversations, or none until they are read, so that search never waits. */
export function useSearchableConversations(): SearchableConversation[] {
  const conversations = useConversationStore((state) => state.conversations);
  useLoadOnFocus(useConversationStore((state) => state.loadConversations));
  const { value } = useQuery(
    useCallback(() => prepareConversations(conversations), [conversations]),
  );
  return value ?? NO_CONVERSATIONS;
}
