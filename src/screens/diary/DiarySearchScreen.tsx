import type { StaticScreenProps } from '@react-navigation/native';
import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactElement, useMemo, useState } from 'react';

import { SearchResultCard } from '../../components/diary/entry/SearchResultCard';
import { useEntrySearch } from '../../components/diary/entry/useEntrySearch';
import { TagFilter } from '../../components/diary/tags/TagFilter';
import { useTags } from '../../components/diary/tags/useTags';
import { CrisisOffer } from '../../components/forms/CrisisOffer';
import { ListScreen } from '../../components/layout/ListScreen';
import { ReadFailureNotice } from '../../components/storage/ReadFailureNotice';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Skeleton } from '../../components/ui/Skeleton';
import { TextField } from '../../components/ui/TextField';
import { useCrisisText } from '../../hooks/useCrisisText';
import { useSearchInput } from '../../hooks/useSearchInput';
import { translate } from '../../i18n/translate';

/** Finds entries by the words of their notes and by their tags. With no filter it lists the notes. */
export function DiarySearchScreen({ route }: StaticScreenProps<{ tagId?: string }>): ReactElement {
  const { query, isTooLong, field } = useSearchInput();
  const [tagIds, setTagIds] = useState(route.params.tagId ? [route.params.tagId] : []);
  const search = useEntrySearch(useMemo(() => ({ query, tagIds }), [query, tagIds]));
  const crisis = useCrisisText([query], 'save');
  useTags();

  const entries = isTooLong ? [] : search.entries;
  const hasFilter = query !== '' || tagIds.length > 0;
  const isEmpty =
    search.entries.length === 0 && !search.isSearching && search.loadStatus === 'ready';
  const emptyKey = hasFilter ? 'noMatch' : 'noNotes';

  return (
    <ListScreen
      items={entries}
      getKey={({ id }) => id}
      renderItem={(entry) => <SearchResultCard entry={entry} query={query} />}
      footer={
        !isTooLong && (
          <>
            {search.isSearching && <Skeleton rowCount={1} />}
            {search.showOlder && (
              <Button
                variant="secondary"
                label={translate('diary.search.showOlder')}
                onPress={search.showOlder}
              />
            )}
          </>
        )
      }
    >
      <TextField {...field} label={translate('diary.search.field')} />
      {crisis.hasSignal && <CrisisOffer onOpenCrisis={crisis.openCrisis} />}
      <TagFilter selectedIds={tagIds} onChange={setTagIds} />
      {search.loadStatus === 'failed' ? <ReadFailureNotice /> : <ReadProblemNotice />}
      {entries.length > 0 && (
        <SectionHeading
          title={translate(hasFilter ? 'diary.search.results' : 'diary.search.allNotes')}
        />
      )}
      {isEmpty && !isTooLong && (
        <EmptyState
          icon={SearchIcon}
          title={translate(`diary.search.${emptyKey}Title`)}
          body={translate(`diary.search.${emptyKey}Body`)}
        />
      )}
    </ListScreen>
  );
}
