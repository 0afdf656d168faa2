import { pressControl, renderApp } from '../../test/renderApp';
import { THEME_IDS } from '../schemas/content';

// A module loads once for each test file, so the test that loads a theme is the last one.
const loadedThemeIds = [];
for (const themeId of THEME_IDS) {
  const filePath = `../../content/situations/${themeId}.json`;
  jest.doMock(filePath, () => {
    loadedThemeIds.push(themeId);
    return jest.requireActual(filePath);
  });
}

it('loads no situation file for Home or the list of themes', async () => {
  await renderApp();

  await pressControl('Praticar', 'tab');

  expect(loadedThemeIds).toEqual([]);
});

it('loads only the file of the theme that opens', async () => {
  await renderApp({ tab: 'Practice' });

  await pressControl(/^Trabalho/);

  expect(loadedThemeIds).toEqual(['work']);
});
