import { type ReactElement, useDeferredValue, useState } from 'react';

import { Screen } from '../../components/layout/Screen';
import { detectQueryCrisis } from '../../components/search/detectQueryCrisis';
import { SearchContent } from '../../components/search/SearchContent';
import { SearchField } from '../../components/search/SearchField';
import { cleanText } from '../../domain/common/text';
import { useOpenCrisis } from '../../hooks/useOpenCrisis';

/** Renders `SearchContent` after the field has shown the keystroke. */
function DeferredSearchContent({ input }: { input: string }): ReactElement {
  return <SearchContent input={useDeferredValue(input)} />;
}

/** The query exists only in this component's state: not in a draft, a route param or storage. */
function SearchForm(): ReactElement {
  const openCrisis = useOpenCrisis();
  const [input, setInput] = useState('');

  function submitQuery(): void {
    if (detectQueryCrisis(cleanText(input)) === 'statement') openCrisis('unsavedText');
  }

  return (
    <>
      <SearchField query={input} onChange={setInput} onSubmit={submitQuery} />
      <DeferredSearchContent input={input} />
    </>
  );
}

/** `SearchForm` holds the state, so that a keystroke does not render the scroll view again. */
export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <SearchForm />
    </Screen>
  );
}
