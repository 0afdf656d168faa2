import queries from '../../test/searchQueries.json';
import { searchContent } from './contentSearch';

// Each query maps to its model-labelled relevant ids: scenes with the same problem, in the same
// role. An empty list means that no scene fits, and counts as a miss. The keywords and weights were
// written with `development` in view, so only `heldOut` estimates relevance for new queries.

function findMissedQueries(relevantIdsByQuery) {
  return Object.keys(relevantIdsByQuery).filter(
    (query) =>
      !searchContent(query)
        .situations.slice(0, 3)
        .some(({ id }) => relevantIdsByQuery[query].includes(id)),
  );
}

it.each([
  ['development', 278, 292],
  ['heldOut', 56, 60],
])(
  'has a relevant situation in the top three of the %s set for %i of %i',
  (name, minHitCount, queryCount) => {
    const missedQueries = findMissedQueries(queries[name]);

    expect(Object.keys(queries[name])).toHaveLength(queryCount);
    expect(queryCount - missedQueries.length).toBeGreaterThanOrEqual(minHitCount);
  },
);
