import { screen } from '@testing-library/react-native';

import {
  createMoodEntry,
  createTaggedEntries,
  seedMoodEntries,
} from '../../../dev/seeds/sampleDiary';
import { pressControl, renderApp } from '../../../test/renderApp';

function renderPatterns(entries) {
  return renderApp({ route: { name: 'Patterns' }, setUp: seedMoodEntries(entries) });
}

/** Returns 26 days, of which 9 have a meeting. Energy is low on `lowDays`, in days ago. */
function createMeetingEntries(lowDays) {
  const meetingDays = [1, 2, 6, 9, 13, 14, 18, 22, 25];
  return Array.from({ length: 26 }, (_, daysAgo) => ({
    ...createMoodEntry(daysAgo, null, lowDays.includes(daysAgo) ? 2 : 3),
    tagIds: meetingDays.includes(daysAgo) ? ['meeting'] : [],
  }));
}

describe('Padrões', () => {
  it('states the counts beside their comparison', async () => {
    await renderPatterns(createMeetingEntries([1, 2, 6, 9, 13, 14, 18, 22, 4, 11, 20]));

    expect(screen.getByText('Energia baixa em 8 de 9 dias com reunião.')).toBeOnTheScreen();
    expect(screen.getByText('Nos outros dias, em 3 de 17.')).toBeOnTheScreen();
  });

  it('states an effect on the day after', async () => {
    await renderPatterns(createMeetingEntries([0, 1, 5, 8, 12, 13, 17, 21, 24]));

    expect(
      screen.getByText('Energia baixa em 9 de 9 dias seguintes a um dia com reunião.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Nos outros dias, em 0 de 16.')).toBeOnTheScreen();
  });

  it('shows a pattern only for the tags that have an effect', async () => {
    await renderPatterns(createTaggedEntries(90));

    expect(screen.getByText(/^Humor bom em .* com meu interesse/)).toBeOnTheScreen();
    expect(screen.queryByText(/com barulho/)).toBeNull();
  });

  it.each([
    ['entries', [], /Não há registros neste período/],
    ['tags', [createMoodEntry(0, 3, 3)], /não têm etiquetas/],
    ['days', createTaggedEntries(8), /pelo menos 5 dias com ela e 5 dias sem ela/],
    ['evidence', createMeetingEntries([1, 2, 6, 4, 11, 20]), /podem ser acaso/],
  ])('states what is missing without enough %s', async (_input, entries, expectedText) => {
    await renderPatterns(entries);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('counts only the days of the chosen period', async () => {
    await renderPatterns(createTaggedEntries(90));

    await pressControl('30 dias', 'radio');

    expect(screen.getByRole('button', { name: 'Barulho: 6 dias' })).toBeOnTheScreen();
  });

  it('opens the entries of a tag from its count', async () => {
    await renderPatterns(createTaggedEntries(8));

    await pressControl('Reunião: 2 dias');

    expect(screen.getAllByRole('button', { name: /8:15/ })).toHaveLength(2);
  });
});
