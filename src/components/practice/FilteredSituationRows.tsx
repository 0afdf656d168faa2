import type { ReactElement } from 'react';

import { getTheme } from '../../content/bundledContent';
import type { Situation } from '../../schemas/content';
import { RowGroup } from '../ui/RowGroup';
import { SituationFilterBar } from './SituationFilterBar';
import { SituationRow } from './SituationRow';
import { useSituationFilter } from './useSituationFilter';

/** A short list across themes, with its filters. It renders every row at once. */
export function FilteredSituationRows({
  situations,
}: {
  situations: readonly Situation[];
}): ReactElement {
  const filtered = useSituationFilter(situations);
  const { matches } = filtered;
  return (
    <>
      <SituationFilterBar {...filtered} />
      {matches.length > 0 && (
        <RowGroup>
          {/* An index key updates a row in place, which costs less than mounting a new one. */}
          {matches.map((situation, index) => (
            <SituationRow
              key={index}
              situation={situation}
              list={matches}
              caption={getTheme(situation.themeId).title}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
