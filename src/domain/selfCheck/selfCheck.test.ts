import { THEME_IDS } from '../../schemas/content';
import { findLatestSelfCheck, getThemeAnswer, selectTopThemes } from './selfCheck';

/** The situations are in reverse theme order, so that a tie cannot be broken by question order. */
function createAnswered(answersByTheme) {
  const themeIds = [...THEME_IDS].reverse();
  return {
    situationIds: themeIds.map((themeId) => `${themeId}-001`),
    answers: themeIds.map((themeId) => answersByTheme[themeId] ?? 0),
  };
}

it.each([
  [{}, ['street', 'friends', 'work']],
  [{ dating: 2, work: 1 }, ['dating', 'work', 'street']],
  [{ street: 1, dating: 2, noise: 2, money: 2, family: 2 }, ['family', 'money', 'noise']],
])('ranks %j as %j', (answersByTheme, expectedThemes) => {
  expect(selectTopThemes(createAnswered(answersByTheme))).toEqual(expectedThemes);
});

it('returns the answer given for a theme', () => {
  const answered = createAnswered({ dating: 2, work: 1 });

  expect(['dating', 'work', 'street'].map((id) => getThemeAnswer(answered, id))).toEqual([
    'hard',
    'unsure',
    'know',
  ]);
});

it('finds the latest self-check by instant, not by storage order', () => {
  const latest = { at: '2027-01-10T12:00:00.000Z' };

  expect(findLatestSelfCheck([latest, { at: '2027-01-02T12:00:00.000Z' }])).toBe(latest);
});
