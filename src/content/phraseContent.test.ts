import { PHRASES } from '../../dev/seeds/seedPhrases';
import { PHRASE_TEXT_MAX_LENGTH } from '../constants/limits';
import { THEME_IDS } from '../schemas/content';
import { getSituations } from './bundledContent';
import { getPhraseContent } from './phraseContent';

it('keeps a rewrite as it was typed, quotation marks included', () => {
  const { words } = getPhraseContent({ ...PHRASES.quoted, customText: 'Prefiro “Ana”' });

  expect(words.parts).toEqual(['Prefiro “Ana”']);
});

it('gives every follow-up its whole reply as words, within the limit of the rewrite field', () => {
  const mismatches = THEME_IDS.flatMap(getSituations).flatMap(({ id, options }) =>
    options.filter(({ followUp }, optionIndex) => {
      if (!followUp) return false;
      const { words } = getPhraseContent({ ...PHRASES.followUp, situationId: id, optionIndex });
      return words.parts[0] !== followUp.reply || followUp.reply.length > PHRASE_TEXT_MAX_LENGTH;
    }),
  );

  expect(mismatches).toEqual([]);
});
