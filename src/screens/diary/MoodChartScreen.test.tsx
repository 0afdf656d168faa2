import { screen } from '@testing-library/react-native';

import { createMoodEntry, createResult, seedMoodEntries } from '../../../dev/seeds/sampleDiary';
import { pressControl, renderApp } from '../../../test/renderApp';

const route = { name: 'MoodChart' };

function getChart(scaleName, entryCount) {
  return screen.getByRole('img', {
    name: new RegExp(`de ${scaleName}, com ${entryCount} registros?\\.`),
  });
}

describe('the chart', () => {
  it.each([
    ['7 dias', 2],
    ['30 dias', 4],
    ['1 ano', 6],
  ])('covers exactly %s', async (period, entryCount) => {
    const entries = [0, 6, 7, 29, 30, 364, 365].map((daysAgo) => createMoodEntry(daysAgo, 4, 2));
    await renderApp({ route, setUp: seedMoodEntries(entries) });

    await pressControl(period, 'radio');

    expect(getChart('humor', entryCount)).toBeOnTheScreen();
  });

  it('draws each scale apart, without its "Não sei" answers', async () => {
    await renderApp({
      route,
      setUp: seedMoodEntries([createMoodEntry(0, null, 2), createMoodEntry(1, 4, 2)]),
    });

    expect(getChart('humor', 1)).toBeOnTheScreen();
    expect(getChart('energia', 2)).toBeOnTheScreen();
  });

  it.each(['MoodChart', 'ScreenerHistory'])(
    'draws past totals with their bands in %s',
    async (name) => {
      const results = [createResult(1, 'GAD7', '1111111'), createResult(9, 'GAD7', '2222222')];

      await renderApp({
        route: { name },
        setUp: ({ repositories }) => repositories.screeners.mergeRecords(results),
      });

      expect(screen.getByRole('img', { name: /totais do GAD-7.*: 14, 7\.$/ })).toBeOnTheScreen();
      expect(screen.getByText('Moderada 10–14')).toBeOnTheScreen();
    },
  );
});
