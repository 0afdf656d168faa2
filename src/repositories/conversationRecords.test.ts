import {
  createSampleConversation,
  seedPinnedConversation,
} from '../../dev/seeds/seedConversations';
import { createEmptyRepositories, exportAndRestore } from '../../test/exportAndRestore';

it('restores the conversations and the pinned id', async () => {
  const repositories = createEmptyRepositories();
  await seedPinnedConversation({ repositories });

  const restored = await exportAndRestore(repositories);

  expect(await restored.conversations.readAll()).toEqual(
    await repositories.conversations.readAll(),
  );
  expect(await restored.pinnedConversationId.readValue()).toBe('clinic');
});

it('keeps the later edit of a conversation that is on both phones', async () => {
  const [source, target] = [createEmptyRepositories(), createEmptyRepositories()];
  const laterEdit = createSampleConversation({ title: 'Nova', updatedAt: '2027-01-02T00:00:00Z' });
  await source.conversations.saveRecord(laterEdit);
  await target.conversations.saveRecord(
    createSampleConversation({ updatedAt: '2027-01-01T00:00:00Z' }),
  );

  await exportAndRestore(source, target);

  expect(await target.conversations.readAll()).toEqual([laterEdit]);
});
