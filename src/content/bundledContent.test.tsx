import { pressControl, renderApp } from '../../test/renderApp';
import { THEME_IDS } from '../schemas/content';

it('loads no situation file until a theme opens, and then only that one', async () => {
  const loadedThemeIds = [];
  for (const themeId of THEME_IDS) {
    const filePath = `../../content/situations/${themeId}.json`;
    jest.doMock(filePath, () => {
      loadedThemeIds.push(themeId);
      return jest.requireActual(filePath);
    });
  }

  await renderApp();
  await pressControl('Praticar', 'tab');
  expect(loadedThemeIds).toEqual([]);

  await pressControl(/^Trabalho/);
  expect(loadedThemeIds).toEqual(['work']);
});
