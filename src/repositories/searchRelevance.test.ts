import queries from '../../test/searchQueries.json';
import { buildSearchIndex, searchSituations } from './searchRepository';

// Each query maps to its model-labelled relevant ids: scenes with the same problem, in the same
// role. An empty list means that no scene fits, and counts as a miss. The keywords and synonyms were
// written with the `tuning` queries in view, so only `holdout` estimates relevance for new queries.

function findMissedQueries(relevantIdsByQuery) {
  return Object.keys(relevantIdsByQuery).filter(
    (query) =>
      !searchSituations(query)
        .slice(0, 3)
        .some(({ id }) => relevantIdsByQuery[query].includes(id)),
  );
}

beforeAll(buildSearchIndex);

it.each([
  ['tuning', 27],
  ['holdout', 22],
])('has a relevant situation in the top three of the %s set for %i of 30', (name, minHitCount) => {
  const missedQueries = findMissedQueries(queries[name]);

  expect(Object.keys(queries[name])).toHaveLength(30);
  expect(30 - missedQueries.length).toBeGreaterThanOrEqual(minHitCount);
});
