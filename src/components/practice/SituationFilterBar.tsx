import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { EmptyState } from '../ui/EmptyState';
import { ScrollTarget } from '../ui/ScrollTarget';
import { SegmentedControl } from '../ui/SegmentedControl';
import { type FilteredSituations, SITUATION_FILTERS } from './useSituationFilter';

/** It is memoized because the matches change on each keystroke of a search, and it does not. */
const FilterControl = memo(function FilterControl({
  filter,
  setFilter,
}: Omit<FilteredSituations, 'matches'>): ReactElement {
  return (
    <SegmentedControl
      label={translate('practice.filters.label')}
      choices={SITUATION_FILTERS.map((value) => ({
        value,
        label: translate(`practice.filters.${value}`),
      }))}
      value={filter}
      onChange={setFilter}
    />
  );
});

/** The filters of a list of situations, and the empty state of a filter without matches. */
export function SituationFilterBar({
  filter,
  setFilter,
  matches,
}: FilteredSituations): ReactElement {
  return (
    <>
      <FilterControl filter={filter} setFilter={setFilter} />
      {filter !== 'all' && matches.length === 0 && (
        <ScrollTarget>
          <EmptyState
            icon={filter === 'review' ? Flag : CheckCheck}
            title={translate(`practice.emptyFilter.${filter}.title`)}
            body={translate(`practice.emptyFilter.${filter}.body`)}
          />
        </ScrollTarget>
      )}
    </>
  );
}
