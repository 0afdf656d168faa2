import { memo, type ReactElement } from 'react';

import { countSeenByTheme } from '../../domain/practice/practice';
import { usePracticeStore, useSelfCheckStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { getThemes } from '../../content/bundledContent';
import { ThemeRow } from './ThemeRow';

export const ThemeList = memo(function ThemeList(): ReactElement {
  const topThemes = useSelfCheckStore(({ latest }) => latest?.topThemes);
  const seenCounts = countSeenByTheme(usePracticeStore((state) => state.seenIds));
  return (
    <>
      {getThemes().map((theme) => (
        <ThemeRow
          key={theme.id}
          theme={theme}
          subtitle={translate('practice.seenCount', { count: seenCounts.get(theme.id) ?? 0 })}
          isSuggested={topThemes?.includes(theme.id)}
        />
      ))}
    </>
  );
});
