import { createSampleConversation } from '../../../dev/seeds/seedConversations';
import { getSituations } from '../../content/bundledContent';
import { createInitialConversation, findTemplate } from '../../content/conversationContent';
import { THEME_IDS } from '../../schemas/content';
import { conversationSchema } from '../../schemas/conversation';
import { EMPTY_SCRIPT, getMessageText, getTurns, refillScript } from './script';

function refillDate(changes) {
  const conversation = createSampleConversation(changes);
  return refillScript(conversation, findTemplate(conversation.templateId), { date: 'sexta' });
}

it('applies new blank values to the lines of the template', () => {
  expect(refillDate({}).openingLines).toEqual([
    'Olá. Tenho uma consulta marcada para sexta e preciso remarcar.',
  ]);
});

it('keeps rewritten and removed lines when blank values change', () => {
  const changes = { openingLines: ['Não posso na quinta.'], exchanges: [], message: 'Oi.' };

  expect(refillDate(changes)).toMatchObject(changes);
});

it('uses the opening lines as the message when there is none', () => {
  expect(getMessageText({ ...EMPTY_SCRIPT, openingLines: ['Oi.', 'Pode?'] })).toBe('Oi.\nPode?');
});

it('has no turn for an empty part', () => {
  expect(getTurns({ ...EMPTY_SCRIPT, closingLines: ['Tchau.'] })).toEqual([
    { type: 'closing', lines: ['Tchau.'] },
  ]);
});

it('creates a valid conversation from every response of every situation', () => {
  const sources = THEME_IDS.flatMap(getSituations).flatMap(({ id, options }) =>
    options.map((_option, optionIndex) => ({ situationId: id, optionIndex })),
  );

  expect(
    sources.filter(
      (source) => !conversationSchema.safeParse(createInitialConversation({ source })).success,
    ),
  ).toEqual([]);
});
