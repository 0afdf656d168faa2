import type { ReactElement } from 'react';

import { useSelfCheckStore } from '../../hooks/useStores';
import { getThemes } from '../../repositories/contentRepository';
import { ThemeRow } from './ThemeRow';

export function ThemeList(): ReactElement {
  const topThemes = useSelfCheckStore(({ latest }) => latest?.topThemes);
  return (
    <>
      {getThemes().map((theme) => (
        <ThemeRow key={theme.id} theme={theme} isSuggested={topThemes?.includes(theme.id)} />
      ))}
    </>
  );
}
