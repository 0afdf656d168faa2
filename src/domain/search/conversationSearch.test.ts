import { createSampleConversation } from '../../../dev/seeds/seedConversations';
import { prepareConversations, searchConversations } from './conversationSearch';

const conversations = [
  { id: 'script', title: 'Portaria', openingLines: ['Vim buscar a encomenda da (Iracema).'] },
  { id: 'title', title: 'Almoço com Iracema' },
  { id: 'blank', title: 'Clínica', blankValues: { professional: 'Dr. Ubirajara' } },
].map(createSampleConversation);

it.each([
  ['a title before a script', 'iracema', ['title', 'script']],
  ['case and accents', 'ALMOCO', ['title']],
  ['a prefix of a blank', 'ubira', ['blank']],
  ['an inflection', 'encomendas', ['script']],
  ['light words around a name', 'não sei o que falar com Ubirajara', ['blank']],
  ['the middle of a word', 'cema', []],
  ['one script word in a longer query', 'encomenda extraviada correios', []],
  ['only stop words', 'o que', []],
])('handles %s', async (_case, query, expectedIds) => {
  const results = searchConversations(await prepareConversations(conversations), query);

  expect(results.map(({ id }) => id)).toEqual(expectedIds);
});
