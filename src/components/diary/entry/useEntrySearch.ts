import { useCallback, useEffect, useRef, useState } from 'react';

import type { EntryFilter } from '../../../domain/diary/noteSearch';
import { type LoadStatus, useLoadOnFocus } from '../../../hooks/useLoadOnFocus';
import { useMoodEntryStore } from '../../../hooks/useStores';
import type { MoodEntry } from '../../../schemas/moodEntry';

const PAGE_SIZE = 30;

interface SearchResult {
  filter: EntryFilter;
  entries: MoodEntry[];
  /** Null while the search continues. */
  hasOlder: boolean | null;
}

interface EntrySearchState {
  /** The matches found so far, newest first. */
  entries: MoodEntry[];
  isSearching: boolean;
  loadStatus: LoadStatus;
  /** Undefined when no older month is left, or while the search continues. */
  showOlder: (() => void) | undefined;
}

/** Searches on focus and when the identity of `filter` changes. A new search cancels the last. */
export function useEntrySearch(filter: EntryFilter): EntrySearchState {
  const searchEntries = useMoodEntryStore((state) => state.searchEntries);
  const [result, setResult] = useState<SearchResult | null>(null);
  const [page, setPage] = useState({ filter, minCount: PAGE_SIZE });
  const controllerRef = useRef<AbortController>(null);
  const minCount = page.filter === filter ? page.minCount : PAGE_SIZE;

  const loadStatus = useLoadOnFocus(
    useCallback(async () => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const matches = await searchEntries({
        filter,
        minCount,
        signal,
        // A repeated search keeps the displayed rows until its matches outnumber them.
        onProgress: (entries) =>
          setResult((shown) =>
            shown?.filter === filter && shown.entries.length >= entries.length
              ? shown
              : { filter, entries, hasOlder: null },
          ),
      });
      if (!signal.aborted) setResult({ filter, ...matches });
    }, [filter, minCount, searchEntries]),
  );
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { entries = [], hasOlder = null } = result?.filter === filter ? result : {};

  function showOlder(): void {
    setResult({ filter, entries, hasOlder: null });
    setPage({ filter, minCount: entries.length + PAGE_SIZE });
  }

  return {
    entries,
    isSearching: hasOlder === null && loadStatus !== 'failed',
    loadStatus,
    showOlder: hasOlder ? showOlder : undefined,
  };
}
