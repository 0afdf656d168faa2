import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { keepIfEqual } from '../domain/common/keepIfEqual';
import { getEditTime } from '../domain/userData/mergeRules';
import type { Conversation } from '../schemas/conversation';
import type { StoreContext } from './storeContext';

export interface ConversationState {
  /** The most recently edited comes first. */
  conversations: Conversation[];
  pinnedId: string | null;
  loadConversations(): Promise<void>;
  /** For Home: reads the conversations only when one is pinned. */
  loadPinnedConversation(): Promise<void>;
  /** Adds `conversation`, or replaces the one that has its id. */
  saveConversation(conversation: Conversation): Promise<void>;
  /** Applies `changes` to the latest state of the loaded conversation `id`. */
  updateConversation(id: string, changes: Partial<Conversation>): Promise<void>;
  removeConversation(conversation: Conversation): Promise<void>;
  /** Replaces the pinned conversation. Null pins none. */
  setPinnedId(id: string | null): Promise<void>;
}

export function createConversationStore({
  services,
  repositories,
}: StoreContext): StoreApi<ConversationState> {
  const { conversations: repository, pinnedConversationId } = repositories;
  const writeMutex = new Mutex();

  return createStore((set, get) => {
    async function readConversations(): Promise<Conversation[]> {
      const conversations = await repository.readAll();
      conversations.sort((first, second) => getEditTime(second) - getEditTime(first));
      return keepIfEqual(get().conversations, conversations);
    }

    const getOtherConversations = (id: string): Conversation[] =>
      get().conversations.filter((conversation) => conversation.id !== id);

    return {
      conversations: [],
      pinnedId: null,
      async loadConversations() {
        const pinnedId = await pinnedConversationId.readValue();
        set({ pinnedId, conversations: await readConversations() });
      },
      async loadPinnedConversation() {
        const pinnedId = await pinnedConversationId.readValue();
        set(pinnedId ? { pinnedId, conversations: await readConversations() } : { pinnedId });
      },
      async saveConversation(conversation) {
        const saved = { ...conversation, updatedAt: services.clock.getNow().toISOString() };
        await repository.saveRecord(saved);
        set({ conversations: [saved, ...getOtherConversations(saved.id)] });
      },
      updateConversation: (id, changes) =>
        writeMutex.runExclusive(() => {
          const current = get().conversations.find((conversation) => conversation.id === id);
          if (!current) throw new RangeError(`conversation ${id} is not loaded`);
          return get().saveConversation({ ...current, ...changes });
        }),
      removeConversation: (conversation) =>
        writeMutex.runExclusive(async () => {
          if (get().pinnedId === conversation.id) await get().setPinnedId(null);
          await repository.removeRecord(conversation);
          set({ conversations: getOtherConversations(conversation.id) });
        }),
      async setPinnedId(id) {
        await (id
          ? pinnedConversationId.updateValue(() => id)
          : pinnedConversationId.removeValue());
        set({ pinnedId: id });
      },
    };
  });
}
