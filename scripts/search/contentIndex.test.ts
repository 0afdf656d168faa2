import storedIndex from '../../content/searchIndex.json';
import keywordsById from '../../content/searchKeywords.json';
import { getSituations } from '../../src/content/bundledContent';
import { THEME_IDS } from '../../src/schemas/content';
import { buildContentIndex } from './contentIndex';

it('equals content/searchIndex.json, which `npm run search:index` writes', () => {
  const index = buildContentIndex();

  // Comparing by part keeps a failure from printing the whole index.
  const staleParts = Object.keys(index).filter(
    (part) => JSON.stringify(index[part]) !== JSON.stringify(storedIndex[part]),
  );

  expect(staleParts).toEqual([]);
});

it('has keywords for exactly the bundled situations', () => {
  const situationIds = THEME_IDS.flatMap(getSituations).map(({ id }) => id);

  expect(Object.keys(keywordsById).sort()).toEqual(situationIds.sort());
});
