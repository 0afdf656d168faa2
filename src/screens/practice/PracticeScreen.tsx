import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ThemeList } from '../../components/practice/ThemeList';
import { SelfCheckCard } from '../../components/selfCheck/SelfCheckCard';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { usePracticeStore } from '../../hooks/useStores';

export function PracticeScreen(): ReactElement {
  const seenLoad = useLoadOnFocus(usePracticeStore((state) => state.load));
  return (
    <Screen>
      <ReadProblemNotice onRetry={seenLoad.retry} />
      <SelfCheckCard />
      <ThemeList />
    </Screen>
  );
}
