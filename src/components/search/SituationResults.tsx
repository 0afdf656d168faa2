import { memo, type ReactElement, useState } from 'react';

import { getTheme } from '../../content/bundledContent';
import { translate } from '../../i18n/translate';
import type { SituationSummary } from '../../schemas/content';
import { SituationFilterBar } from '../practice/SituationFilterBar';
import { SituationRow } from '../practice/SituationRow';
import { useSituationFilter } from '../practice/useSituationFilter';
import { RowGroup } from '../ui/RowGroup';
import { TextLink } from '../ui/TextLink';
import { ResultHeading } from './ResultHeading';

/** Only this many rows render on each keystroke. That is more than fit above the keyboard. */
const INITIAL_ROW_COUNT = 4;

interface SituationResultsProps {
  situations: readonly SituationSummary[];
}

function haveSameSituations(first: SituationResultsProps, second: SituationResultsProps): boolean {
  return (
    first.situations.length === second.situations.length &&
    first.situations.every((situation, index) => situation === second.situations[index])
  );
}

/** Renders the best-matching situations with their filters, and a link that shows the rest. */
export const SituationResults = memo(function SituationResults({
  situations,
}: SituationResultsProps): ReactElement {
  const filtered = useSituationFilter(situations);
  const [expandedSituations, setExpandedSituations] = useState<typeof situations>();
  const { matches } = filtered;
  const rows = expandedSituations === situations ? matches : matches.slice(0, INITIAL_ROW_COUNT);
  return (
    <>
      <ResultHeading section="situations" />
      <SituationFilterBar {...filtered} />
      {rows.length > 0 && (
        <RowGroup>
          {/* An index key updates a row in place, which costs less than mounting a new one. */}
          {rows.map((situation, index) => (
            <SituationRow
              key={index}
              situation={situation}
              list={matches}
              caption={getTheme(situation.themeId).title}
            />
          ))}
        </RowGroup>
      )}
      {rows.length < matches.length && (
        <TextLink
          label={translate('search.showMore', { count: matches.length - rows.length })}
          onPress={() => setExpandedSituations(situations)}
        />
      )}
    </>
  );
}, haveSameSituations);
